import { useFormatters } from '../../contexts/TranslationContext';
import { useToday } from '../../hooks/useToday';
import type { LocalDate } from '../../model/localDate';

/** Returns a function that formats a day, with its year unless that is the current one. */
export function useDayLabel(): (date: LocalDate) => string {
  const { formatDay } = useFormatters();
  const [currentYear = ''] = useToday().split('-');
  return date => formatDay(date, date.startsWith(currentYear) ? 'dayMonth' : 'date');
}
