import { z } from 'zod';

import { idSchema, indexSchema, sequenceSchema, timestampSchema } from './commonSchemas';
import { meterSchema } from './fieldSchemas';
import { scoreSchema } from './fieldSchemas';
import { lengthSchema, lengthTextSchema } from './fieldSchemas';
import { createRequiredTextSchema, createTextSchema } from './fieldSchemas';
import { parseMeter } from './meter';
import { formatLength } from './songLength';
import { type FieldErrorCode, normalizeMultilineText } from './text';

export const MIN_BPM = 20;
export const MAX_BPM = 300;

/** In code points. */
export const SONG_TEXT_MAX_LENGTHS = {
  title: 120,
  artist: 120,
  startChord: 12,
  key: 12,
  hint: 500,
  notes: 4000,
} as const;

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

export type SongFields = z.infer<typeof songFieldsSchema>;
export type SongField = keyof SongFields;
export type SongInput = z.input<typeof songInputSchema>;
export type Song = z.infer<typeof songSchema>;

export const SONG_FIELDS: readonly SongField[] = songFieldsSchema.keyof().options;

/** The columns that lists and play orders need. Omits the long text fields. */
export type SongListItem = Pick<
  Song,
  | 'id'
  | 'setlistId'
  | 'title'
  | 'artist'
  | 'key'
  | 'bpm'
  | 'meter'
  | 'lengthSeconds'
  | 'identity'
  | 'lastScore'
>;

export const EMPTY_SONG_FIELDS: SongFields = {
  title: '',
  artist: '',
  startChord: '',
  key: '',
  bpm: null,
  meter: '',
  lengthSeconds: null,
  hint: '',
  notes: '',
};

export function isEmptyValue(value: SongFields[SongField]): boolean {
  return value === '' || value === null;
}

/** Drops every property of `song` that the user does not edit. */
export function pickSongFields(song: SongFields): SongFields {
  const { title, artist, startChord, key, bpm, meter, lengthSeconds, hint, notes } = song;
  return { title, artist, startChord, key, bpm, meter, lengthSeconds, hint, notes };
}

/** The inverse of `songInputSchema`. The keys are in the order of the editor's fields. */
export function formatSongInput(song: SongFields): SongInput {
  return {
    ...pickSongFields(song),
    bpm: String(song.bpm ?? ''),
    lengthSeconds: song.lengthSeconds === null ? '' : formatLength(song.lengthSeconds),
  };
}
