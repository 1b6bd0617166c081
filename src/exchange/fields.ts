import type { SongField } from '../model/song';

export type ExportField = 'setlist' | 'section' | 'date' | SongField;

/** 'keyMode' says whether the key is major or minor. 'originalKey' fills an empty key cell. */
export type ColumnField = ExportField | 'keyMode' | 'originalKey';

/** The header row of an exported file. The same in every language. */
export const EXPORT_HEADERS: Record<ExportField, string> = {
  setlist: 'Setlist',
  title: 'Title',
  artist: 'Artist',
  startChord: 'StartChord',
  key: 'Key',
  bpm: 'BPM',
  hint: 'Hint',
  notes: 'Notes',
  section: 'Section',
  lengthSeconds: 'Length',
  meter: 'Meter',
  date: 'Date',
};

/** The columns of every export, in order. */
export const BASE_FIELDS: readonly ExportField[] = [
  'setlist',
  'title',
  'artist',
  'startChord',
  'key',
  'bpm',
  'hint',
  'notes',
];

/** Each follows the base columns only when an exported row has such a value. */
export const OPTIONAL_FIELDS: readonly ExportField[] = [
  'section',
  'lengthSeconds',
  'meter',
  'date',
];

export const COLUMN_FIELDS: readonly ColumnField[] = [
  ...BASE_FIELDS,
  ...OPTIONAL_FIELDS,
  'keyMode',
  'originalKey',
];

export function isExportField(field: ColumnField): field is ExportField {
  return field in EXPORT_HEADERS;
}
