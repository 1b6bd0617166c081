import type { LocalDate } from '../model/localDate';

const EMPTY_VALUE = '—';

const NUMBER_STYLES = {
  average: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
  integer: {},
  percent: { style: 'percent' },
} satisfies Record<string, Intl.NumberFormatOptions>;

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  dayMonth: { month: 'short', day: 'numeric' },
  weekdayDayMonth: { weekday: 'short', month: 'short', day: 'numeric' },
  fullDate: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  shortMonth: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
  shortWeekday: { weekday: 'short' },
  weekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type NumberStyle = keyof typeof NUMBER_STYLES;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  localeTag: string;
  formatAverage(average: number | null): string;
  formatInteger(value: number): string;
  formatPercent(fraction: number): string;
  formatDate(timestamp: string | number): string;
  formatDateTime(timestamp: string | number): string;
  formatDay(date: LocalDate, style: DateStyle): string;
}

export function createFormatters(localeTag: string, timeZone: string): Formatters {
  // Constructing Intl objects is slow on Hermes, so each is created once, on first use.
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};

  function formatNumber(value: number, style: NumberStyle): string {
    numberFormats[style] ??= new Intl.NumberFormat(localeTag, NUMBER_STYLES[style]);
    return numberFormats[style].format(value);
  }

  function formatInstant(timestamp: string | number, style: DateStyle, zone: string): string {
    const key = `${style} ${zone}`;
    dateFormats[key] ??= new Intl.DateTimeFormat(localeTag, {
      ...DATE_STYLES[style],
      timeZone: zone,
    });
    return dateFormats[key].format(new Date(timestamp));
  }

  return {
    localeTag,
    // Hermes uses the platform's formatter, which rounds 3.25 to even. Math.round makes it 3.3.
    formatAverage: average =>
      average === null ? EMPTY_VALUE : formatNumber(Math.round(average * 10) / 10, 'average'),
    formatInteger: value => formatNumber(value, 'integer'),
    formatPercent: fraction => formatNumber(fraction, 'percent'),
    formatDate: timestamp => formatInstant(timestamp, 'date', timeZone),
    formatDateTime: timestamp => formatInstant(timestamp, 'dateTime', timeZone),
    // `new Date` reads a date without a time as midnight UTC.
    formatDay: (date, style) => formatInstant(date, style, 'UTC'),
  };
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` of an accessible name. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the non-empty `parts` of a visible line. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}
