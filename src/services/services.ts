import type { HostInstance } from 'react-native';

import type { SqlDriver } from '../database/sqlDriver';
import type { Settings } from '../model/settings';
import type { Clicker } from './clicker/clicker';
import type { FileDirectory, FileExchange } from './files';
import type { IncomingFiles } from './incomingFiles';
import type { Pedals } from './pedals';

export type FontFileWeight = 'regular' | 'semiBold';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Device {
  /** Returns the user's preferred BCP 47 locale tags, most preferred first. */
  getLocaleTags(): string[];
  /** Returns the upper-case ISO 3166 code of the user's region, such as 'US'. May be empty. */
  getRegionCode(): string;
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
  pedals: Pedals;
  fileExchange: FileExchange;
  incomingFiles: IncomingFiles;
  /** Resolves to the TrueType file of the app's typeface, Barlow. */
  readFontFile(weight: FontFileWeight): Promise<Uint8Array>;
  /** Holds the automatic backups. Must not be a cache directory. */
  snapshotDirectory: FileDirectory;
  device: Device;
}
