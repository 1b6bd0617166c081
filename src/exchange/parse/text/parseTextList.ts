import type { LocalDate } from '../../../model/localDate';
import { runSteps } from '../../../model/runSteps';
import type { Steps } from '../../../model/steps';
import { SpreadsheetError } from '../../errors';
import { MAX_FILE_BYTE_COUNT } from '../../limits';
import { enforceRowLimit } from '../../read/sizeLimits';
import { splitIntoBlocks } from './findTables';
import { parseLines, readSourceLines } from './parseLines';
import { omitRepeatedLists } from './repeatedLists';
import type { SourceLine } from './sourceLine';
import { readTableLines, type TableLines } from './tableLines';
import type { TextList } from './textList';

export interface TextListOptions {
  /** Applies to tables. */
  roundsBpm?: boolean;
  /** Reads a list that is written twice as twice the songs. */
  keepsRepeats?: boolean;
}

function splitIntoLines(text: string): string[] {
  // A character takes at least one byte, so the text beyond the limit needs no encoding.
  if (
    new TextEncoder().encode(text.slice(0, MAX_FILE_BYTE_COUNT + 1)).length > MAX_FILE_BYTE_COUNT
  ) {
    throw new SpreadsheetError('fileTooLarge');
  }
  const joinedText = text.replaceAll('\0', '').replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  // Some apps copy "1. A 2. B 3. C" without its line breaks.
  const isFlattenedList = /^1[.)] /.test(joinedText) && !joinedText.trim().includes('\n');
  const normalizedText = isFlattenedList
    ? joinedText.replace(/ (?=\d{1,3}[.)] )/g, '\n')
    : joinedText;
  enforceRowLimit([normalizedText.match(/\S[^\n]*/g)?.length ?? 0]);
  // Blank lines do not count toward the limit, so there can be millions.
  return normalizedText.replace(/\n\s{100,}/g, '\n\n').split('\n');
}

/** Like `parseTextList`, for a caller that pauses between steps. */
export function* parseTextListInSteps(
  text: string,
  today: LocalDate,
  { roundsBpm = false, keepsRepeats = false }: TextListOptions = {},
): Steps<TextList> {
  const blocks = splitIntoBlocks(splitIntoLines(text));
  const tables: (TableLines | null)[] = [];
  for (const { readTable } of blocks) {
    tables.push(readTable ? yield* readTableLines(readTable, roundsBpm) : null);
  }
  const hasSongTable = tables.some(table => table?.isSongTable);
  const usedTables: TableLines[] = [];
  const lineGroups: SourceLine[][] = [];
  for (const [index, { rawLines, readTable }] of blocks.entries()) {
    const table = tables[index];
    // Beside a table of songs, another one is a legend, a schedule or a line-up.
    const isOmitted = readTable && hasSongTable && !table?.isSongTable;
    if (table && !isOmitted) {
      usedTables.push(table);
      lineGroups.push(table.lines);
    } else {
      const lines = yield* readSourceLines(rawLines);
      lineGroups.push(isOmitted ? lines.map(line => ({ ...line, role: 'omitted' })) : lines);
    }
  }
  const allLines = yield* parseLines(lineGroups.flat(), today);
  const { lines, repeatedSongCount } = yield* omitRepeatedLists(allLines);
  return {
    lines: keepsRepeats ? allLines : lines,
    repeatedSongCount,
    problems: usedTables.flatMap(table => table.problems),
    ignoredColumns: [...new Set(usedTables.flatMap(table => table.ignoredColumns))],
    decimalBpmCount: usedTables.reduce((sum, table) => sum + table.decimalBpmCount, 0),
  };
}

/**
 * Reads a typed list, a chat message, Markdown or copied cells. `today` completes a date that has
 * no year. Throws a SpreadsheetError when `text` exceeds the limits for files.
 */
export function parseTextList(text: string, today: LocalDate): TextList {
  return runSteps(parseTextListInSteps(text, today));
}
