import type { LocalDate } from '../../model/localDate';

/** Returns the style that shows `date` with its year, unless that is the year of `today`. */
export function getDayStyle(date: LocalDate, today: LocalDate): 'dayMonth' | 'date' {
  const [currentYear = ''] = today.split('-');
  return date.startsWith(currentYear) ? 'dayMonth' : 'date';
}
