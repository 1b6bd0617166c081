import type { Steps } from '../../../model/steps';
import { readCsvText } from '../../read/readCsv';
import type { Table } from '../../table';
import { findHeader } from '../findHeader';
import { isListItem } from './listMarker';
import { stripMarkup } from './markup';

/** Consecutive lines of the text. `readTable` is set when they look like a table. */
export interface TextBlock {
  rawLines: string[];
  readTable?(): Steps<Table>;
}

/** A word processor puts a tab after a list marker, which makes no table. */
const TABBED_ITEM_PATTERN = /^(?:\d+[.)]?|\W)\t[^\t]*$/;
const DELIMITER_ROW_PATTERN = /^[\s|:]*-[\s|:+-]*$/;
const HEADER_SAMPLE_LENGTH = 1000;

/** True when `line` names the title and another field. */
function isHeaderLine(line: string, delimiter: string): boolean {
  const cells = line.slice(0, HEADER_SAMPLE_LENGTH).split(delimiter);
  const matches = cells.length > 1 ? (findHeader([{ rowNumber: 1, cells }])?.matches ?? []) : [];
  return matches.length > 1 && matches.some(match => match.field === 'title');
}

function createTableBlock(rawLines: string[], delimiter: string, rows = rawLines): TextBlock {
  return { rawLines, readTable: () => readCsvText(`sep=${delimiter}\n${rows.join('\n')}`) };
}

function convertMarkdownRow(line: string): string {
  if (DELIMITER_ROW_PATTERN.test(line)) {
    return '';
  }
  return line
    .trim()
    .replace(/^\||\|$/g, '')
    .split(/(?<!\\)\|/)
    .map(cell => `"${stripMarkup(cell).replaceAll('"', '""')}"`)
    .join('\t');
}

function isRow(line = ''): boolean {
  return line.includes('|') && !isListItem(line);
}

/** A table continues below one blank line, unless a new header follows it. */
function continuesTable([line, nextLine = '', thirdLine = '']: readonly string[]): boolean {
  return (
    isRow(line) ||
    (line === '' && nextLine.startsWith('|') && !DELIMITER_ROW_PATTERN.test(thirdLine))
  );
}

function splitMarkdownTables(rawLines: readonly string[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  let start = 0;
  for (let index = 0; index < rawLines.length; index += 1) {
    const [line = '', nextLine = ''] = [rawLines[index], rawLines[index + 1]];
    const isTableStart =
      isRow(line) &&
      isRow(nextLine) &&
      (DELIMITER_ROW_PATTERN.test(nextLine) ||
        (!isRow(rawLines[index - 1]) && isHeaderLine(line, '|')));
    if (isTableStart) {
      blocks.push({ rawLines: rawLines.slice(start, index) });
      start = index;
      while (continuesTable(rawLines.slice(index, index + 3))) {
        index += 1;
      }
      const rows = rawLines.slice(start, index);
      blocks.push(createTableBlock(rows, '\t', rows.map(convertMarkdownRow)));
      start = index;
    }
  }
  return [...blocks, { rawLines: rawLines.slice(start) }];
}

function hasCopiedCells(rawLine: string): boolean {
  const line = rawLine.trim();
  return line.includes('\t') && !isListItem(line) && !TABBED_ITEM_PATTERN.test(line);
}

/** A spreadsheet copies as many tabs on each line. A typist adds them until the columns align. */
function isAlignedWithTabs(rawLines: readonly string[]): boolean {
  const lines = rawLines.filter(hasCopiedCells);
  const countDistinctCellCounts = (separator: RegExp): number =>
    new Set(lines.map(line => line.split(separator).length)).size;
  return (
    countDistinctCellCounts(/\t+/) < countDistinctCellCounts(/\t/) && !isHeaderLine(lines[0]!, '\t')
  );
}

/** Finds Markdown tables, cells copied from a spreadsheet, and CSV text that has a header. */
export function splitIntoBlocks(rawLines: string[]): TextBlock[] {
  const [firstLine = '', secondLine = '', thirdLine] = rawLines;
  // A name and a date above a list can both have a comma.
  const isTitledList = thirdLine === '' && rawLines.some(isListItem);
  const csvDelimiter = [';', ','].find(
    delimiter => secondLine.includes(delimiter) && isHeaderLine(firstLine, delimiter),
  );
  if (csvDelimiter && !isTitledList) {
    return [createTableBlock(rawLines, csvDelimiter)];
  }
  const markdownBlocks = splitMarkdownTables(rawLines);
  const start = rawLines.findIndex(hasCopiedCells);
  const last = rawLines.map(line => line.includes('\t') && line.trim() !== '').lastIndexOf(true);
  if (markdownBlocks.length > 1 || start < 0 || start === last || isAlignedWithTabs(rawLines)) {
    return markdownBlocks;
  }
  // A quoted last cell can continue on lines that have no tab.
  const isQuoteOpen = /\t"[^\t]*[^"\t]$/.test(rawLines[last]!);
  const closingIndex = rawLines.findIndex((line, index) => index > last && line.endsWith('"'));
  const end = (isQuoteOpen ? Math.max(closingIndex, last) : last) + 1;
  return [
    { rawLines: rawLines.slice(0, start) },
    createTableBlock(rawLines.slice(start, end), '\t'),
    { rawLines: rawLines.slice(end) },
  ];
}
