import { buildLibrary } from '../../dev/library/buildLibrary';
import { planCopyEdits } from '../../src/model/sharedEdit';
import type { Song } from '../../src/model/song';
import {
  findRepresentativeCopy,
  getUsualValues,
  listDifferingFields,
} from '../../src/model/usualValues';

/** Each copy was edited later than the one before it. */
function createCopies(...values: Partial<Song>[]) {
  const songs = values.map((value, editSequence) => ({
    title: 'Blue Road',
    editSequence,
    ...value,
  }));
  return buildLibrary([{ name: 'Friday', songs }]).songs;
}

test.each([
  ['the most frequent', ['G', 'G', 'A'], 'G'],
  ['the latest edit in a tie', ['G', 'A'], 'A'],
  ['not an empty one', ['G', '', ''], 'G'],
  ['counted by meaning', ['A#', 'B♭', 'C'], 'B♭'],
  ['empty when all are', ['', ''], ''],
])('the usual key is %s', (_case, keys, expectedKey) => {
  expect(getUsualValues(createCopies(...keys.map(key => ({ key })))).key).toBe(expectedKey);
});

test('the usual values can come from different copies', () => {
  const copies = createCopies({ key: 'G' }, { bpm: 96 });
  expect(getUsualValues(copies)).toMatchObject({ key: 'G', bpm: 96 });
});

test('the representative copy has the most usual values', () => {
  const copies = createCopies({ key: 'G', bpm: 96 }, { key: 'G', bpm: 80 }, { key: 'A', bpm: 96 });
  expect(findRepresentativeCopy(copies, getUsualValues(copies))).toBe(copies[0]);
});

test('another spelling of the key is not a difference', () => {
  const [first, second] = createCopies({ key: 'Am', bpm: 96 }, { key: 'a-Moll', bpm: 80 });
  expect(listDifferingFields(first, second)).toEqual(['bpm']);
});

test.each([
  ['the old value', { key: 'G major' }, { key: 'A' }, { key: 'A' }, []],
  ['its own value', { key: 'F' }, { key: 'A' }, {}, ['key']],
  ['the new value', { key: 'A' }, { key: 'A' }, {}, []],
  ['the old, empty value', { key: 'F' }, { bpm: 96 }, { bpm: 96 }, []],
  ['another spelling of the title', { title: 'BLUE ROAD' }, { title: 'Red' }, { title: 'Red' }, []],
])('an edit in all sets, for a copy with %s', (_case, copyValues, edit, changes, keptFields) => {
  const [song, copy] = createCopies({ key: 'G' }, copyValues);
  expect(planCopyEdits(song, { ...song, ...edit }, [song, copy])).toEqual([
    { copy, changes, keptFields },
  ]);
});
