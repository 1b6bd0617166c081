// The native halves of react-native-localize, react-native-keep-awake and react-native-bootsplash.
import { registerNativeModule } from './registerNativeModule';

const INITIAL_STATE = {
  localeTags: ['en-US'],
  regionCode: 'US',
  timeZone: 'UTC',
  isKeepAwakeActive: false,
  isSplashVisible: true,
};

export const fakeDevice = { ...INITIAL_STATE };

registerNativeModule('RNLocalize', {
  getCountry: () => fakeDevice.regionCode,
  getTimeZone: () => fakeDevice.timeZone,
  getLocales: () =>
    fakeDevice.localeTags.map(languageTag => {
      const { language, region } = new Intl.Locale(languageTag);
      return { languageTag, languageCode: language, countryCode: region, isRTL: false };
    }),
});

registerNativeModule('ReactNativeKCKeepAwake', {
  activate() {
    fakeDevice.isKeepAwakeActive = true;
  },
  deactivate() {
    fakeDevice.isKeepAwakeActive = false;
  },
});

registerNativeModule('RNBootSplash', {
  async hide() {
    fakeDevice.isSplashVisible = false;
  },
});

beforeEach(() => {
  Object.assign(fakeDevice, INITIAL_STATE);
});
