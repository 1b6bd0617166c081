import fc from 'fast-check';

import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from '../../../src/exchange/limits';
import { buildTextSet } from '../../../src/exchange/parse/text/buildTextSet';
import { parseTextList } from '../../../src/exchange/parse/text/parseTextList';
import { runSteps } from '../../../src/model/runSteps';
import { joinLines } from '../../../src/exchange/write/sharedSetlist';
import { writeSetlistText } from '../../../src/exchange/write/text/writeSetlistText';
import { createFormatters } from '../../../src/locales/formatters';
import { COMMON_METERS } from '../../../src/model/meter';
import { sectionFieldsSchema } from '../../../src/model/section';
import { EMPTY_SONG_FIELDS } from '../../../src/model/song';
import { songFieldsSchema } from '../../../src/model/songSchemas';
import { normalizeText, truncateText } from '../../../src/model/text';
import { readList, TODAY } from './readList';

const OPTIONS = { seed: 18, numRuns: 300 };

const FRAGMENTS = [
  ...'Blue Road;Fen;low tide;Set 1;Set;Encore;Pause;Notes;Setlist;Title;Key;key: ;Hi all;3 May'.split(
    ';',
  ),
  ...'G;Am;Bb;Sol; in ; by ;120;bpm;3:40;6/8;capo 2;1. ;01 ;1979;@;http://a.b;<br>;Live'.split(';'),
  ...[
    ' ',
    ' ',
    ' ',
    '  ',
    ' - ',
    ' – ',
    ', ',
    ', ',
    ': ',
    ' / ',
    ' > ',
    '---',
    '\u00A0',
    '\u200B',
    '🎸',
    '1️⃣',
  ],
  ...'()[]“”"\'*_~#|:;.!?\\é♭歌',
];

function createTextArbitrary(maxLength, fragments = FRAGMENTS) {
  return fc
    .oneof(
      { weight: 9, arbitrary: fc.string({ unit: fc.constantFrom(...fragments), maxLength: 7 }) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength, size: 'max' }) },
    )
    .map(text => truncateText(joinLines(normalizeText(text)), maxLength));
}

const nameArbitrary = createTextArbitrary(60).filter(Boolean);
const songArbitrary = fc.record(
  {
    title: createTextArbitrary(120).filter(Boolean),
    artist: createTextArbitrary(120),
    key: createTextArbitrary(12),
    bpm: fc.integer({ min: 20, max: 300 }),
    meter: fc.constantFrom(...COMMON_METERS),
    lengthSeconds: fc.integer({ min: 1, max: 7200 }),
  },
  { requiredKeys: ['title'] },
);
const setlistArbitrary = fc
  .record({
    name: nameArbitrary,
    date: fc.option(
      fc.date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true }),
      { freq: 2 },
    ),
    songs: fc.array(songArbitrary, { minLength: 1, maxLength: 6 }),
    sections: fc.array(fc.tuple(nameArbitrary, fc.nat()), { maxLength: 3 }),
  })
  .map(({ name, date, songs, sections }) => ({
    name,
    date: date && date.toISOString().slice(0, 10),
    songs: songs.map(song => ({ ...EMPTY_SONG_FIELDS, ...song })),
    sections: sections
      .map(([text, position]) => ({ name: text, startPosition: position % (songs.length + 1) }))
      .sort((a, b) => a.startPosition - b.startPosition),
  }));

function writeText(setlist, localeTag = 'en-GB') {
  const { formatDay } = createFormatters(localeTag, 'UTC');
  return runSteps(writeSetlistText(setlist, date => formatDay(date, 'fullDate')));
}

test('shared text of an ordinary set has no quotes or labels', () => {
  const songs = [
    { title: 'Blue Road', artist: 'Copper Lane', key: 'G', bpm: 96, lengthSeconds: 220 },
    { title: 'Home (Is a Long Road)', key: 'F#m', meter: '6/8 in 2' },
    { title: 'Plan B' },
  ];
  const setlist = {
    name: 'The Old Mill',
    date: '2027-01-16',
    songs: songs.map(song => ({ ...EMPTY_SONG_FIELDS, ...song })),
    sections: [
      { name: 'Dinner', startPosition: 0 },
      { name: 'Encore', startPosition: 2 },
    ],
  };
  expect(writeText(setlist, 'en-US')).toBe(`The Old Mill
Saturday, January 16, 2027

Dinner:
1. Blue Road – Copper Lane (G, 96 bpm, 3:40)
2. Home (Is a Long Road) (F#m, 6/8 in 2)

Encore:
3. Plan B`);
});

test('shared text pastes back as the same set', () => {
  const localeTags = fc.constantFrom('en-US', 'en-GB', 'es-MX', 'de-AT', 'fr', 'pt-BR', 'th');
  fc.assert(
    fc.property(setlistArbitrary, localeTags, (setlist, localeTag) => {
      expect(readList(writeText(setlist, localeTag))).toEqual(setlist);
    }),
    OPTIONS,
  );
});

const pastedTextArbitrary = fc.string({
  unit: fc.constantFrom(...FRAGMENTS, ...'\n\n\n\n\n\n\n\n\r\t\t\0', '\uD83C', 'x'.repeat(130)),
  maxLength: 80,
  size: 'max',
});

test('any line of any text makes a valid song and a valid heading', () => {
  fc.assert(
    fc.property(pastedTextArbitrary, text => {
      const { lines } = parseTextList(text, TODAY);
      for (const role of [undefined, 'song', 'heading']) {
        const set = buildTextSet(lines.map(line => ({ ...line, role: role ?? line.role })));
        expect(() => songFieldsSchema.array().parse(set.songs)).not.toThrow();
        expect(() => sectionFieldsSchema.array().parse(set.sections)).not.toThrow();
      }
    }),
    OPTIONS,
  );
});

test('every line with a word is listed, whatever its role', () => {
  fc.assert(
    fc.property(fc.array(createTextArbitrary(40), { maxLength: 8 }), suffixes => {
      const text = suffixes.map((suffix, index) => `Word${index} ${suffix}`).join('\n');
      const listedText = parseTextList(text, TODAY)
        .lines.map(line => line.text)
        .join();
      suffixes.forEach((_suffix, index) => expect(listedText).toContain(`Word${index}`));
    }),
    OPTIONS,
  );
});

test('marks a line whose title was cut', () => {
  const [line] = parseTextList(`1. ${'x'.repeat(1_000_000)}`, TODAY).lines;
  expect(line).toMatchObject({ isTruncated: true, song: { title: 'x'.repeat(120) } });
});

test.each([
  ['tooManyRows', 'Song\n'.repeat(MAX_ROW_COUNT + 2)],
  ['tooManyRows', `1. ${'x > '.repeat(100)}\n`.repeat(MAX_ROW_COUNT / 100 + 1)],
  ['fileTooLarge', 'x'.repeat(MAX_FILE_BYTE_COUNT + 1)],
  ['fileTooLarge', 'é'.repeat(MAX_FILE_BYTE_COUNT / 2 + 1)],
])('refuses text with the code %s', (code, text) => {
  expect(() => parseTextList(text, TODAY)).toThrow(expect.objectContaining({ code }));
});
