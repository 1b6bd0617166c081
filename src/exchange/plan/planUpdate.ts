import type { SongUpdate } from '../../model/setlistImport';
import { SONG_FIELDS, type SongField, type SongFields } from '../../model/song';
import type { ParsedSong } from '../parse/parseSong';
import { matchSongs, type StoredSong } from './matchSongs';

export interface FieldChange {
  field: SongField;
  oldValue: SongFields[SongField];
  newValue: SongFields[SongField];
}

export interface ChangedSong {
  songId: string;
  title: string;
  changes: FieldChange[];
}

export interface UpdatePlan {
  updates: SongUpdate[];
  changedSongs: ChangedSong[];
  matchedSongCount: number;
  clearableValueCount: number;
  isReordered: boolean;
}

function listDifferences(parsedSong: ParsedSong, storedSong: StoredSong): FieldChange[] {
  return SONG_FIELDS.filter(
    field =>
      parsedSong.fields[field] !== storedSong[field] && !parsedSong.missingFields.includes(field),
  ).map(field => ({ field, oldValue: storedSong[field], newValue: parsedSong.fields[field] }));
}

function hasNewValue({ newValue }: FieldChange): boolean {
  return newValue !== '' && newValue !== null;
}

function applyChanges(storedSong: StoredSong, changes: readonly FieldChange[]): SongFields {
  return Object.fromEntries([
    ...SONG_FIELDS.map(field => [field, storedSong[field]]),
    ...changes.map(change => [change.field, change.newValue]),
  ]);
}

/** Plans the update of one setlist. `storedSongs` is in set order. */
export function planUpdate(
  parsedSongs: readonly ParsedSong[],
  storedSongs: readonly StoredSong[],
  clearEmptyCells: boolean,
): UpdatePlan {
  const matches = matchSongs(parsedSongs, storedSongs);
  const changedSongs: ChangedSong[] = [];
  const updates: SongUpdate[] = [];
  let clearableValueCount = 0;

  for (const parsedSong of parsedSongs) {
    const storedSong = matches.get(parsedSong);
    if (!storedSong) {
      updates.push({ songId: null, fields: parsedSong.fields });
      continue;
    }
    const differences = listDifferences(parsedSong, storedSong);
    const replacements = differences.filter(hasNewValue);
    const changes = clearEmptyCells ? differences : replacements;
    clearableValueCount += differences.length - replacements.length;
    updates.push({ songId: storedSong.id, fields: applyChanges(storedSong, changes) });
    if (changes.length > 0) {
      changedSongs.push({ songId: storedSong.id, title: storedSong.title, changes });
    }
  }

  const matchedIds = updates.flatMap(update => update.songId ?? []);
  return {
    updates,
    changedSongs,
    matchedSongCount: matches.size,
    clearableValueCount,
    isReordered: matchedIds.some((songId, index) => songId !== storedSongs[index]!.id),
  };
}
