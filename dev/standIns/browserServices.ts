import type { Services } from '../../src/services/services';
import { createBrowserClicker } from './browserClicker';
import { browserFileExchange } from './browserFileExchange';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { indexedDbDirectory } from './indexedDbDirectory';

/** The benchmark turns `savesDatabase` off, because a phone does not pay that cost. */
export function createBrowserServices({ savesDatabase }: { savesDatabase: boolean }): Services {
  return {
    sqlDriver: createBrowserSqlDriver(savesDatabase),
    clicker: createBrowserClicker(),
    fileExchange: browserFileExchange,
    snapshotDirectory: indexedDbDirectory,
    settingsStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    device: {
      getLocaleTags: () => [...navigator.languages],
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
