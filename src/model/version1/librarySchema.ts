import { z } from 'zod';

import { timestampSchema } from '../commonSchemas';
import { scoreSchema } from '../fieldSchemas';
import { SETLIST_COLORS } from '../setlist';

/** The shape of a version 1 library. Its limits are checked after the upgrade. */
export const version1LibrarySchema = z.object({
  setlists: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      color: z.enum(SETLIST_COLORS),
      position: z.number(),
      createdAt: z.string(),
      updatedAt: z.string(),
    }),
  ),
  songs: z.array(
    z.object({
      id: z.string(),
      setlistId: z.string(),
      position: z.number(),
      title: z.string(),
      artist: z.string(),
      startChord: z.string(),
      key: z.string(),
      bpm: z.number().nullable(),
      hint: z.string(),
      notes: z.string(),
      lastScore: scoreSchema.nullable(),
      updatedAt: z.string(),
    }),
  ),
  /** In the order of their creation. */
  sessions: z.array(
    z.object({
      id: z.string(),
      setlistId: z.string(),
      mode: z.enum(['inOrder', 'shuffle', 'hard', 'retry']),
      songOrder: z.array(z.string()),
      currentIndex: z.number(),
      status: z.enum(['active', 'finished', 'abandoned']),
      startedAt: z.string(),
      endedAt: z.string().nullable(),
    }),
  ),
  sessionEntries: z.array(
    z.object({
      sessionId: z.string(),
      songId: z.string(),
      position: z.number(),
      title: z.string(),
      outcome: z.enum(['pending', 'scored', 'skipped']),
      score: scoreSchema.nullable(),
      previousScore: scoreSchema.nullable(),
      hintShown: z.boolean(),
      at: timestampSchema,
    }),
  ),
});

export type Version1Library = z.infer<typeof version1LibrarySchema>;
export type Version1Entry = Version1Library['sessionEntries'][number];
