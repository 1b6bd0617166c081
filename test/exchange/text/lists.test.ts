import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import expectedCases from '../../fixtures/lists/expected.json';
import { readList, summarizeList } from './readList';

test.each(Object.entries(expectedCases))('reads %s', (fileName, { sets: [expected] }) => {
  const set = readList(readFileSync(join(__dirname, '../../fixtures/lists', fileName), 'utf8'));
  const songs = set.songs.map((song, index) => ({
    ...song,
    section: set.sections.findLast(section => section.startPosition <= index)?.name ?? '',
  }));
  expect({ ...set, songs }).toMatchObject(expected);
});

// Each case is "::: name", the pasted text, and "=> " before its summary.
const cases = readFileSync(join(__dirname, '../../fixtures/lists/variations.txt'), 'utf8')
  .split(/^::: /m)
  .slice(1)
  .map(block => /^(.*)\n([^]*)\n=> (.*)\n*$/.exec(block).slice(1));

test.each(cases)('reads %s', (_name, text, expected) => {
  expect(summarizeList(text)).toBe(expected.replaceAll('\\n', '\n'));
});
