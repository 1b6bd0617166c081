// Reads mutated spreadsheets and prints how many gave each outcome. Arguments: SEED COUNT.
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { setlistFieldsSchema } from '../../src/model/setlist';
import { songFieldsSchema } from '../../src/model/songSchemas';
import { runSteps } from '../../src/model/runSteps';
import { writeSetlists } from '../../src/exchange/write/writeSpreadsheet';
import importCases from '../fixtures/spreadsheets/expected.json';
import gigCases from '../fixtures/spreadsheets/gigs/expected.json';
import { applyEdit, createEditsArbitrary } from '../support/byteEdits';
import { catchRefusal, listSets, previewFile, readFixture } from './helpers';

const [seed, numRuns] = process.argv.slice(2).map(Number);
const TOKENS = ['"', '\n', ',', '<', '>', '</row>', '<![CDATA[', '&#9999999;', '999999999', 'XFD'];

const exportedFile = runSteps(
  writeSetlists(listSets(previewFile(readFixture('two-sets.xlsx'))), new Date(0)),
);
const files = Object.keys(importCases)
  .filter(name => importCases[name].sets)
  .concat(
    Object.keys(gigCases)
      .filter(name => gigCases[name].sets)
      .map(name => `gigs/${name}`),
  )
  .map(name => ({ name, bytes: readFixture(name) }))
  .concat(exportedFile);

const mutationArbitrary = fc.record({
  file: fc.constantFrom(...files),
  // Edits to the zip itself rarely get past unpacking, so most go to a part inside it.
  partPath: fc.constantFrom(
    null,
    'xl/worksheets/sheet1.xml',
    'xl/sharedStrings.xml',
    'xl/workbook.xml',
    'xl/styles.xml',
  ),
  edits: createEditsArbitrary(TOKENS),
});

function mutateFile({ file, partPath, edits }) {
  const parts = file.name.endsWith('.xlsx') ? unzipSync(file.bytes) : {};
  return parts[partPath]
    ? zipSync({ ...parts, [partPath]: edits.reduce(applyEdit, parts[partPath]) })
    : edits.reduce(applyEdit, file.bytes);
}

function validatePreview(preview) {
  for (const { name, songs } of listSets(preview)) {
    setlistFieldsSchema.shape.name.parse(name);
    songFieldsSchema.array().parse(songs);
  }
}

const outcomeCounts = { read: 0, refused: 0 };
for (const mutation of fc.sample(mutationArbitrary, { seed, numRuns })) {
  const bytes = mutateFile(mutation);
  const refusal = catchRefusal(() => validatePreview(previewFile(bytes, mutation.file.name)));
  outcomeCounts[refusal ? 'refused' : 'read'] += 1;
}
console.log(JSON.stringify(outcomeCounts));
