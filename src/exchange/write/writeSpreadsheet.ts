import { getLocalDate } from '../../model/localDate';
import { runSteps } from '../../model/runSteps';
import { scaleSteps, type Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';
import { BASE_FIELDS, EXPORT_HEADERS, OPTIONAL_FIELDS } from '../fields';
import { MAX_ROW_COUNT } from '../limits';
import { type ExportRow, type ExportSet, listExportRows } from './exportRows';
import { writeWorkbookParts } from './xlsx/writeWorkbookParts';
import { zipWorkbook } from './xlsx/zipWorkbook';

// This module evaluates SheetJS, so the app loads it with `import()`.

export interface WorkbookFile {
  name: string;
  bytes: Uint8Array;
}

const TEMPLATE_FILE_NAME = 'setlists-template.xlsx';

function* writeWorkbook(rows: readonly ExportRow[]): Steps<Uint8Array> {
  if (rows.length > MAX_ROW_COUNT) {
    throw new SpreadsheetError('tooManyRows');
  }
  const fields = [...BASE_FIELDS, ...OPTIONAL_FIELDS.filter(field => rows.some(row => row[field]))];
  const parts = yield* scaleSteps(writeWorkbookParts([EXPORT_HEADERS, ...rows], fields), 0, 0.45);
  return yield* scaleSteps(zipWorkbook(parts), 0.45, 1);
}

/** Throws SpreadsheetError for a file that would exceed a limit of the import. */
export function* writeSetlists(sets: readonly ExportSet[], now: Date): Steps<WorkbookFile> {
  const name = `setlists-${getLocalDate(now)}.xlsx`;
  return { name, bytes: yield* writeWorkbook(listExportRows(sets)) };
}

export function writeTemplate(): WorkbookFile {
  return { name: TEMPLATE_FILE_NAME, bytes: runSteps(writeWorkbook([])) };
}
