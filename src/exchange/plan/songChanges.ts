import {
  isEmptyValue,
  pickSongFields,
  SONG_FIELDS,
  type SongField,
  type SongFields,
} from '../../model/song';
import { mergeNoteLines } from '../parse/noteLines';
import type { ParsedSong } from '../parse/parseSong';

export interface FieldChange<Field = SongField> {
  field: Field;
  oldValue: SongFields[SongField];
  newValue: SongFields[SongField];
}

interface SongComparison {
  fields: SongFields;
  changes: FieldChange[];
  /** The stored values under an empty cell. */
  clearableValueCount: number;
}

export function compareSong(
  { fields, missingFields, noteLines }: ParsedSong,
  storedSong: SongFields,
  clearEmptyCells: boolean,
): SongComparison {
  function getNewValue(field: SongField): SongFields[SongField] {
    if (!missingFields.includes(field)) {
      return fields[field];
    }
    return field === 'notes' ? mergeNoteLines(storedSong.notes, noteLines) : storedSong[field];
  }

  const differences = SONG_FIELDS.map(field => ({
    field,
    oldValue: storedSong[field],
    newValue: getNewValue(field),
  })).filter(change => change.oldValue !== change.newValue);
  const replacements = differences.filter(change => !isEmptyValue(change.newValue));
  const changes = clearEmptyCells ? differences : replacements;
  return {
    fields: {
      ...pickSongFields(storedSong),
      ...Object.fromEntries(changes.map(change => [change.field, change.newValue])),
    },
    changes,
    clearableValueCount: differences.length - replacements.length,
  };
}
