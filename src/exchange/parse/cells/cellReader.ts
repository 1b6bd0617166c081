import { SECTION_NAME_MAX_LENGTH } from '../../../model/section';
import { SONG_TEXT_MAX_LENGTHS } from '../../../model/song';
import { normalizeMultilineText } from '../../../model/text';
import type { ColumnField } from '../../fields';
import type { TableRow } from '../../table';
import type { Layout } from '../layout';
import type { ProblemDetail } from '../problems';
import { listPossibleDates } from './dateCell';
import { createTextParser, getShortText, isPlaceholder } from './textCell';
import { createValueParsers, type ValueParsers } from './valueParsers';

const MAX_LENGTHS = { ...SONG_TEXT_MAX_LENGTHS, section: SECTION_NAME_MAX_LENGTH };

/** In these, a dash means "none". */
const PLACEHOLDER_FIELDS: readonly ColumnField[] = ['artist', 'startChord', 'key', 'originalKey'];

type TextField = keyof typeof MAX_LENGTHS;

/** Each method appends to `warnings` when it cannot keep a cell as it is. */
export interface CellReader {
  /** Returns the cell unchanged, or '' for a formula error. */
  readCell(row: TableRow, field: ColumnField, warnings: ProblemDetail[]): string;
  parseText(cellText: string, field: TextField, warnings: ProblemDetail[]): string;
  readValue<Field extends keyof ValueParsers>(
    row: TableRow,
    field: Field,
    warnings: ProblemDetail[],
  ): ReturnType<ValueParsers[Field]>;
}

export function createCellReader(
  rows: readonly TableRow[],
  headerRow: TableRow | undefined,
  layout: Layout,
): CellReader {
  const valueParsers = createValueParsers(rows, headerRow, layout);
  const textParsers = {
    title: createTextParser(MAX_LENGTHS.title),
    artist: createTextParser(MAX_LENGTHS.artist),
    startChord: createTextParser(MAX_LENGTHS.startChord),
    key: createTextParser(MAX_LENGTHS.key),
    section: createTextParser(MAX_LENGTHS.section),
    hint: createTextParser(MAX_LENGTHS.hint, normalizeMultilineText),
    notes: createTextParser(MAX_LENGTHS.notes, normalizeMultilineText),
  };

  const readCell: CellReader['readCell'] = (row, field, warnings) => {
    const columnIndex = layout.columnIndexes[field];
    if (columnIndex === undefined) {
      return '';
    }
    if (row.errorColumnIndexes?.includes(columnIndex)) {
      warnings.push({ code: 'invalidCell', field, text: row.cells[columnIndex]! });
      return '';
    }
    const text = row.cells[columnIndex] ?? '';
    const mayBePlaceholder = !layout.isExport && PLACEHOLDER_FIELDS.includes(field);
    return mayBePlaceholder && isPlaceholder(getShortText(text)) ? '' : text;
  };

  return {
    readCell,
    parseText(cellText, field, warnings) {
      if (cellText === '') {
        return '';
      }
      const { text, isTruncated } = textParsers[field](cellText);
      if (isTruncated) {
        warnings.push({ code: 'truncated', field, maxLength: MAX_LENGTHS[field] });
      }
      return text;
    },
    readValue(row, field, warnings) {
      const text = getShortText(readCell(row, field, warnings));
      const dateTimeText = row.dateTimeCells?.[layout.columnIndexes[field]!];
      const value = text === '' ? null : valueParsers[field](dateTimeText ?? text);
      if (text !== '' && value === null) {
        const isAmbiguous = field === 'date' && listPossibleDates(text).length > 1;
        warnings.push({ code: isAmbiguous ? 'ambiguousDate' : 'invalidCell', field, text });
      }
      return value as ReturnType<ValueParsers[typeof field]>;
    },
  };
}
