// Prints what the app would import from a spreadsheet. Usage: npm run -s inspect -- FILE
import { readFileSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { SpreadsheetError } from '../../src/exchange/errors';
import { MAX_FILE_BYTE_COUNT } from '../../src/exchange/limits';
import {
  type Explanation,
  formatEmptyPreview,
  formatIgnoredSheet,
  formatProblem,
  formatRefusal,
} from '../../src/exchange/messages';
import { detectLayouts } from '../../src/exchange/parse/layout';
import { createPreview, type Preview } from '../../src/exchange/parse/preview';
import { readSpreadsheet } from '../../src/exchange/read/readSpreadsheet';
import { createI18n } from '../../src/locales/createI18n';

const t = createI18n('en').getFixedT('en', 'spreadsheet');

function readPreview(path: string): Preview {
  if (statSync(path).size > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('fileTooLarge');
  }
  const spreadsheet = readSpreadsheet(basename(path), readFileSync(path));
  return createPreview(spreadsheet, detectLayouts(spreadsheet.tables), t('fallbackSetName'));
}

function printPreview(preview: Preview): void {
  const sets = preview.sets.map(({ name, songs }) => ({
    name,
    songs: songs.map(song => song.fields),
  }));
  const problems = preview.problems.map(problem => ({
    row: problem.rowNumber,
    level: problem.level,
    message: formatProblem(t, problem),
  }));
  for (const { sheetName, ignoredReason } of preview.sheets) {
    if (sheetName !== null && ignoredReason !== null && ignoredReason !== 'empty') {
      const message = formatIgnoredSheet(t, sheetName, ignoredReason);
      problems.push({ row: 1, level: 'warning', message });
    }
  }
  console.log(JSON.stringify({ sets, problems }));
}

function reportFailure({ title, detail }: Explanation, problemMessages: string[] = []): void {
  console.error([title, detail, ...problemMessages].join('\n'));
  process.exitCode = 1;
}

function inspectFile(path: string): void {
  try {
    const preview = readPreview(path);
    if (preview.songCount > 0) {
      printPreview(preview);
    } else {
      const problemMessages = preview.problems.map(problem => formatProblem(t, problem));
      reportFailure(formatEmptyPreview(t, preview), problemMessages);
    }
  } catch (error) {
    if (error instanceof SpreadsheetError) {
      reportFailure(formatRefusal(t, error));
    } else if (error instanceof Error && 'syscall' in error) {
      reportFailure({ title: t('unreadableTitle'), detail: error.message });
    } else {
      throw error;
    }
  }
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s inspect -- FILE');
  process.exitCode = 2;
} else {
  // npm runs scripts in the project root; INIT_CWD is the directory where it was invoked.
  inspectFile(resolve(process.env.INIT_CWD ?? '', filePath));
}
