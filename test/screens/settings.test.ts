import { fireEvent, screen } from '@testing-library/react-native';

import { loadSettings } from '../../src/services/settingsStorage';
import { renderApp } from '../support/renderApp';
import { getControl, pressButtons, pressControl, settleScreen } from '../support/screenActions';

test('a language applies immediately and is saved', async () => {
  const { services } = await renderApp([]);

  await pressButtons('Settings', 'Language, Same as device', 'Deutsch');

  expect(getControl('Einstellungen', 'heading')).toBeOnTheScreen();
  expect((await loadSettings(services.settingsStorage)).language).toBe('de');
});

test('the language can follow the device again', async () => {
  await renderApp([], { language: 'de' });
  await pressButtons('Einstellungen', 'Sprache, Deutsch', 'Gerätesprache');
  expect(getControl('Settings', 'heading')).toBeOnTheScreen();
});

test('the metronome controls are saved', async () => {
  const { services } = await renderApp([]);

  await pressButtons('Settings', 'Decrease: Beats per bar');
  await pressControl('Accent the first beat', 'switch');
  await pressControl('2', 'radio');
  await pressControl(/^Start by itself in Perform/, 'switch');

  expect(await loadSettings(services.settingsStorage)).toMatchObject({
    beatsPerBar: 3,
    accentFirstBeat: false,
    countInBars: 2,
    autoStartMetronome: true,
  });
});

test('Listen follows the volume slider while it plays', async () => {
  const { services } = await renderApp([]);
  await pressButtons('Settings', 'Listen');
  const { playback } = services.clicker;

  fireEvent(screen.getByLabelText('Volume'), 'valueChange', 25);
  await settleScreen();

  expect(playback.volume).toBe(0.25);
  expect(services.clicker.playback).toBe(playback);
});
