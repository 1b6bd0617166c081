import { groupBy } from './groupBy';
import { canonicalizeKey } from './musicalKey';
import {
  isEmptyValue,
  pickSongFields,
  type Song,
  SONG_FIELDS,
  type SongField,
  type SongFields,
} from './song';

/** Keys are compared by meaning, and other fields as stored. */
function getValueKey(song: SongFields, field: SongField): string {
  return field === 'key' ? canonicalizeKey(song.key) : String(song[field]);
}

export function hasSameValue(first: SongFields, second: SongFields, field: SongField): boolean {
  return first[field] === second[field] || getValueKey(first, field) === getValueKey(second, field);
}

/** The first of the maximal items wins a tie. */
function findMaximum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((max, value) => Math.max(max, value), 0))];
}

function sortByLatestEdit(copies: readonly Song[]): Song[] {
  return [...copies].sort((a, b) => b.editSequence - a.editSequence);
}

/** Returns each field's most frequent non-empty value. The latest edit wins a tie. */
export function getUsualValues(copies: readonly Song[]): SongFields {
  if (copies.length === 1) {
    return pickSongFields(copies[0]!);
  }
  const sortedCopies = sortByLatestEdit(copies);
  const entries = SONG_FIELDS.map(field => {
    const filledCopies = sortedCopies.filter(copy => !isEmptyValue(copy[field]));
    const groups = [...groupBy(filledCopies, copy => getValueKey(copy, field)).values()];
    const largestGroup = findMaximum(groups, group => group.length) ?? copies;
    return [field, largestGroup[0]![field]];
  });
  return Object.fromEntries(entries);
}

/** Returns the copy that represents the song outside a setlist: the closest to `usualValues`. */
export function findRepresentativeCopy(copies: readonly Song[], usualValues: SongFields): Song {
  if (copies.length === 1) {
    return copies[0]!;
  }
  const countUsualFields = (copy: Song): number =>
    SONG_FIELDS.filter(field => hasSameValue(copy, usualValues, field)).length;
  return findMaximum(sortByLatestEdit(copies), countUsualFields)!;
}

export function listDifferingFields(copy: SongFields, usualValues: SongFields): SongField[] {
  return SONG_FIELDS.filter(field => !hasSameValue(copy, usualValues, field));
}
