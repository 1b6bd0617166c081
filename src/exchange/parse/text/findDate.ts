import { localDateSchema } from '../../../model/commonSchemas';
import { addCalendarDays, type LocalDate } from '../../../model/localDate';
import { foldText } from '../../../model/text';
import { WEEKDAY } from './prose';

export interface DateMatch {
  /** Null when day and month cannot be told apart, as in 3/5/2027. */
  date: LocalDate | null;
  /** The text has nothing else but a weekday or a label. */
  isWholeText: boolean;
  /** The text is only a day and a month, like the title "4th of July". */
  isAmbiguous: boolean;
}

const MONTH_NAMES = [
  'jan|january|januar|janner|janv|janvier|janeiro|ene|enero',
  'feb|february|februar|febrero|fev|fevr|fevrier|fevereiro',
  'mar|march|marz|marzo|mars|marco',
  'apr|april|abr|abril|avr|avril',
  'may|mai|mayo|maio',
  'jun|june|juni|junio|juin|junho',
  'jul|july|juli|julio|juil|juillet|julho',
  'aug|august|ago|agosto|aout',
  'sep|sept|september|septiembre|septembre|setembro',
  'oct|october|okt|oktober|octubre|octobre|outubro',
  'nov|november|noviembre|novembre|novembro',
  'dec|december|dez|dezember|dic|diciembre|decembre|dezembro',
].map(names => names.split('|'));

const MONTH = `(${MONTH_NAMES.flat().join('|')})\\b\\.?`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er|[.º°])?';
const YEAR = '(?:,? (?:de )?(\\d{4}))?(?![\\d:])';
const DAY_FIRST_PATTERN = new RegExp(`\\b${DAY} ?(?:de |of )?${MONTH}${YEAR}`);
const MONTH_FIRST_PATTERN = new RegExp(`\\b${MONTH} ${DAY}${YEAR}`);
const ISO_PATTERN = /\b(\d{4})-(\d\d)-(\d\d)\b/;
const NUMERIC_PATTERN = /\b(\d{1,2})([./-])(\d{1,2})(?:\2(\d{4}|\d\d)\b|\.(?!\d))/;
const FILLER_PATTERN = new RegExp(
  `${WEEKDAY}(?:-feira)?|\\b(?:mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so|dat[ea]|datum|fecha|when|wann|the|den|le|el)\\b|[^\\p{L}\\d]`,
  'gu',
);
/** A date with no year is the first such day since this many days ago. */
const MAX_PAST_DAY_COUNT = 120;

type DateParts = [text: string, year: string | undefined, month: number | null, day: number];

/** `name` is folded. Returns 0 when it names no month. */
export function getMonthNumber(name: string): number {
  return MONTH_NAMES.findIndex(names => names.includes(name)) + 1;
}

function matchDateParts(text: string): DateParts | null {
  let match = ISO_PATTERN.exec(text);
  if (match) {
    return [match[0], match[1], Number(match[2]), Number(match[3])];
  }
  if ((match = DAY_FIRST_PATTERN.exec(text))) {
    return [match[0], match[3], getMonthNumber(match[2]!), Number(match[1])];
  }
  if ((match = MONTH_FIRST_PATTERN.exec(text))) {
    return [match[0], match[3], getMonthNumber(match[1]!), Number(match[2])];
  }
  if (!(match = NUMERIC_PATTERN.exec(text))) {
    return null;
  }
  const [first, second] = [Number(match[1]), Number(match[3])];
  const year = match[4]?.padStart(4, '20');
  if (second > 12) {
    return [match[0], year, first, second];
  }
  const isDayFirst = match[2] === '.' || first > 12 || first === second;
  return [match[0], year, isDayFirst ? second : null, first];
}

/** Finds a calendar day in `text`, in numbers or with a month name in the five languages. */
export function findDate(text: string, today: LocalDate): DateMatch | null {
  const foldedText = foldText(text);
  const parts = matchDateParts(foldedText);
  if (!parts) {
    return null;
  }
  const [dateText, statedYear, month, day] = parts;
  const monthAndDay = [month ?? 0, day].map(part => String(part).padStart(2, '0')).join('-');
  const earliest = addCalendarDays(today, -MAX_PAST_DAY_COUNT);
  const year = statedYear ?? Number(earliest.slice(0, 4)) + Number(monthAndDay < earliest.slice(5));
  return {
    date: localDateSchema.safeParse(`${year}-${monthAndDay}`).data ?? null,
    isWholeText: foldedText.replace(dateText, '').replace(FILLER_PATTERN, '') === '',
    isAmbiguous: statedYear === undefined && foldedText === dateText,
  };
}
