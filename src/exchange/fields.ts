import type { SongField } from '../model/song';

export type ColumnField = 'setlist' | SongField;

/** The header row of an exported file, in column order. The same in every language. */
export const EXPORT_HEADERS: Record<ColumnField, string> = {
  setlist: 'Setlist',
  title: 'Title',
  artist: 'Artist',
  startChord: 'StartChord',
  key: 'Key',
  bpm: 'BPM',
  hint: 'Hint',
  notes: 'Notes',
  lengthSeconds: 'Length',
  meter: 'Meter',
};

export const COLUMN_FIELDS = Object.keys(EXPORT_HEADERS).slice(0, 8) as readonly ColumnField[];
