import { z } from 'zod';

import { idSchema, indexSchema, localDateSchema, timestampSchema } from './commonSchemas';
import { createRequiredTextSchema } from './fieldSchemas';
import type { ScoreCounts } from './score';
import type { RunningTime } from './songLength';
import { countCodePoints, truncateText } from './text';

export const SETLIST_NAME_MAX_LENGTH = 60;

/** The values are stored in the database and in backups; changing one needs a migration. */
export const SETLIST_COLORS = {
  red: '#E85D5D',
  orange: '#DB7420',
  gold: '#B38A00',
  green: '#3DA35A',
  teal: '#2A9FA3',
  blue: '#3F8CF0',
  indigo: '#7F82F2',
  purple: '#B06EE8',
  pink: '#E35FA6',
  slate: '#82909C',
} as const;

export type SetlistColorName = keyof typeof SETLIST_COLORS;
export type SetlistColor = (typeof SETLIST_COLORS)[SetlistColorName];

export const SETLIST_COLOR_NAMES = Object.keys(SETLIST_COLORS) as SetlistColorName[];

export const setlistFieldsSchema = z.object({
  name: createRequiredTextSchema(SETLIST_NAME_MAX_LENGTH),
  color: z.enum(SETLIST_COLORS),
  /** The day of the gig. */
  date: localDateSchema.nullable(),
});

export const setlistSchema = setlistFieldsSchema.extend({
  id: idSchema,
  position: indexSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SetlistFields = z.infer<typeof setlistFieldsSchema>;
export type Setlist = z.infer<typeof setlistSchema>;

/** What identifies a setlist on screen. */
export type SetlistItem = Pick<Setlist, 'id' | 'name' | 'color' | 'date'>;

export interface SetlistOverview extends SetlistItem {
  songCount: number;
  runningTime: RunningTime | null;
  scoreCounts: ScoreCounts;
}

/** Returns the palette colour for a new setlist in a library of `setlistCount` setlists. */
export function getRotationColor(setlistCount: number): SetlistColor {
  const colors = Object.values(SETLIST_COLORS);
  return colors[setlistCount % colors.length]!;
}

/** Like `getRotationColor`, but skips `usedColors` unless they are the whole palette. */
export function getUnusedColor(
  setlistCount: number,
  usedColors: readonly SetlistColor[],
): SetlistColor {
  const colors = SETLIST_COLOR_NAMES.map((_name, index) => getRotationColor(setlistCount + index));
  return colors.find(color => !usedColors.includes(color)) ?? getRotationColor(setlistCount);
}

/** Returns "name suffix", with `name` truncated so that the result is a valid setlist name. */
export function appendNameSuffix(name: string, suffix: string): string {
  const maxNameLength = SETLIST_NAME_MAX_LENGTH - countCodePoints(` ${suffix}`);
  return `${truncateText(name, maxNameLength)} ${suffix}`;
}

/** Returns the first of "name (copy)", "name (copy 2)" and so on that is not in `existingNames`. */
export function getCopyName(
  name: string,
  suffix: string,
  existingNames: readonly string[],
): string {
  const reservedNames = new Set(existingNames);
  let copyName = appendNameSuffix(name, suffix);
  for (let copyNumber = 2; reservedNames.has(copyName); copyNumber += 1) {
    copyName = appendNameSuffix(name, `${suffix.slice(0, -1)} ${copyNumber})`);
  }
  return copyName;
}

export function sumSongCounts(setlists: readonly SetlistOverview[]): number {
  return setlists.reduce((sum, setlist) => sum + setlist.songCount, 0);
}
