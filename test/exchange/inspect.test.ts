import { join } from 'node:path';

import importCases from '../fixtures/spreadsheets/expected.json';
import { FIXTURE_DIRECTORY } from './helpers';
import { runScript } from '../support/runScript';

function inspectFixture(fileName) {
  return runScript('dev/scripts/inspectSpreadsheet.ts', join(FIXTURE_DIRECTORY, fileName));
}

test('prints the sets and problems as JSON', () => {
  const { status, stdout } = inspectFixture('two-sets.xlsx');

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    sets: importCases['two-sets.xlsx'].sets,
    problems: [
      { row: 3, level: 'error', message: 'Row 3 has no title' },
      { row: 4, level: 'warning', message: 'Row 4: BPM “400” is left empty' },
    ],
  });
});

test('reads a text file as a list, with sections, lengths and meters', () => {
  const { stdout } = inspectFixture('../lists/chat.txt');

  expect(JSON.parse(stdout).sets[0].songs[3]).toMatchObject({
    title: 'Tin Lantern',
    section: 'Set 2',
    lengthSeconds: 220,
    meter: '',
  });
});

test.each([
  ['noise.xlsx', 'This file could not be read'],
  ['header-only.csv', 'Nothing to import'],
])('refuses %s on standard error', (fileName, message) => {
  expect(inspectFixture(fileName)).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
