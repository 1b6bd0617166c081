import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AccessibilityInfo, Appearance, PixelRatio } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

import type { Device } from '../services';

export const phoneDevice: Device = {
  getLocaleTags: () => getLocales().map(locale => locale.languageTag),
  getRegionCode: getCountry,
  getTimeZone,
  getFontScale: () => PixelRatio.getFontScale(),

  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },

  setNativeTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },

  setAccessibilityFocus(view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },

  hideSplashScreen() {
    BootSplash.hide({ fade: true });
  },
};
