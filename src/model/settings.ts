import { z } from 'zod';

import { timestampSchema } from './commonSchemas';

export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const MIN_BEATS_PER_BAR = 1;
export const MAX_BEATS_PER_BAR = 12;
export const COUNT_IN_BAR_COUNTS = [1, 2, 4] as const;
export const PLAY_TEXT_SIZES = [28, 36, 44] as const;
export const SONG_SORTS = ['title', 'artist', 'key', 'bpm', 'score', 'lastPlayed'] as const;
export const PRACTICE_MINUTE_OPTIONS = [10, 20, 30, 60] as const;

/** What the user chooses, and a backup holds. Each field falls back to its default independently. */
export const preferencesSchema = z.object({
  /** Null follows the device language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  theme: z.enum(THEME_SETTINGS).catch('system'),
  metronomeVolume: z.number().min(0).max(1).catch(0.8),
  accentFirstBeat: z.boolean().catch(true),
  beatsPerBar: z.int().min(MIN_BEATS_PER_BAR).max(MAX_BEATS_PER_BAR).catch(4),
  /** Null keeps the metronome running until it is stopped. */
  countInBars: z.literal(COUNT_IN_BAR_COUNTS).nullable().catch(null),
  playTextSize: z.literal(PLAY_TEXT_SIZES).catch(28),
  /** In Perform, each song starts its count-in or click without a tap. */
  autoStartMetronome: z.boolean().catch(false),
  songSort: z.enum(SONG_SORTS).catch('title'),
  practiceMinutes: z.literal(PRACTICE_MINUTE_OPTIONS).catch(20),
});

export const settingsSchema = preferencesSchema.extend({
  lastBackupAt: timestampSchema.nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SongSort = (typeof SONG_SORTS)[number];
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
