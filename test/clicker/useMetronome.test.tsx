import { act, renderHook } from '@testing-library/react-native';

import { useMetronome } from '../../src/components/metronome/useMetronome';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { SettingsProvider, useSettings } from '../../src/contexts/SettingsContext';
import { ToastProvider, useCurrentToast, useSetToast } from '../../src/contexts/ToastContext';
import { createTestServices } from '../support/testServices';

jest.mock('@react-navigation/native', () => ({ useFocusEffect() {} }));
jest.mock('../../src/contexts/TranslationContext', () => ({ useTranslate: () => key => key }));

const OPTIONS = { bpm: 120, meter: '', barCount: 2 };

let clicker;
let result;

function Providers({ services, children }) {
  return (
    <ServicesContext value={services}>
      <SettingsProvider>
        <ToastProvider>{children}</ToastProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}

function useMetronomeAndContexts() {
  return { ...useMetronome(), ...useSettings(), toast: useCurrentToast(), setToast: useSetToast() };
}

function startMetronome(overrides = {}) {
  act(() => result.current.startMetronome({ ...OPTIONS, ...overrides }));
}

beforeEach(async () => {
  const services = createTestServices(null);
  clicker = services.clicker;
  ({ result } = renderHook(useMetronomeAndContexts, {
    wrapper: props => <Providers services={services} {...props} />,
  }));
  await act(async () => {});
});

test("a count-in has the meter's accents", () => {
  startMetronome({ meter: '3/4' });

  expect(clicker.playback.pattern).toMatchObject({
    accents: ['accent', 'plain', 'plain'],
    barCount: 2,
  });
});

test('a ramp ignores the count-in', () => {
  startMetronome({ targetBpm: 124 });

  expect(clicker.playback.pattern).toMatchObject({ targetBpm: 124, barCount: null });
});

test.each([120, 100])('a target of %i at 120 BPM is no ramp', targetBpm => {
  startMetronome({ targetBpm });

  expect(clicker.playback.pattern).toMatchObject({ targetBpm: null, barCount: 2 });
});

test.each([
  [7999, 120],
  [8000, 124],
  [200_000, 126],
])('%i ms into a ramp, currentBpm is %i', (positionMs, expectedBpm) => {
  startMetronome({ targetBpm: 126 });

  act(() => clicker.playback.listener.onPosition(positionMs));

  expect(result.current.currentBpm).toBe(expectedBpm);
});

test('the end of a count-in clears the tempo and the beat clock', () => {
  startMetronome();
  act(() => clicker.playback.listener.onPosition(10));

  act(() => clicker.playback.listener.onEnd());

  expect(result.current).toMatchObject({ isRunning: false, currentBpm: null });
  expect(result.current.beatClock.get()).toBeNull();
});

test('the volume setting applies during playback', async () => {
  startMetronome();

  await act(() => result.current.updateSettings({ metronomeVolume: 0.25 }));

  expect(clicker.playback.volume).toBe(0.25);
});

test('starting clears the error of an earlier start', () => {
  startMetronome();
  act(() => clicker.playback.listener.onError(new Error('No audio output')));
  expect(result.current.toast).not.toBeNull();

  startMetronome();

  expect(result.current.toast).toBeNull();
});

test('starting keeps an unrelated error', () => {
  act(() => result.current.setToast({ level: 'error', message: 'Could not save' }));

  startMetronome();

  expect(result.current.toast.message).toBe('Could not save');
});
