import { z } from 'zod';

import { idSchema, indexSchema, sequenceSchema, timestampSchema } from './commonSchemas';
import {
  createRequiredTextSchema,
  createTextSchema,
  lengthSchema,
  lengthTextSchema,
  meterSchema,
  scoreSchema,
} from './fieldSchemas';
import { parseMeter } from './meter';
import { MAX_BPM, MIN_BPM, SONG_TEXT_MAX_LENGTHS } from './song';
import { type FieldErrorCode, normalizeMultilineText } from './text';

const bpmSchema = z
  .int('invalidBpm' satisfies FieldErrorCode)
  .min(MIN_BPM)
  .max(MAX_BPM)
  .nullable();

const BPM_TEXT_PATTERN = /^(\d+)(?:[.,]0*)?\s*(?:bpm)?$/i;

/** Parses "120", "120.0", "120,0" and "120 bpm" to 120, and empty text to null. */
export const bpmTextSchema = z
  .string()
  .trim()
  .transform(text => (text === '' ? null : Number(BPM_TEXT_PATTERN.exec(text)?.[1])))
  .pipe(bpmSchema);

export const songFieldsSchema = z.object({
  title: createRequiredTextSchema(SONG_TEXT_MAX_LENGTHS.title),
  artist: createTextSchema(SONG_TEXT_MAX_LENGTHS.artist),
  startChord: createTextSchema(SONG_TEXT_MAX_LENGTHS.startChord),
  key: createTextSchema(SONG_TEXT_MAX_LENGTHS.key),
  bpm: bpmSchema,
  meter: meterSchema,
  lengthSeconds: lengthSchema,
  hint: createTextSchema(SONG_TEXT_MAX_LENGTHS.hint, normalizeMultilineText),
  notes: createTextSchema(SONG_TEXT_MAX_LENGTHS.notes, normalizeMultilineText),
});

/** The "in" of "6/8 in 2" in the other languages. */
const TRANSLATED_IN_PATTERN = /e[nm]|[aà]/i;

/** Parses song fields that are all text, as in a form or a spreadsheet row. */
export const songInputSchema = songFieldsSchema.extend({
  bpm: bpmTextSchema,
  meter: z
    .string()
    .transform(text => parseMeter(text.replace(TRANSLATED_IN_PATTERN, 'in')) ?? text)
    .pipe(meterSchema),
  lengthSeconds: lengthTextSchema,
});

export const songSchema = songFieldsSchema.extend({
  id: idSchema,
  setlistId: idSchema,
  position: indexSchema,
  /** From `getSongIdentity`. Rows with the same identity are copies of one song. */
  identity: z.string(),
  lastScore: scoreSchema.nullable(),
  /** When `lastScore` was given. A copied score keeps it. */
  scoreSequence: sequenceSchema,
  editSequence: sequenceSchema,
  updatedAt: timestampSchema,
});
