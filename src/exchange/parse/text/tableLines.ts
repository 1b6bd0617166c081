import { groupBySection } from '../../../model/songGroups';
import type { Steps } from '../../../model/steps';
import { SpreadsheetError } from '../../errors';
import type { Table, TableRow } from '../../table';
import { detectLayouts } from '../layout';
import { createPreview, type ParsedSet } from '../preview';
import { createSourceLine, type SourceLine } from './sourceLine';
import type { TextList } from './textList';

export interface TableLines extends Omit<TextList, 'lines' | 'repeatedSongCount'> {
  lines: SourceLine[];
  /** A header names the title, or a column has keys. */
  isSongTable: boolean;
}

/** Stands for "the table has no setlist column". A cell cannot hold it. */
const UNNAMED_SET = '\0';

function createRowLine(row: TableRow, role: SourceLine['role']): SourceLine {
  return createSourceLine(Object.values(row.cells).join(' ').slice(0, 200).toWellFormed(), {
    role,
  });
}

/** The text makes one setlist, so the sets of a table that has several become its sections. */
function convertSet({ name, date, songs, sections }: ParsedSet, isOnlySet: boolean): SourceLine[] {
  const nameLine = createSourceLine(name, { role: isOnlySet ? 'name' : 'heading' });
  return [
    ...(name === UNNAMED_SET ? [] : [nameLine]),
    ...(date && isOnlySet ? [createSourceLine(date, { role: 'date', date })] : []),
    ...groupBySection(songs, sections).flatMap(group => [
      ...(group.section ? [createSourceLine(group.section.name, { role: 'heading' })] : []),
      ...group.songs.map(({ fields }) =>
        createSourceLine(fields.title, { role: 'song', marker: 'tableRow', song: fields }),
      ),
    ]),
  ];
}

function* readWellFormedTable(readTable: () => Steps<Table>): Steps<Table | null> {
  try {
    return yield* readTable();
  } catch (error) {
    if (error instanceof SpreadsheetError && ['unreadable', 'unclosedQuote'].includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Reads a table as the importer does. Returns null when that finds no song. */
export function* readTableLines(
  readTable: () => Steps<Table>,
  roundsBpm: boolean,
): Steps<TableLines | null> {
  const table = yield* readWellFormedTable(readTable);
  if (!table) {
    return null;
  }
  const tables = [table];
  const layout = { ...(yield* detectLayouts(tables))[0]!, roundsBpm };
  const { sets, problems, sheets } = yield* createPreview(
    { fileName: '', tables },
    [layout],
    UNNAMED_SET,
  );
  if (sets.length === 0) {
    return null;
  }
  const { leadingRowCount, ignoredColumns, decimalBpmCount } = sheets[0]!;
  const skippedRowNumbers = new Set(
    problems.filter(problem => problem.level === 'error').map(problem => problem.rowNumber),
  );
  const skippedRows = table.rows.filter(row => skippedRowNumbers.has(row.rowNumber));
  return {
    lines: [
      ...table.rows.slice(0, leadingRowCount).map(row => createRowLine(row, null)),
      ...sets.flatMap(set => convertSet(set, sets.length === 1)),
      ...skippedRows.map(row => createRowLine(row, 'omitted')),
    ],
    isSongTable: !layout.isInferred || layout.columnIndexes.key !== undefined,
    problems,
    decimalBpmCount,
    ignoredColumns: ignoredColumns
      .filter(column => !/^1\.?$/.test(column.sampleText))
      .map(column => column.headerText || column.sampleText),
  };
}
