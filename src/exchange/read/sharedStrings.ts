// Text cells refer to one table of strings. It is parsed once, instead of with each batch of rows.
import { utils, type WorkSheet } from 'xlsx';

import type { RowParser } from './parseWorkbookXml';

const STRING_START_PATTERN = /<(?:\w+:)?si>/;
export const STRING_END_PATTERN = /<\/(?:\w+:)?si>|<(?:\w+:)?si ?\/>/;

/** A cell up to the first digit of its value: the <c> tag, any formula, and the <v> tag. */
const CELL_START_PATTERN =
  /<(?:\w+:)?c\s[^<>]*>(?:[^<]*<\/?(?:\w+:)?f\b[^<>]*>){0,2}\s*<(?:\w+:)?v\b[^<>]*>(?=\s*\d)/g;
const SHARED_TYPE_PATTERN = /^([^>]*\s)t=["']s["']/;
/** Starts the text of a cell that holds the index of a shared string. XML has no NUL. */
const INDEX_MARKER = '\0#';

/** Returns the text of each <si> element, which has the same content as an inline string. */
export function parseStringBatch(stringBatch: string, parseRows: RowParser): string[] {
  const cellElements = stringBatch
    .split(STRING_END_PATTERN)
    .slice(0, -1)
    .map((element, index) => {
      const content = element.replace(STRING_START_PATTERN, '').trim();
      return `<c r="${utils.encode_col(index)}1" t="inlineStr"><is>${content}</is></c>`;
    });
  const sheet = parseRows(`<row r="1">${cellElements.join('')}</row>`);
  return cellElements.map((_, index) => String(sheet['!data']![0]![index]!.v ?? ''));
}

/** Turns each shared string cell into a text cell that holds the marker and the string's index. */
function markSharedCells(rowBatch: string): string {
  return rowBatch.replace(CELL_START_PATTERN, cellStart => {
    const textCellStart = cellStart.replace(SHARED_TYPE_PATTERN, '$1t="str"');
    return textCellStart === cellStart ? cellStart : textCellStart + INDEX_MARKER;
  });
}

/** Parses rows whose cells may refer to `strings`. */
export function parseRowBatch(
  rowBatch: string,
  strings: readonly string[],
  parseRows: RowParser,
): WorkSheet {
  const sheet = parseRows(markSharedCells(rowBatch));
  for (const cells of Object.values(sheet['!data']!)) {
    for (const cell of Object.values(cells)) {
      if (typeof cell.v === 'string' && cell.v.startsWith(INDEX_MARKER)) {
        const index = Number(cell.v.slice(INDEX_MARKER.length));
        cell.v = strings[index];
        if (cell.v === undefined) {
          throw new Error(`Shared string index ${index} is not below the count ${strings.length}`);
        }
      }
    }
  }
  return sheet;
}
