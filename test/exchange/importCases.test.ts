import { createI18n } from '../../src/locales/createI18n';
import { formatEmptyPreview, formatRefusal } from '../../src/exchange/messages';
import importCases from '../fixtures/spreadsheets/expected.json';
import { catchRefusal, listSets, previewFile, readFixture } from './helpers';

const t = createI18n('en').getFixedT('en', 'spreadsheet');
const cases = Object.entries(importCases).map(([fileName, expected]) => ({
  fileName,
  ...expected,
}));

function listRowNumbers(preview, level) {
  return preview.problems
    .filter(problem => problem.level === level)
    .map(problem => problem.rowNumber);
}

test.each(cases.filter(({ sets }) => sets))('$fileName: $why', expected => {
  const preview = previewFile(readFixture(expected.fileName), expected.fileName);

  expect(listSets(preview)).toEqual(expected.sets);
  expect(listRowNumbers(preview, 'error')).toEqual(expected.errorRows ?? []);
  expect(listRowNumbers(preview, 'warning')).toEqual(expected.warningRows ?? []);
});

test('header-only.csv has nothing to import', () => {
  const preview = previewFile(readFixture('header-only.csv'), 'header-only.csv');

  expect(preview.songCount).toBe(0);
  expect(formatEmptyPreview(t, preview).title).toBe(importCases['header-only.csv'].refusal);
});

test('noise.xlsx is unreadable', () => {
  const refusal = catchRefusal(() => previewFile(readFixture('noise.xlsx')));

  expect(formatRefusal(t, refusal).title).toBe(importCases['noise.xlsx'].refusal);
});
