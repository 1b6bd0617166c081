import type { LocalDate } from '../../../model/localDate';
import type { TableRow } from '../../table';
import { listValues } from '../columns/columnValues';
import { getStatedUnit } from '../headerWords';
import type { Layout } from '../layout';
import { parseBpmCell } from './bpmCell';
import { inferDateOrder, listPossibleDates } from './dateCell';
import { inferLengthUnit, isBareNumber, type LengthUnit, parseLengthCell } from './lengthCell';
import { parseMeterCell } from './meterCell';

/** Each returns null for an invalid cell. */
export interface ValueParsers {
  bpm(text: string): number | null;
  lengthSeconds(text: string): number | null;
  meter(text: string): string | null;
  date(text: string): LocalDate | null;
}

/** A column of tempos or dates has few distinct values. */
function memoizeParser<Value>(parse: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return text => {
    if (!cache.has(text)) {
      cache.set(text, parse(text));
    }
    return cache.get(text)!;
  };
}

/** Returns null when no length is a bare number. */
export function getLengthUnit(
  rows: readonly TableRow[],
  headerRow: TableRow | undefined,
  layout: Layout,
): LengthUnit | null {
  const columnIndex = layout.columnIndexes.lengthSeconds;
  const values = listValues(rows, columnIndex);
  if (!values.some(isBareNumber)) {
    return null;
  }
  const statedUnit = getStatedUnit(headerRow?.cells[columnIndex!] ?? '');
  return layout.lengthUnit ?? inferLengthUnit(values, statedUnit);
}

/** The parsers follow the conventions that each whole column shows. */
export function createValueParsers(
  rows: readonly TableRow[],
  headerRow: TableRow | undefined,
  layout: Layout,
): ValueParsers {
  const { columnIndexes, isExport, roundsBpm = false } = layout;
  const lengths = listValues(rows, columnIndexes.lengthSeconds);
  const lengthFormat = {
    unit:
      getLengthUnit(rows, headerRow, layout) ??
      getStatedUnit(headerRow?.cells[columnIndexes.lengthSeconds ?? -1] ?? '') ??
      'seconds',
    hasHours: isExport || lengths.some(text => /^0+:\d+:/.test(text) && !text.endsWith(':00')),
  };
  const dateOrder = inferDateOrder(listValues(rows, columnIndexes.date));
  return {
    bpm: memoizeParser(text => parseBpmCell(text, roundsBpm)),
    lengthSeconds: memoizeParser(text => parseLengthCell(text, lengthFormat)),
    meter: memoizeParser(parseMeterCell),
    date: memoizeParser(text => {
      const dates = listPossibleDates(text, dateOrder);
      return dates.length === 1 ? dates[0]! : null;
    }),
  };
}
