import { lengthSchema } from '../../../model/fieldSchemas';
import { MAX_LENGTH_SECONDS } from '../../../model/songLength';

/** What a bare number means. With 'minutesAndSeconds', 3.40 is 3:40. */
export const LENGTH_UNITS = ['minutes', 'minutesAndSeconds', 'seconds', 'milliseconds'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface LengthFormat {
  unit: LengthUnit;
  /** The column writes hours, as in "0:03:40", so "1:30:00" is an hour and a half. */
  hasHours: boolean;
}

const MINUTES = 'm|mn|mins?|minut(?:es?|os?|en)';
const SECONDS = 's|se[ckg]s?|seconde?s?|segundos?|sekunden';
const UNIT_WORD_PATTERNS: [LengthUnit, RegExp][] = [
  ['minutes', new RegExp(`^(?:mm|${MINUTES})$`)],
  ['seconds', new RegExp(`^(?:ss|${SECONDS})$`)],
  ['milliseconds', /^(?:ms|msec|mill?iss?e[ckg][a-z]*)$/],
];

const NUMBER_PATTERN = /^\d+(?:[.,]\d+)?$/;
const CLOCK_PATTERN = new RegExp(
  `^(?:(\\d{1,2}):)?(\\d{1,3}):([0-5]\\d(?:[.,]\\d+)?)(am|${MINUTES})?$`,
);
const UNITS_PATTERN = new RegExp(
  `^(?:(\\d)h)?(?:(\\d+(?:[.,]\\d+)?)(?:${MINUTES}|['’′´])\\.?)?(?:(\\d+)(?:${SECONDS}|["”″]|['’´]{2})?\\.?)?$`,
);
const APPROXIMATION_PATTERN = /^(?:[~≈]|ca\.?|app?rox\.?|env\.?|pt)/;

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

export function isBareNumber(text: string): boolean {
  return NUMBER_PATTERN.test(text);
}

/** `word` is in lower case. */
export function parseUnitWord(word: string): LengthUnit | undefined {
  return UNIT_WORD_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

/** Returns the unit in which the bare numbers among `values` are most like song lengths. */
export function inferLengthUnit(values: readonly string[], statedUnit?: LengthUnit): LengthUnit {
  const numberTexts = values.filter(isBareNumber);
  const numbers = numberTexts.map(text => parseDecimal(text)).sort((a, b) => a - b);
  const median = numbers[Math.floor(numbers.length / 2)] ?? 0;
  const typicalUnit = median > MAX_LENGTH_SECONDS ? 'milliseconds' : 'seconds';
  const unit = statedUnit ?? (median < 45 ? 'minutes' : typicalUnit);
  // Decimal minutes end in .5 or .25, or reach beyond .59.
  const hasSeconds =
    numberTexts.some(text => /[.,](?!25|50|00)\d\d$/.test(text)) &&
    numberTexts.every(text => /^\d+(?:[.,][0-5]\d?)?$/.test(text));
  return unit === 'minutes' && hasSeconds ? 'minutesAndSeconds' : unit;
}

function convertToSeconds(value: number, unit: LengthUnit): number {
  switch (unit) {
    case 'minutes':
      return value * 60;
    case 'minutesAndSeconds':
      return Math.floor(value) * 60 + (value % 1) * 100;
    case 'seconds':
      return value;
    case 'milliseconds':
      return value / 1000;
  }
}

/** Returns the seconds of "3:40", "0:03:40", "3m 40s" or "3'40", of any size, and otherwise NaN. */
export function parseDuration(text: string, hasHours = false): number {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(APPROXIMATION_PATTERN, '');
  const clockMatch = CLOCK_PATTERN.exec(compactText);
  const match = clockMatch ?? (/\D/.test(compactText) ? UNITS_PATTERN.exec(compactText) : null);
  if (!match) {
    return NaN;
  }
  // A 12-hour clock shows 0:03:40 as "12:03:40 AM".
  const hours = match[4] === 'am' ? parseDecimal(match[1]) % 12 : parseDecimal(match[1]);
  const seconds = (hours * 60 + parseDecimal(match[2])) * 60 + parseDecimal(match[3]);
  // Excel stores a typed 3:40 as 3:40:00.
  const isShifted = clockMatch && hours > 0 && seconds % 60 === 0;
  return isShifted && (!hasHours || seconds > MAX_LENGTH_SECONDS) ? seconds / 60 : seconds;
}

export function isDuration(text: string): boolean {
  return !Number.isNaN(parseDuration(text));
}

/** Returns whole seconds, or null when `text` is no valid song length. */
export function parseLengthCell(text: string, { unit, hasHours }: LengthFormat): number | null {
  const digits = unit === 'milliseconds' ? text.replace(/[\s.,'’](?=\d{3}\b)|\s*ms$/g, '') : text;
  const seconds = isBareNumber(digits)
    ? convertToSeconds(parseDecimal(digits), unit)
    : parseDuration(text, hasHours);
  return lengthSchema.safeParse(Math.round(seconds)).data ?? null;
}
