import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../model/settings';
import type { KeyValueStorage } from './services';

const SETTINGS_KEY = 'settings';

export async function loadSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
