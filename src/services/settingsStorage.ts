import { DEFAULT_SETTINGS, parseSettings, type Settings } from '../model/settings';
import type { KeyValueStorage } from './services';

const SETTINGS_KEY = 'settings';

export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return parseSettings(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
