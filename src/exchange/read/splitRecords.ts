import type { Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';

export interface RecordBatch {
  /** Whole records. */
  text: string;
  /** The number of records in the earlier batches, including blank ones. */
  precedingRecordCount: number;
}

/**
 * Matches a quoted cell, or else the line break that ends a record. As in SheetJS, a cell is quoted
 * only if it starts with a quotation mark, and an unclosed one extends to the end of the text.
 */
function createTokenPattern(delimiter: string): RegExp {
  const boundary = `\\n\\${delimiter}`;
  return new RegExp(`(?<![^${boundary}])(?:"[^"]*"?[^"${boundary}]*)+|\\n`, 'g');
}

/** True for a cell that took the lines below it, up to the next quotation mark or the text's end. */
function isUnclosed(quotedCell: string): boolean {
  const quoteCount = quotedCell.split('"').length - 1;
  return quoteCount % 2 === 1 || (quotedCell.includes('\n') && !quotedCell.endsWith('"'));
}

/** Ends each batch with the first record beyond `batchLength` characters. `text` has LF line ends. */
export function* splitRecords(
  text: string,
  delimiter: string,
  batchLength: number,
): Steps<RecordBatch[]> {
  const batches: RecordBatch[] = [];
  let start = 0;
  let precedingRecordCount = 0;
  let recordCount = 0;
  for (const match of text.matchAll(createTokenPattern(delimiter))) {
    if (match[0] === '\n') {
      recordCount += 1;
      if (match.index - start >= batchLength) {
        batches.push({ text: text.slice(start, match.index), precedingRecordCount });
        start = match.index + 1;
        precedingRecordCount = recordCount;
        yield;
      }
    } else if (isUnclosed(match[0])) {
      throw new SpreadsheetError('unclosedQuote', { rowNumber: recordCount + 1 });
    }
  }
  return [...batches, { text: text.slice(start), precedingRecordCount }];
}
