import { createPedals } from '../../src/services/pedals';
import type { Services } from '../../src/services/services';
import { createBrowserClicker } from './browserClicker';
import { browserFileExchange } from './browserFileExchange';
import { createBrowserIncomingFiles } from './browserIncomingFiles';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { captureBrowserKeys } from './captureBrowserKeys';
import { indexedDbDirectory } from './indexedDbDirectory';
import { readBrowserFontFile } from './readBrowserFontFile';

export function createBrowserServices(): Services {
  return {
    sqlDriver: createBrowserSqlDriver(),
    clicker: createBrowserClicker(),
    pedals: createPedals(captureBrowserKeys),
    fileExchange: browserFileExchange,
    incomingFiles: createBrowserIncomingFiles(),
    readFontFile: readBrowserFontFile,
    snapshotDirectory: indexedDbDirectory,
    settingsStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    device: {
      getLocaleTags: () => [...navigator.languages],
      getRegionCode: () => new Intl.Locale(navigator.language).region ?? '',
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
      // Read again on each resize of the window.
      getFontScale: () => Number(localStorage.getItem('fontScale') ?? 1),
      setKeepAwake() {},
      setNativeTheme() {},
      setAccessibilityFocus(view) {
        // A DOM element needs a tab index to take focus.
        Object.assign(view, { tabIndex: -1 }).focus();
      },
      hideSplashScreen() {},
    },
  };
}
