import { basename } from 'node:path';

import { createI18n } from '../../src/locales/createI18n';
import { formatEmptyPreview, formatRefusal } from '../../src/exchange/messages';
import { groupBySection } from '../../src/model/songGroups';
import importCases from '../fixtures/spreadsheets/expected.json';
import gigCases from '../fixtures/spreadsheets/gigs/expected.json';
import { catchRefusal, listSets, previewFile, readFixture } from './helpers';

const t = createI18n('en').getFixedT('en', 'spreadsheet');
const cases = [
  ...Object.entries(importCases).map(([fileName, expected]) => ({ path: fileName, ...expected })),
  ...Object.entries(gigCases).map(([fileName, expected]) => ({
    path: `gigs/${fileName}`,
    ...expected,
  })),
];

function inlineSections({ name, songs, sections }) {
  const groups = groupBySection(songs, sections);
  return {
    name,
    songs: groups.flatMap(group =>
      group.songs.map(song => ({ ...song, section: group.section?.name })),
    ),
  };
}

function listRowNumbers(preview, level) {
  return preview.problems
    .filter(problem => problem.level === level)
    .map(problem => problem.rowNumber);
}

test.each(cases.filter(({ sets }) => sets))('$path: $why', expected => {
  const preview = previewFile(readFixture(expected.path), basename(expected.path));

  expect(listSets(preview).map(inlineSections)).toMatchObject(expected.sets);
  expect(listRowNumbers(preview, 'error')).toEqual(expected.errorRows ?? []);
  expect(listRowNumbers(preview, 'warning')).toEqual(expected.warningRows ?? []);
});

test('header-only.csv has nothing to import', () => {
  const preview = previewFile(readFixture('header-only.csv'), 'header-only.csv');

  expect(preview.songCount).toBe(0);
  expect(formatEmptyPreview(t, preview).title).toBe(importCases['header-only.csv'].refusal);
});

test.each(['noise.xlsx', 'gigs/changed-byte.xlsx'])('%s is unreadable', path => {
  const refusal = catchRefusal(() => previewFile(readFixture(path)));

  expect(formatRefusal(t, refusal).title).toBe('This file could not be read');
});
