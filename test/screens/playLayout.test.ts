import { createOrderRows, getFirstVisibleIndex } from '../../src/screens/play/dialogs/orderRows';
import { createPlayLayout } from '../../src/screens/play/layout/playLayout';
import { getPageOffset } from '../../src/screens/play/song/notesPaging';
import { measureTextWidth } from '../../src/theme/measureText';
import { LONGEST_SONG } from '../browser/support/layoutContent';

const LABELS = {
  facts: { startChord: 'Chord', key: 'Key', bpm: 'BPM' },
  scoreEnds: ['Lost', 'Gig-ready'],
  hintButton: ['Show hint', 'Hide hint'],
  stepButtons: ['Back', 'Next'],
};
const SONG = {
  title: 'Harbour Lights Out',
  artist: 'Copper Lane',
  startChord: 'Am7',
  key: 'Em',
  bpm: 124,
  hint: 'Starts on the bass riff, then “Down by the…”',
  notes: 'Capo 2. Drums in at bar 5. Stop after the second chorus, hold four bars.',
  hasUpNext: true,
};
/** Inside the system bars. */
const SCREENS = {
  small: { width: 320, height: 548 },
  smallest: { width: 320, height: 496 },
  phone: { width: 360, height: 708 },
  largePhone: { width: 390, height: 763 },
  landscape: { width: 728, height: 336 },
  shortLandscape: { width: 800, height: 312 },
  smallLandscape: { width: 568, height: 300 },
  tablet: { width: 820, height: 1108 },
  landscapeTablet: { width: 1180, height: 776 },
};

function computeLayout(space = {}, song = {}, labels = {}) {
  const { frame, layOutSong } = createPlayLayout(
    { ...SCREENS.largePhone, fontScale: 1, textSize: 28, isPerform: false, ...space },
    { ...LABELS, ...labels },
  );
  return { frame, ...layOutSong({ ...SONG, ...song }) };
}

test.each(Object.entries(SCREENS))('every song fits the %s screen at 28 or more', (_name, size) => {
  const widestFacts = { startChord: 'W'.repeat(12), key: 'W'.repeat(12) };
  const songs = [{}, LONGEST_SONG, { ...LONGEST_SONG, ...widestFacts }].flatMap(song => [
    song,
    { ...song, hint: '' },
    { ...song, notes: '' },
  ]);
  const spaces = [28, 36, 44].flatMap(textSize =>
    [1, 1.3].flatMap(fontScale =>
      [false, true].map(isPerform => ({ ...size, textSize, fontScale, isPerform })),
    ),
  );
  for (const space of spaces) {
    for (const song of songs) {
      const { title, facts, text, spareHeights } = computeLayout(space, song);
      expect(Math.min(...spareHeights)).toBeGreaterThanOrEqual(0);
      expect(Math.min(title.size, facts.valueSize, text.size)).toBeGreaterThanOrEqual(28);
    }
  }
});

test('less height gives up the parts in the specified order', () => {
  const lostParts = new Set();
  for (let height = 1000; height >= 480; height -= 2) {
    const { frame, title, facts, upNext, text, reductions } = computeLayout(
      { height, textSize: 44 },
      { hint: 'Starts on the bass riff, then the second verse' },
    );
    const keptParts = {
      scoreLabels: frame.hasScoreLabels,
      factLabels: facts.hasLabels,
      titleSize: title.size === 42,
      controlLabels: frame.hasControlLabels,
      upNext: upNext !== null,
      textSize: text.size === 44,
      wholeHint: !reductions.includes('wholeHint'),
    };
    Object.keys(keptParts)
      .reverse()
      .forEach(part => keptParts[part] || lostParts.add(part));
  }
  expect([...lostParts]).toEqual([
    'scoreLabels',
    'factLabels',
    'titleSize',
    'controlLabels',
    'upNext',
    'textSize',
    'wholeHint',
  ]);
});

test('the hint scrolls only after everything else is given up', () => {
  const { reductions } = computeLayout({ textSize: 44 }, { hint: LONGEST_SONG.hint });
  expect(reductions).toEqual(['factLabels', 'titleSize', 'upNext', 'textSize', 'wholeHint']);
});

test('a phone in landscape keeps the largest text, the whole hint and Up next', () => {
  const { text, reductions } = computeLayout({ width: 800, height: 336, textSize: 44 });
  expect(text.size).toBe(44);
  expect(reductions).toEqual(['factLabels', 'titleSize']);
});

test('score labels that are too wide are omitted', () => {
  const scoreEnds = ['Deu branco', 'Pronta para o show'];
  expect(computeLayout(SCREENS.phone, {}, { scoreEnds }).frame.hasScoreLabels).toBe(false);
});

describe('the title', () => {
  test.each(['WONDERWALL', 'Weihnachtsbäckerei'])('%s takes the largest size that fits', title => {
    const layout = computeLayout({}, { title, notes: '' });
    const measureTitle = fontSize => measureTextWidth(title, { fontSize, weight: 'semiBold' });
    expect(measureTitle(layout.title.size)).toBeLessThanOrEqual(layout.frame.columnWidth);
    expect(measureTitle(layout.title.size + 2)).toBeGreaterThan(layout.frame.columnWidth);
  });

  test.each([
    ['many words', LONGEST_SONG.title, 2],
    ['one long word', 'W'.repeat(30), 1],
  ])('of %s ends in an ellipsis at 28', (_case, title, lineCount) => {
    expect(computeLayout({}, { title }).title).toMatchObject({
      size: 28,
      lineCount,
      isTruncated: true,
    });
  });

  test('wraps between Japanese characters', () => {
    const { title } = computeLayout({}, { title: '上を向いて歩こう涙がこぼれない' });
    expect(title).toMatchObject({ lineCount: 2, isTruncated: false });
  });
});

test('the running order opens with the current row wholly in view', () => {
  const viewportHeight = 280;
  const items = Array.from({ length: 12 }, (_value, index) => ({
    title: 'Long Way Home '.repeat(1 + (index % 3)),
    key: 'G',
    bpm: null,
    sectionId: String(Math.floor(index / 5)),
  }));
  const rows = createOrderRows(items, 288);
  for (const { songIndex, offset, length } of rows.filter(row => row.kind === 'song')) {
    const scrollOffset = rows[getFirstVisibleIndex(rows, songIndex, viewportHeight)].offset;
    expect(offset).toBeGreaterThanOrEqual(scrollOffset);
    expect(offset + length).toBeLessThanOrEqual(scrollOffset + viewportHeight);
  }
});

test.each([
  ['forward', 0, 90],
  ['forward', 180, 200],
  ['back', 180, 90],
  ['back', 60, 0],
])(
  'paging %s from offset %i shows the cut-off line whole, at %i',
  (direction, offset, expected) => {
    expect(getPageOffset({ offset, viewportHeight: 100, contentHeight: 300 }, direction, 30)).toBe(
      expected,
    );
  },
);
