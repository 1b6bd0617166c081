import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD, with no time zone. Sorts chronologically as text. */
export type LocalDate = string;

let dayFormat: Intl.DateTimeFormat | null = null;

/** Returns the calendar day of `date` in the time zone that the device had at launch. */
export function formatLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Uses Intl, because on Hermes the getters of Date ignore a change of the time zone. */
export function getLocalDate(instant: Date): LocalDate {
  dayFormat ??= new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = dayFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function getToday(): LocalDate {
  return getLocalDate(new Date());
}

/** Makes the next `getLocalDate` read the device's time zone again. */
export function resetTimeZone(): void {
  dayFormat = null;
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
