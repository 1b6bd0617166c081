import fc from 'fast-check';

import { SETLIST_NAME_MAX_LENGTH } from '../../src/model/setlist';
import { MAX_BPM, MIN_BPM, SONG_TEXT_MAX_LENGTHS } from '../../src/model/song';
import { normalizeText, truncateText } from '../../src/model/text';
import { MAX_FILE_BYTE_COUNT } from '../../src/exchange/limits';
import { getNameKey } from '../../src/exchange/names';
import { writeSetlists } from '../../src/exchange/write/writeSpreadsheet';
import { createSong, listSets, previewFile } from './helpers';

const SEED = 4;
const SPECIAL_FRAGMENTS = [
  ...'= =1+1 +A1 @ " \' , ; 007 3/4 TRUE #N/A 🎸 👩‍🎤 e\u0301 Title Setlist __proto__'.split(' '),
  ...'&amp; &#127928; </t> <![CDATA[ ]]> _x000D_ _x005F_ _x0041 _ $& \uFEFF \uFFFF'.split(' '),
  ...['\n', '\t', ' ', '\x01', '<hyperlink ref="A1"/>'],
];

function createTextArbitrary(maxLength) {
  const fragment = fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string(),
    fc.string({ unit: 'binary' }),
  );
  return fc
    .array(fragment, { maxLength: 6 })
    .map(fragments => truncateText(normalizeText(fragments.join('')), maxLength));
}

const songArbitrary = fc
  .record({
    ...Object.fromEntries(
      Object.entries(SONG_TEXT_MAX_LENGTHS).map(([field, maxLength]) => [
        field,
        createTextArbitrary(maxLength),
      ]),
    ),
    bpm: fc.option(fc.integer({ min: MIN_BPM, max: MAX_BPM })),
  })
  .filter(song => song.title !== '');

const libraryArbitrary = fc.uniqueArray(
  fc.record({
    name: createTextArbitrary(SETLIST_NAME_MAX_LENGTH).filter(name => name !== ''),
    songs: fc.array(songArbitrary, { minLength: 1, maxLength: 5 }),
  }),
  { minLength: 1, maxLength: 4, selector: set => getNameKey(set.name) },
);

function exportAndImport(sets) {
  return listSets(previewFile(writeSetlists(sets, new Date(0)).bytes));
}

test('any valid library is imported as it was exported', () => {
  fc.assert(
    fc.property(libraryArbitrary, sets => {
      expect(exportAndImport(sets)).toEqual(sets);
    }),
    { seed: SEED, numRuns: 150 },
  );
});

test('notes that do not compress are imported whole', () => {
  const codePoints = fc.sample(fc.noBias(fc.integer({ min: 0x4e00, max: 0x9fff })), {
    seed: SEED,
    numRuns: SONG_TEXT_MAX_LENGTHS.notes * 10,
  });
  const songs = Array.from({ length: 10 }, () =>
    createSong('Low Tide', {
      notes: String.fromCodePoint(...codePoints.splice(0, SONG_TEXT_MAX_LENGTHS.notes)),
    }),
  );

  expect(exportAndImport([{ name: 'Gig', songs }])).toEqual([{ name: 'Gig', songs }]);
});

test('a library with more text than the file size limit can be imported again', () => {
  const songCount = Math.ceil(MAX_FILE_BYTE_COUNT / SONG_TEXT_MAX_LENGTHS.notes);
  const songs = Array.from({ length: songCount }, (_, index) =>
    createSong('Low Tide', { notes: String(index).padEnd(SONG_TEXT_MAX_LENGTHS.notes, 'la') }),
  );

  expect(exportAndImport([{ name: 'Gig', songs }])[0].songs).toHaveLength(songCount);
});

test('a song whose text fields equal the headers is kept', () => {
  const fields = {
    artist: 'Artist',
    startChord: 'StartChord',
    key: 'Key',
    hint: 'Hint',
    notes: 'Notes',
  };
  const sets = [{ name: 'Setlist', songs: [createSong('Title', fields)] }];

  expect(exportAndImport(sets)).toEqual(sets);
});

test('sets that share a name are imported as two', () => {
  const set = { name: 'Gig', songs: [createSong('Low Tide')] };

  expect(exportAndImport([set, set])).toEqual([set, { ...set, name: 'Gig (2)' }]);
});
