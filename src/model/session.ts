import { z } from 'zod';

import { idSchema, indexSchema, timestampSchema } from './commonSchemas';
import { scoreSchema } from './score';
import { songFieldsSchema } from './song';

export const sessionSchema = z.object({
  id: idSchema,
  setlistId: idSchema,
  mode: z.enum(['inOrder', 'shuffle', 'hard', 'retry']),
  songOrder: z.array(idSchema),
  currentIndex: indexSchema,
  status: z.enum(['active', 'finished', 'abandoned']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});

export const sessionEntrySchema = z.object({
  sessionId: idSchema,
  /** May refer to a deleted song: an entry outlives its song. */
  songId: idSchema,
  /** The order in which the session's entries were created. */
  position: indexSchema,
  /** The song's title when the entry was last written. */
  title: songFieldsSchema.shape.title,
  /** 'pending': the hint was shown, but the song is neither scored nor skipped yet. */
  outcome: z.enum(['pending', 'scored', 'skipped']),
  score: scoreSchema.nullable(),
  /** The song's `lastScore` before this session scored it. */
  previousScore: scoreSchema.nullable(),
  hintShown: z.boolean(),
  at: timestampSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionMode = Session['mode'];
export type SessionEntry = z.infer<typeof sessionEntrySchema>;

/** A scored or skipped entry, with the columns that a summary shows. */
export type CompletedEntry = Pick<
  SessionEntry,
  'songId' | 'title' | 'score' | 'previousScore' | 'hintShown'
>;

const MAX_PLAUSIBLE_MINUTES = 6 * 60;

/** Returns null for an active session, and for one that was evidently paused for hours. */
export function getDurationMinutes({ startedAt, endedAt }: Session): number | null {
  if (endedAt === null) {
    return null;
  }
  const minutes = Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000);
  return minutes > MAX_PLAUSIBLE_MINUTES ? null : Math.max(minutes, 1);
}
