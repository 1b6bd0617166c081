import { z } from 'zod';

import type { Backup } from '../backup';
import { parsePreferences, type Preferences } from '../settings';

/** Every version writes these, so a missing one counts as invalid. */
const REQUIRED_KEYS: readonly (keyof Preferences)[] = [
  'language',
  'theme',
  'metronomeVolume',
  'accentFirstBeat',
  'beatsPerBar',
  'countInBars',
  'playTextSize',
];

const storedValuesSchema = z.record(z.string(), z.unknown()).catch({});

export function parseBackupSettings(
  json: unknown,
): Pick<Backup, 'settings' | 'invalidSettingKeys'> {
  const storedValues = storedValuesSchema.parse(json);
  // Parsing substitutes a default for each invalid value.
  const parsedValues = parsePreferences(storedValues);
  const keys = (Object.keys(parsedValues) as (keyof Preferences)[]).filter(
    key => key in storedValues || REQUIRED_KEYS.includes(key),
  );
  const validKeys = keys.filter(key => parsedValues[key] === storedValues[key]);
  return {
    settings: Object.fromEntries(validKeys.map(key => [key, parsedValues[key]])),
    invalidSettingKeys: keys.filter(key => !validKeys.includes(key)),
  };
}
