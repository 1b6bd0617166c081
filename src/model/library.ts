import { z } from 'zod';

import { sectionSchema } from './section';
import { playTimeSchema, sessionEntrySchema, sessionSchema } from './session';
import { setlistSchema } from './setlist';
import { songSchema } from './songSchemas';

/** Describes single rows. See `findIntegrityViolations` for the rules between them. */
export const libraryTablesSchema = z.object({
  setlists: z.array(setlistSchema),
  sections: z.array(sectionSchema),
  songs: z.array(songSchema),
  sessions: z.array(sessionSchema),
  sessionEntries: z.array(sessionEntrySchema),
  playTimes: z.array(playTimeSchema),
  /** The songs that Today never lists. */
  excludedSongs: z.array(songSchema.pick({ identity: true })),
});

/** Every row of the database. */
export type Library = z.infer<typeof libraryTablesSchema>;

/** A table precedes those that refer to it. */
export const LIBRARY_TABLES: readonly (keyof Library)[] = libraryTablesSchema.keyof().options;

export function createEmptyLibrary(): Library {
  return {
    setlists: [],
    sections: [],
    songs: [],
    sessions: [],
    sessionEntries: [],
    playTimes: [],
    excludedSongs: [],
  };
}

export function countRows(tables: Record<string, readonly unknown[]>): number {
  return Object.values(tables).reduce((sum, rows) => sum + rows.length, 0);
}
