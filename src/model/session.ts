import { z } from 'zod';

import {
  idSchema,
  indexSchema,
  localDateSchema,
  sequenceSchema,
  timestampSchema,
} from './commonSchemas';
import { scoreSchema } from './fieldSchemas';
import { songFieldsSchema } from './songSchemas';

export const sessionSchema = z.object({
  id: idSchema,
  /** Null for Today, for a single song, and for a retry of either. */
  setlistId: idSchema.nullable(),
  mode: z.enum(['inOrder', 'shuffle', 'hard', 'retry', 'perform', 'needsWork', 'today', 'single']),
  songOrder: z.array(idSchema),
  currentIndex: indexSchema,
  /** The number of following songs that play in turn even if completed, as they do after Back. */
  retraceCount: indexSchema,
  /** The songs of `songOrder` that a request placed, whether or not the setlist has them. */
  requestedSongIds: z.array(idSchema),
  status: z.enum(['active', 'finished', 'abandoned']),
  sequence: sequenceSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});

export const sessionEntrySchema = z.object({
  sessionId: idSchema,
  /** May refer to a deleted song: an entry outlives its song. */
  songId: idSchema,
  /** The song whose history the entry belongs to. Follows a rename. */
  identity: z.string(),
  /** The order in which the session's entries were created. */
  position: indexSchema,
  /** The song's title when the entry was last written. */
  title: songFieldsSchema.shape.title,
  /** 'pending': the hint was shown, but the song is not completed yet. */
  outcome: z.enum(['pending', 'scored', 'skipped', 'performed']),
  score: scoreSchema.nullable(),
  /** The song's score before this session scored it. */
  previousScore: scoreSchema.nullable(),
  hintShown: z.boolean(),
  /** The section in which the song was performed, which may since have been deleted. Or empty. */
  sectionId: z.string(),
  sectionName: z.string(),
  sequence: sequenceSchema,
  at: timestampSchema,
  /** The calendar day of `at` where it was recorded. */
  date: localDateSchema,
});

/** The time for which a session was on screen, on one day and in one section. */
export const playTimeSchema = z.object({
  sessionId: idSchema,
  date: localDateSchema,
  /** Empty outside Perform, and above the first heading. */
  sectionId: z.string(),
  durationMs: indexSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionMode = Session['mode'];
export type SessionEntry = z.infer<typeof sessionEntrySchema>;
export type PlayTime = z.infer<typeof playTimeSchema>;
export type SectionTime = Pick<PlayTime, 'sectionId' | 'durationMs'>;

/** An entry that is not pending, with the columns that a summary shows. */
export type CompletedEntry = Pick<
  SessionEntry,
  | 'songId'
  | 'title'
  | 'outcome'
  | 'score'
  | 'previousScore'
  | 'hintShown'
  | 'sectionId'
  | 'sectionName'
>;
