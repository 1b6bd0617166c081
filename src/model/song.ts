import type { z } from 'zod';

import { formatLength } from './songLength';
import type { songFieldsSchema, songInputSchema, songSchema } from './songSchemas';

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

export type SongFields = z.infer<typeof songFieldsSchema>;
export type SongField = keyof SongFields;
export type SongInput = z.input<typeof songInputSchema>;
export type Song = z.infer<typeof songSchema>;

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

export const SONG_FIELDS = Object.keys(EMPTY_SONG_FIELDS) as readonly SongField[];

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
  const { meter, lengthSeconds, ...fields } = pickSongFields(song);
  return {
    ...fields,
    bpm: String(song.bpm ?? ''),
    meter,
    lengthSeconds: lengthSeconds === null ? '' : formatLength(lengthSeconds),
  };
}
