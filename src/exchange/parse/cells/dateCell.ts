import { localDateSchema } from '../../../model/commonSchemas';
import { addCalendarDays, type LocalDate } from '../../../model/localDate';
import { foldText } from '../../../model/text';
import { getMonthNumber } from '../text/findDate';

/** The order of "03/05/2027". */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** Abbreviations of the German and Portuguese Excel that are not dates in a typed list. */
const EXCEL_MONTH_NUMBERS = new Map(Object.entries({ mrz: 3, set: 9, out: 10 }));
/** A date cell that lost its format shows the days since this one. */
const EXCEL_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^[45]\d{4}$/;
const TIME_PATTERN = /[ t]\d{1,2}:\d\d.*$/;
const NUMERIC_DATE_PATTERN = /(?:^|\s)(\d{1,2})[/-](\d{1,2})[/-]\d{2,4}/;

export interface DateParts {
  year: number | undefined;
  /** The possible pairs of month and day: two when the text does not show their order. */
  monthDays: [month: number, day: number][];
}

function findMonth(text: string): number | undefined {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  // The last one, because "mar." is also Tuesday in Spanish and French.
  return words
    .map(word => getMonthNumber(word) || EXCEL_MONTH_NUMBERS.get(word))
    .filter(Boolean)
    .at(-1);
}

/** Splits "2027-05-03", "3.5.27", "5/3/2027", "3 May 2027" or "3-May", without validating. */
export function splitDate(text: string, order: DateOrder = 'unknown'): DateParts {
  const dateText = SERIAL_DATE_PATTERN.test(text)
    ? addCalendarDays(EXCEL_EPOCH, Number(text))
    : foldText(text).replace(TIME_PATTERN, '');
  const numbers = (dateText.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const month = findMonth(dateText);
  if (numbers.length !== 3) {
    const [day, year] = first > 31 ? numbers.reverse() : numbers;
    return { year, monthDays: month && day && numbers.length < 3 ? [[month, day]] : [] };
  }
  if (first > 31) {
    return { year: first, monthDays: [[second, third]] };
  }
  if (order === 'dayFirst' || first > 12 || first === second || /\d\. ?\d/.test(dateText)) {
    return { year: third, monthDays: [[second, first]] };
  }
  const monthDays: DateParts['monthDays'] = [[first, second]];
  if (order === 'unknown' && second <= 12) {
    monthDays.push([second, first]);
  }
  return { year: third, monthDays };
}

/** Returns the days that `text` can mean: none, one, or two for "03/05/2027" in an unknown order. */
export function listPossibleDates(text: string, order?: DateOrder): LocalDate[] {
  const { year, monthDays } = splitDate(text, order);
  if (year === undefined) {
    return [];
  }
  return monthDays
    .map(monthDay => [year < 100 ? 2000 + year : year, ...monthDay])
    .map(parts => parts.map(part => String(part).padStart(2, '0')).join('-'))
    .filter(date => localDateSchema.safeParse(date).success);
}

/** One date such as 25/05/2027 shows the order of its whole column. */
export function inferDateOrder(values: readonly string[]): DateOrder {
  const matches = values.map(value => NUMERIC_DATE_PATTERN.exec(value));
  const isDayFirst = matches.some(match => Number(match?.[1]) > 12);
  const isMonthFirst = matches.some(match => Number(match?.[2]) > 12);
  if (isDayFirst === isMonthFirst) {
    return 'unknown';
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}
