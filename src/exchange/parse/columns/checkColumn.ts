import { parseKey } from '../../../model/musicalKey';
import type { ColumnField } from '../../fields';
import { splitDate } from '../cells/dateCell';
import { isKeyMode, isPitchClass } from '../cells/keyCell';
import { inferLengthUnit, isBareNumber, isDuration, parseDuration } from '../cells/lengthCell';
import { parseMeterCell } from '../cells/meterCell';
import { isSectionName } from '../cells/sectionCell';
import { getHeaderKey } from '../headerKey';
import { getStatedUnit } from '../headerWords';
import { type HeaderMatch, MATCH_RANKS } from '../matchHeader';
import { holdsTickMarks, isMajority, isOrdinal, isTickMark, isTotalsLabel } from './columnValues';

export interface NamedColumn extends HeaderMatch {
  headerText: string;
  /** Not empty. */
  values: readonly string[];
}

/** Ascending times with a larger mean are start times or a running total. */
const MAX_MEAN_LENGTH_SECONDS = 7 * 60;
/** More distinct numbers in a set column are the songs' positions. */
const MAX_SET_COUNT = 4;

function holdsNames({ rank, values }: NamedColumn): boolean {
  // A song can be called "Yes", "True" or "X", but not most songs of a list.
  const isSingleName = values.length === 1 && rank >= MATCH_RANKS.common;
  return isSingleName || !holdsTickMarks(values);
}

function holdsTitles(column: NamedColumn): boolean {
  const { rank, values } = column;
  // "1979" is a title, but 1, 2, 3 under "Song" is a running number.
  const isNumbering =
    rank < MATCH_RANKS.common
      ? isMajority(values, isOrdinal)
      : values.length > 1 && values.every(isOrdinal);
  return holdsNames(column) && !isNumbering;
}

/** "7", or "B07" for the seventh song of the second set. */
function isPosition(text: string): boolean {
  return isOrdinal(text.replace(/^[A-Z](?=\d\d)/, ''));
}

function checkSetColumn(column: NamedColumn): ColumnField | null {
  const { field, rank, headerText } = column;
  const values = column.values.filter(value => !isTotalsLabel(value));
  const isSetlistHeader = rank > MATCH_RANKS.partial && /^setlist/.test(getHeaderKey(headerText));
  if (isSetlistHeader) {
    return !holdsTickMarks(values) || values.every(isOrdinal) ? field : null;
  }
  const isFlag = values.every(value => /^[01]$/.test(value));
  const isRunningOrder =
    values.length > MAX_SET_COUNT && new Set(values.filter(isPosition)).size === values.length;
  if (isRunningOrder || (isFlag && (rank === MATCH_RANKS.partial || values.includes('0')))) {
    return null;
  }
  if (values.some(isSectionName) && values.every(text => isSectionName(text) || isTickMark(text))) {
    return 'section';
  }
  const isUncertain = field === 'section' && rank < MATCH_RANKS.common;
  return isUncertain || holdsTickMarks(values) ? null : field;
}

function holdsTimesOfDay(values: readonly string[]): boolean {
  const times = values.map(value => parseDuration(value)).filter(seconds => seconds >= 0);
  const ascendingCount = times.filter((time, index) => time > (times[index - 1] ?? -1)).length;
  const sum = times.reduce((total, time) => total + time, 0);
  return (
    times.length > 1 &&
    ascendingCount >= 0.8 * times.length &&
    sum / times.length > MAX_MEAN_LENGTH_SECONDS
  );
}

/** "Time", "Tempo" and "Tiempo" can each head a length, a meter or a BPM. */
function checkTimeColumn({ field, rank, headerText, values }: NamedColumn): ColumnField | null {
  if (isMajority(values, isDuration)) {
    const isCertain = field === 'lengthSeconds' && rank >= MATCH_RANKS.common;
    return isCertain || !holdsTimesOfDay(values) ? 'lengthSeconds' : null;
  }
  if (isMajority(values, value => !isBareNumber(value) && parseMeterCell(value))) {
    return 'meter';
  }
  if (rank >= MATCH_RANKS.common) {
    return isMajority(values, isTickMark) && !values.some(value => /\d/.test(value)) ? null : field;
  }
  if (field === 'bpm') {
    return isMajority(values, value => /^\d\d/.test(value)) ? field : null;
  }
  // "Tempo min" over 96 is the lowest tempo.
  const isTooLong =
    getStatedUnit(headerText) === 'minutes' && inferLengthUnit(values) === 'seconds';
  return isMajority(values, isBareNumber) && !isTooLong ? field : null;
}

function startsWithKey(text: string): boolean {
  return isPitchClass(text) || parseKey(text.split(/[\s/(,\d>→]/)[0]!) !== null;
}

function fitsField(column: NamedColumn): boolean {
  const { field, rank, values } = column;
  switch (field) {
    case 'title':
      return holdsTitles(column);
    case 'artist':
      return rank === MATCH_RANKS.exported || holdsTitles(column);
    case 'key':
      return rank < MATCH_RANKS.common
        ? isMajority(values, startsWithKey)
        : values.some(startsWithKey) || !holdsTickMarks(values);
    case 'keyMode':
      return isMajority(values, isKeyMode);
    case 'meter':
      return rank < MATCH_RANKS.common
        ? isMajority(values, parseMeterCell)
        : values.some(parseMeterCell);
    case 'date':
      return values.some(value => splitDate(value).monthDays.length > 0);
    default:
      return rank >= MATCH_RANKS.common || holdsTitles(column);
  }
}

/** Returns the field that the column's values support, or null when they contradict its header. */
export function checkColumn(column: NamedColumn): ColumnField | null {
  const { field, rank } = column;
  if (field === 'setlist' || field === 'section') {
    return checkSetColumn(column);
  }
  if (field === 'lengthSeconds' || (field === 'bpm' && rank < MATCH_RANKS.exported)) {
    return checkTimeColumn(column);
  }
  return fitsField(column) ? field : null;
}
