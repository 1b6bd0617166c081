// Prints what the app would import from a spreadsheet or a text file. Usage: npm run -s inspect -- FILE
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
import { createPreview } from '../../src/exchange/parse/preview';
import type { Problem } from '../../src/exchange/parse/problems';
import { buildTextSet } from '../../src/exchange/parse/text/buildTextSet';
import { parseTextList } from '../../src/exchange/parse/text/parseTextList';
import { readImportFile } from '../../src/exchange/read/readImportFile';
import type { Spreadsheet } from '../../src/exchange/table';
import type { ExportSet } from '../../src/exchange/write/exportRows';
import { createI18n } from '../../src/locales/createI18n';
import { getToday } from '../../src/model/localDate';
import { runSteps } from '../../src/model/runSteps';
import { SETLIST_NAME_MAX_LENGTH } from '../../src/model/setlist';
import { groupBySection } from '../../src/model/songGroups';
import { truncateText } from '../../src/model/text';

const t = createI18n('en').getFixedT('en', 'spreadsheet');

interface PrintedProblem {
  row: number;
  level: Problem['level'];
  message: string;
}

function printResult(sets: readonly ExportSet[], problems: readonly PrintedProblem[]): void {
  const printedSets = sets.map(({ name, date, songs, sections }) => ({
    name,
    ...(date && { date }),
    songs: groupBySection(songs, sections).flatMap(group =>
      group.songs.map(song => ({ ...song, section: group.section?.name ?? '' })),
    ),
  }));
  console.log(JSON.stringify({ sets: printedSets, problems }));
}

function describeProblem(problem: Problem): PrintedProblem {
  return { row: problem.rowNumber, level: problem.level, message: formatProblem(t, problem) };
}

function inspectList(text: string, fileBaseName: string): void {
  const { lines, problems } = parseTextList(text, getToday());
  const set = buildTextSet(lines);
  if (set.songs.length === 0) {
    return reportFailure({ title: t('emptyPreviewTitle'), detail: t('emptyPreview.noSongs') });
  }
  const name = truncateText(set.name || fileBaseName, SETLIST_NAME_MAX_LENGTH);
  printResult([{ ...set, name: name || t('fallbackSetName') }], problems.map(describeProblem));
}

function inspectSpreadsheet(spreadsheet: Spreadsheet): void {
  const layouts = runSteps(detectLayouts(spreadsheet.tables));
  const preview = runSteps(createPreview(spreadsheet, layouts, t('fallbackSetName')));
  const problems = preview.problems.map(describeProblem);
  if (preview.songCount === 0) {
    return reportFailure(formatEmptyPreview(t, preview), problems);
  }
  for (const { sheetName, ignoredReason } of preview.sheets) {
    if (sheetName !== null && ignoredReason !== null && ignoredReason !== 'empty') {
      const message = formatIgnoredSheet(t, sheetName, ignoredReason);
      problems.push({ row: 1, level: 'warning', message });
    }
  }
  const sets = preview.sets.map(set => ({ ...set, songs: set.songs.map(song => song.fields) }));
  printResult(sets, problems);
}

function reportFailure({ title, detail }: Explanation, problems: PrintedProblem[] = []): void {
  console.error([title, detail, ...problems.map(problem => problem.message)].join('\n'));
  process.exitCode = 1;
}

function inspectFile(path: string): void {
  try {
    if (statSync(path).size > MAX_FILE_BYTE_COUNT) {
      throw new SpreadsheetError('fileTooLarge');
    }
    const file = runSteps(readImportFile(basename(path), readFileSync(path)));
    if (file.kind === 'list') {
      inspectList(file.text, file.name);
    } else {
      inspectSpreadsheet(file.spreadsheet);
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
