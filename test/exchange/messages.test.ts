import { createI18n, RESOURCE_LOADERS } from '../../src/locales/createI18n';
import { formatEmptyPreview, formatProblem, formatRefusal } from '../../src/exchange/messages';
import { previewCsv } from './helpers';

const t = createI18n('en').getFixedT('en', 'spreadsheet');
const INVALID_BPM = {
  code: 'invalidCell',
  field: 'bpm',
  text: 'fast',
  rowNumber: 21,
  sheetName: null,
};

test.each([
  ['create', 'Row 21: BPM “fast” is left empty'],
  ['update', 'Row 21: BPM “fast” is ignored; a saved value stays'],
])('an invalid cell is explained for mode %s', (mode, expected) => {
  expect(formatProblem(t, INVALID_BPM, mode)).toBe(expected);
});

test('a problem starts with its sheet', () => {
  expect(formatProblem(t, { code: 'missingTitle', rowNumber: 9, sheetName: 'Encore' })).toBe(
    'Encore · Row 9 has no title',
  );
});

test('long cell text is shortened', () => {
  expect(formatProblem(t, { ...INVALID_BPM, text: 'x'.repeat(99) })).toContain(
    `“${'x'.repeat(30)}…”`,
  );
});

test.each([
  ['fileTooLarge', '10 MB'],
  ['unpackedTooLarge', '100 MB'],
  ['tooManyRows', '20,000 rows'],
  ['tooManyCells', '1,000,000 filled cells'],
])('the refusal %s names its limit', (code, limit) => {
  expect(formatRefusal(t, { code }).detail).toContain(limit);
});

test('an empty preview names its cause', () => {
  expect(formatEmptyPreview(t, previewCsv('1,G')).detail).toContain('No column of song titles');
});

test.each(['de', 'es', 'fr', 'pt'])('the %s messages have the English placeholders', language => {
  const listPlaceholders = resources => JSON.stringify(resources.spreadsheet).match(/{{.*?}}/g);

  expect(listPlaceholders(RESOURCE_LOADERS[language]())).toEqual(
    listPlaceholders(RESOURCE_LOADERS.en()),
  );
});
