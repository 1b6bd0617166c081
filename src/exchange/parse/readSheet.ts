import type { Steps } from '../../model/steps';
import type { Table } from '../table';
import { parseBpmCell } from './cells/bpmCell';
import type { LengthUnit } from './cells/lengthCell';
import { getLengthUnit } from './cells/valueParsers';
import { listValues } from './columns/columnValues';
import { type ColumnDescription, describeColumns } from './editLayout';
import { getHeaderKey } from './headerKey';
import { type Layout, splitRows } from './layout';
import type { TableItem } from './parseRows';
import { parseTable } from './parseTable';
import { createProblem, type Problem, type ProblemReporter } from './problems';
import { reportRepeatedTitles } from './repeatedTitles';

export type IgnoredReason = 'empty' | 'hidden' | 'noTitleColumn' | 'noSongs';

export interface SheetSummary {
  /** Null for a CSV file. */
  sheetName: string | null;
  /** Null when the sheet has songs. */
  ignoredReason: IgnoredReason | null;
  columns: ColumnDescription[];
  /** The columns that have values but no role. */
  ignoredColumns: ColumnDescription[];
  /** The number of filled rows above the header, which are not read as songs. */
  leadingRowCount: number;
  /** The distinct labels of the totals and break rows. */
  omittedLabels: string[];
  /** How bare numbers were read as lengths. Null when there are none. */
  lengthUnit: LengthUnit | null;
  /** The BPMs that are valid only when rounded. */
  decimalBpmCount: number;
}

export interface SheetResult {
  summary: SheetSummary;
  items: TableItem[];
  problems: Problem[];
}

function getIgnoredReason(table: Table, layout: Layout): IgnoredReason {
  if (table.rows.length === 0) {
    return 'empty';
  }
  if (layout.columnIndexes.title !== undefined) {
    return 'noSongs';
  }
  return table.isHidden ? 'hidden' : 'noTitleColumn';
}

function isDecimalBpm(text: string): boolean {
  return /[.,]0*[1-9]/.test(text) && parseBpmCell(text, true) !== null;
}

function reportLayoutProblems(
  table: Table,
  layout: Layout,
  columns: readonly ColumnDescription[],
  reportProblem: ProblemReporter,
): void {
  const { bodyRows } = splitRows(table, layout);
  const rowNumber = layout.headerRowNumber ?? bodyRows[0]!.rowNumber;
  if (layout.isInferred) {
    reportProblem(rowNumber, { code: 'inferredColumns' });
  }
  const assignedKeys = new Set(
    columns.filter(column => column.role).map(column => getHeaderKey(column.headerText)),
  );
  for (const { letter, headerText: text, sampleText, role } of columns) {
    if (!role && text !== '' && sampleText !== '' && assignedKeys.has(getHeaderKey(text))) {
      reportProblem(rowNumber, { code: 'duplicateColumn', letter, text });
    }
  }
  const hiddenRows = bodyRows.filter(row => row.isHidden);
  if (hiddenRows[0]) {
    reportProblem(hiddenRows[0].rowNumber, { code: 'hiddenRows', count: hiddenRows.length });
  }
}

export function* readSheet(
  table: Table,
  layout: Layout,
  problemSheetName: string | null,
): Steps<SheetResult> {
  const { leadingRows, headerRow, bodyRows } = splitRows(table, layout);
  const columns = describeColumns(table, layout);
  const problems: Problem[] = [];
  const reportProblem: ProblemReporter = (rowNumber, detail) => {
    problems.push(createProblem(problemSheetName, rowNumber, detail));
  };

  const { items, omittedLabels } = yield* parseTable(table, layout, reportProblem);
  const hasSongs = items.some(item => 'fields' in item.content);
  if (hasSongs) {
    reportLayoutProblems(table, layout, columns, reportProblem);
  }
  if (!layout.isExport) {
    reportRepeatedTitles(items, reportProblem);
  }
  const summary: SheetSummary = {
    sheetName: table.sheetName,
    ignoredReason: hasSongs ? null : getIgnoredReason(table, layout),
    columns,
    ignoredColumns: columns.filter(column => !column.role && column.sampleText !== ''),
    leadingRowCount: leadingRows.length,
    omittedLabels: [...new Set(omittedLabels)],
    lengthUnit: getLengthUnit(bodyRows, headerRow, layout),
    decimalBpmCount: columns
      .filter(column => column.role === 'bpm')
      .flatMap(column => listValues(bodyRows, column.columnIndex))
      .filter(isDecimalBpm).length,
  };
  return { summary, items: hasSongs ? items : [], problems };
}
