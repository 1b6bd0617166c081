import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useToday } from '../../hooks/useToday';
import { addCalendarDays, type LocalDate } from '../../model/localDate';
import { getDayStyle } from './getDayStyle';

/** Returns a function that formats a day, with its year unless that is the current one. */
export function useDayLabel(): (date: LocalDate) => string {
  const { formatDay } = useFormatters();
  const today = useToday();
  return date => formatDay(date, getDayStyle(date, today));
}

/** Like `useDayLabel`, with "Today" and "Yesterday". Not for use inside a sentence. */
export function useRelativeDayLabel(): (date: LocalDate) => string {
  const t = useTranslate();
  const today = useToday();
  const formatDayLabel = useDayLabel();
  const yesterday = addCalendarDays(today, -1);
  return date =>
    date === today || date === yesterday
      ? t(date === today ? 'songHistory.today' : 'songHistory.yesterday')
      : formatDayLabel(date);
}
