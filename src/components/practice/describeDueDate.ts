import type { TFunction } from 'i18next';

import type { Formatters } from '../../locales/formatters';
import type { PracticeCalendar } from '../../model/dueDate';
import type { LocalDate } from '../../model/localDate';
import { getDayStyle } from '../song/getDayStyle';

/** A null `dueDate` reads as today. */
export function describeDueDate(
  t: TFunction,
  { formatDay }: Formatters,
  dueDate: LocalDate | null,
  { today, tomorrow }: PracticeCalendar,
): string {
  if (dueDate === null || dueDate === today) {
    return t('due.today');
  }
  if (dueDate < today) {
    return t('due.sinceDate', { date: formatDay(dueDate, getDayStyle(dueDate, today)) });
  }
  return dueDate === tomorrow
    ? t('due.tomorrow')
    : t('due.onDate', { date: formatDay(dueDate, 'dayMonth') });
}
