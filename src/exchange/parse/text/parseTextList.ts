import type { LocalDate } from '../../../model/localDate';
import { SpreadsheetError } from '../../errors';
import { MAX_FILE_BYTE_COUNT } from '../../limits';
import { enforceRowLimit } from '../../read/sizeLimits';
import { runSteps, type Steps } from '../../steps';
import { splitIntoBlocks } from './findTables';
import { parseLines, readSourceLines } from './parseLines';
import { readTableLines } from './tableLines';
import type { TextList } from './textList';

function splitIntoLines(text: string): string[] {
  // A character takes at least one byte.
  if (text.length > MAX_FILE_BYTE_COUNT) {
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
export function* parseTextListInSteps(text: string, today: LocalDate): Steps<TextList> {
  const blocks = [];
  for (const { rawLines, readTable } of splitIntoBlocks(splitIntoLines(text))) {
    const table = readTable && readTableLines(readTable);
    blocks.push(
      table ?? { lines: yield* readSourceLines(rawLines), problems: [], ignoredColumns: [] },
    );
    yield;
  }
  return {
    lines: yield* parseLines(
      blocks.flatMap(block => block.lines),
      today,
    ),
    problems: blocks.flatMap(block => block.problems),
    ignoredColumns: [...new Set(blocks.flatMap(block => block.ignoredColumns))],
  };
}

/**
 * Reads a typed list, a chat message, Markdown or copied cells. `today` completes a date that has
 * no year. Throws a SpreadsheetError when `text` exceeds the limits for files.
 */
export function parseTextList(text: string, today: LocalDate): TextList {
  return runSteps(parseTextListInSteps(text, today));
}
