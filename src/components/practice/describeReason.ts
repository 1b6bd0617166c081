import type { TFunction } from 'i18next';

import { type Formatters, joinDetails } from '../../locales/formatters';
import type { PracticeCalendar } from '../../model/dueDate';
import type { PracticeReason } from '../../model/practiceReason';
import { WEEK_DAY_COUNT } from '../../model/practiceWeek';
import { describeDueDate } from './describeDueDate';

type ReasonOfKind<Kind> = Extract<PracticeReason, { kind: Kind }>;

function describeGig(t: TFunction, { setlistName: name, dayCount }: ReasonOfKind<'gig'>): string {
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'reasons.gigToday' : 'reasons.gigTomorrow', { name });
  }
  return t('reasons.gigInDays', { name, dayCount });
}

function describeLowScore(
  t: TFunction,
  { formatDay }: Formatters,
  { score, date, dayCount }: ReasonOfKind<'lowScore'>,
): string {
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'reasons.scoredToday' : 'reasons.scoredYesterday', { score });
  }
  return dayCount < WEEK_DAY_COUNT
    ? t('reasons.scoredOnWeekday', { score, weekday: formatDay(date, 'weekday') })
    : t('reasons.scoredDaysAgo', { score, dayCount });
}

export function describeReason(
  t: TFunction,
  formatters: Formatters,
  reason: PracticeReason,
  calendar: PracticeCalendar,
): string {
  switch (reason.kind) {
    case 'gig':
      return joinDetails(t(`reasons.${reason.status}`), describeGig(t, reason));
    case 'lowScore':
      return describeLowScore(t, formatters, reason);
    case 'stale':
      return t('reasons.stale', { count: reason.dayCount });
    case 'upcoming':
      return describeDueDate(t, formatters, reason.dueDate, calendar);
    default:
      return t(`reasons.${reason.kind}`);
  }
}
