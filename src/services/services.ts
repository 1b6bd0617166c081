import type { HostInstance } from 'react-native';

import type { SqlDriver } from '../database/sqlDriver';
import type { Settings } from '../model/settings';
import type { Clicker } from './clicker/clicker';
import type { FileDirectory, FileExchange } from './files';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Device {
  /** Returns the user's preferred BCP 47 locale tags, most preferred first. */
  getLocaleTags(): string[];
  /** Returns the current IANA time zone name. */
  getTimeZone(): string;
  /** Returns the factor of the system's font size setting. */
  getFontScale(): number;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the theme to native views, such as pickers and the share sheet. */
  setNativeTheme(theme: Settings['theme']): void;
  setAccessibilityFocus(view: HostInstance): void;
  hideSplashScreen(): void;
}

/** Every platform dependency of the app. The entry point passes them to <App>. */
export interface Services {
  sqlDriver: SqlDriver;
  settingsStorage: KeyValueStorage;
  clicker: Clicker;
  fileExchange: FileExchange;
  /** Holds the automatic backups. Must not be a cache directory. */
  snapshotDirectory: FileDirectory;
  device: Device;
}
