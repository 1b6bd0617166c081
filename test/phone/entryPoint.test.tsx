import { fakeDevice } from './nativeFakes';

import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

import {
  enterText,
  getControl,
  pressButtons,
  pressScores,
  settleScreen,
} from '../support/screenActions';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall!;

async function launchPhoneApp() {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await settleScreen();
}

async function createAndStartSetlist() {
  await launchPhoneApp();
  await pressButtons('Create');
  enterText('Name', 'Friday Gig');
  await pressButtons('Save', /^Friday Gig/, 'Add song');
  enterText('Title', 'Blue Road');
  await pressButtons('Save and add another');
  enterText('Title', 'Low Tide');
  await pressButtons('Save', 'Start');
}

test('the entry point registers the component that the native projects load', () => {
  expect(appName).toBe('Setmark');
});

test('launching hides the splash screen', async () => {
  await launchPhoneApp();
  expect(fakeDevice.isSplashVisible).toBe(false);
});

test('a set is created, played across a relaunch, and summarised', async () => {
  await createAndStartSetlist();
  await pressScores(5);
  screen.unmount();

  await launchPhoneApp();
  await pressButtons('Resume');
  expect(screen.getByText('Song 2 / 2')).toBeOnTheScreen();
  await pressScores(2);
  expect(screen.getByText('3.5')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await settleScreen();
    }

    test('asks before it exits Play', async () => {
      await createAndStartSetlist();
      await pressHardwareBack();
      expect(screen.getByText('Exit this session?')).toBeOnTheScreen();
    });

    test('clears a search before it leaves the screen', async () => {
      await createAndStartSetlist();
      await pressHardwareBack();
      await pressButtons('Pause', 'Setlist menu', 'Duplicate');
      await pressButtons(/^Friday Gig \(copy\)/, 'Setlist menu', 'Add from other sets');
      enterText('Search songs', 'tide');
      await pressHardwareBack();
      expect(screen.getByLabelText('Search songs')).toHaveDisplayValue('');
    });

    test('closes a dialog first', async () => {
      await createAndStartSetlist();
      await pressButtons('Running order');
      await pressHardwareBack();
      expect(getControl('Next')).toBeOnTheScreen();
    });
  });
}
