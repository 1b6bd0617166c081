import { strToU8 } from 'fflate';

import { readImportFile } from '../../src/exchange/read/readImportFile';
import { runSteps } from '../../src/model/runSteps';

test.each([
  ['Gig.txt', 'Title\tKey\nLow Tide\tG', 'spreadsheet'],
  ['Gig.txt', 'Spring tour\nSong;Key\nLow Tide;G', 'spreadsheet'],
  ['Gig.txt', 'Title\nLow Tide - live', 'spreadsheet'],
  ['Gig.txt', 'Songs\n1. Low Tide (G)', 'list'],
  ['Gig.txt', 'Hi all, songs for Friday\n"Low Tide\nReady, Steady', 'list'],
  ['Gig.txt', 'For each: song, key, tempo\n\n1. Low Tide (G)\n2. Fog (C)', 'list'],
  ['Gig.MD', '| Song | Key |\n|---|---|\n| Low Tide | G |', 'list'],
  ['Gig.md', '# Songs\nLow Tide', 'list'],
  ['', 'Low Tide,G', 'spreadsheet'],
])('%j with %j is a %s', (fileName, text, expected) => {
  expect(runSteps(readImportFile(fileName, strToU8(text))).kind).toBe(expected);
});
