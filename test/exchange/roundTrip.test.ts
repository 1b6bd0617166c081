import fc from 'fast-check';

import { SETLIST_NAME_MAX_LENGTH } from '../../src/model/setlist';
import { MAX_BPM, MIN_BPM, SONG_TEXT_MAX_LENGTHS } from '../../src/model/song';
import { normalizeMultilineText, normalizeText, truncateText } from '../../src/model/text';
import { COMMON_METERS } from '../../src/model/meter';
import { MAX_LENGTH_SECONDS } from '../../src/model/songLength';
import { MAX_FILE_BYTE_COUNT } from '../../src/exchange/limits';
import { getNameKey } from '../../src/exchange/names';
import { runSteps } from '../../src/model/runSteps';
import { writeSetlists } from '../../src/exchange/write/writeSpreadsheet';
import { catchRefusal, createSet, createSong, listSets, previewFile } from './helpers';

const SEED = 4;
const SPECIAL_FRAGMENTS = [
  ...'= =1+1 +A1 @ " \' , ; 007 3/4 TRUE #N/A 🎸 👩‍🎤 e\u0301 Title Setlist __proto__'.split(' '),
  ...'&amp; &#127928; </t> <![CDATA[ ]]> _x000D_ _x005F_ _x0041 _ $& \uFEFF \uFFFF'.split(' '),
  ...['\n', '\t', ' ', '\x01', '<hyperlink ref="A1"/>'],
];

function createTextArbitrary(maxLength, normalize = normalizeText) {
  const fragment = fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string(),
    fc.string({ unit: 'binary' }),
  );
  return fc
    .array(fragment, { maxLength: 6 })
    .map(fragments => truncateText(normalize(fragments.join('')), maxLength));
}

const songArbitrary = fc
  .record({
    ...Object.fromEntries(
      Object.entries(SONG_TEXT_MAX_LENGTHS).map(([field, maxLength]) => [
        field,
        createTextArbitrary(
          maxLength,
          ['hint', 'notes'].includes(field) ? normalizeMultilineText : normalizeText,
        ),
      ]),
    ),
    bpm: fc.option(fc.integer({ min: MIN_BPM, max: MAX_BPM })),
    meter: fc.constantFrom('', '11/16', ...COMMON_METERS),
    lengthSeconds: fc.option(fc.integer({ min: 1, max: MAX_LENGTH_SECONDS })),
  })
  .filter(song => song.title !== '');

const nameArbitrary = createTextArbitrary(SETLIST_NAME_MAX_LENGTH).filter(name => name !== '');

const setArbitrary = fc.array(songArbitrary, { minLength: 1, maxLength: 5 }).chain(songs =>
  fc.record({
    name: nameArbitrary,
    date: fc.constantFrom(null, '2027-05-03', '1999-12-31'),
    songs: fc.constant(songs),
    sections: fc
      .array(
        fc.record({
          name: fc.oneof(nameArbitrary, fc.constantFrom('Set', 'SET', '1')),
          startPosition: fc.nat(songs.length),
        }),
        { maxLength: 4 },
      )
      .map(sections => sections.sort((a, b) => a.startPosition - b.startPosition)),
  }),
);

const libraryArbitrary = fc.uniqueArray(setArbitrary, {
  minLength: 1,
  maxLength: 4,
  selector: set => getNameKey(set.name),
});

function exportAndImport(sets) {
  return listSets(previewFile(runSteps(writeSetlists(sets, new Date(0))).bytes));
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

  expect(exportAndImport([createSet('Gig', songs)])).toEqual([createSet('Gig', songs)]);
});

test('a library with more text than the file size limit can be imported again', () => {
  const songCount = Math.ceil(MAX_FILE_BYTE_COUNT / SONG_TEXT_MAX_LENGTHS.notes);
  const songs = Array.from({ length: songCount }, (_, index) =>
    createSong('Low Tide', { notes: String(index).padEnd(SONG_TEXT_MAX_LENGTHS.notes, 'la') }),
  );

  expect(exportAndImport([createSet('Gig', songs)])[0].songs).toHaveLength(songCount);
});

test('a song whose text fields equal the headers is kept', () => {
  const fields = {
    artist: 'Artist',
    startChord: 'StartChord',
    key: 'Key',
    hint: 'Hint',
    notes: 'Notes',
  };
  const sets = [createSet('Setlist', [createSong('Title', fields)])];

  expect(exportAndImport(sets)).toEqual(sets);
});

test('sets that share a name are imported as two', () => {
  const set = createSet('Gig', [createSong('Low Tide')]);

  expect(exportAndImport([set, set])).toEqual([set, { ...set, name: 'Gig (2)' }]);
});

test.each([
  [
    'headings and totals',
    ['Set 2', 'Encore', 'Break', '---', 'Total'].map(title => createSong(title)),
  ],
  ['tick marks', ['TRUE', 'FALSE', 'x'].map(title => createSong(title))],
  ['pitch classes', [createSong('A', { key: '9' })]],
  ['an Excel time', [createSong('A', { lengthSeconds: 5400 })]],
  ['padding', [createSong('A', { hint: '  G', notes: '    G   C\nDown the road' })]],
])('exported values that look like %s are kept', (_, songs) => {
  expect(exportAndImport([createSet('x', songs)])).toEqual([createSet('x', songs)]);
});

test('an export with one changed bit gives the same songs or is refused', () => {
  const songs = Array.from({ length: 28 }, (_, index) => createSong(`Song ${index}`, { bpm: 99 }));
  const sets = [createSet('Gig', songs)];
  const { bytes } = runSteps(writeSetlists(sets, new Date(0)));

  fc.assert(
    fc.property(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(7), (offset, bit) => {
      const mutatedBytes = bytes.slice();
      // eslint-disable-next-line no-bitwise -- flips one bit
      mutatedBytes[offset] ^= 2 ** bit;
      catchRefusal(() => expect(listSets(previewFile(mutatedBytes))).toEqual(sets));
    }),
    { seed: SEED, numRuns: 400 },
  );
});
