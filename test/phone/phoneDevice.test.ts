import { fakeDevice } from './nativeFakes/device';

import { Appearance } from 'react-native';

import { phoneDevice } from '../../src/services/phone/phoneDevice';

test('returns the locale tags in order of preference', () => {
  fakeDevice.localeTags = ['pt-BR', 'de-CH'];

  expect(phoneDevice.getLocaleTags()).toEqual(['pt-BR', 'de-CH']);
});

test("returns the device's region, which can differ from its language's", () => {
  fakeDevice.regionCode = 'DE';

  expect(phoneDevice.getRegionCode()).toBe('DE');
});

test('follows a change of the time zone', () => {
  phoneDevice.getTimeZone();
  fakeDevice.timeZone = 'Asia/Tokyo';

  expect(phoneDevice.getTimeZone()).toBe('Asia/Tokyo');
});

test.each([true, false])('sets keep-awake to %p', isEnabled => {
  fakeDevice.isKeepAwakeActive = !isEnabled;

  phoneDevice.setKeepAwake(isEnabled);

  expect(fakeDevice.isKeepAwakeActive).toBe(isEnabled);
});

test('hides the splash screen', () => {
  phoneDevice.hideSplashScreen();

  expect(fakeDevice.isSplashVisible).toBe(false);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native colour scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  phoneDevice.setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
