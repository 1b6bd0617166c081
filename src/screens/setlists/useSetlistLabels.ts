import type { TFunction } from 'i18next';

import { joinUnbreakableDetails } from '../../components/setlist/joinUnbreakableDetails';
import { listSizeDetails } from '../../components/setlist/listSizeDetails';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { countWeakScores, getAverageScore, sumScoreCounts } from '../../model/score';
import type { ScheduledSetlist } from '../../queries/useSetlistSchedule';

export interface SetlistLabels {
  accessibleName: string;
  size: string;
  average: string;
  averageCaption: string;
  countdown: string | null;
  readiness: string | null;
  overdue: string | null;
}

function formatCountdown(t: TFunction, dayCount: number): string {
  if (dayCount === 0) {
    return t('setlists.today');
  }
  return dayCount === 1 ? t('setlists.tomorrow') : t('setlists.inDays', { count: dayCount });
}

/** Returns the texts of a setlist's row. Only the next gig has `countdownDays`. */
export function useSetlistLabels(setlist: ScheduledSetlist, countdownDays?: number): SetlistLabels {
  const { name, date, songCount, scoreCounts, overdueCount } = setlist;
  const t = useTranslate();
  const { formatAverage, formatDay } = useFormatters();
  const isNextGig = countdownDays !== undefined;
  const scoredCount = sumScoreCounts(scoreCounts);
  const readyCount = scoredCount - countWeakScores(scoreCounts);

  const sizeDetails = listSizeDetails(t, setlist);
  const average = formatAverage(getAverageScore(scoreCounts));
  const countdownDetails = isNextGig
    ? [t('setlists.nextGig'), formatCountdown(t, countdownDays)]
    : [];
  const readiness =
    isNextGig && songCount > 0 ? t('setlists.ready', { readyCount, count: songCount }) : null;
  const overdue = overdueCount > 0 ? t('due.overdueCount', { count: overdueCount }) : null;
  const averageCaption = scoredCount > 0 ? t('scores.confidence') : t('scores.notScored');

  return {
    accessibleName: joinLabels(
      name,
      ...countdownDetails,
      date && formatDay(date, 'fullDate'),
      ...sizeDetails,
      scoredCount > 0 ? t('scores.confidenceValue', { value: average }) : averageCaption,
      readiness,
      overdue,
    ),
    size: joinUnbreakableDetails(...sizeDetails),
    average,
    averageCaption,
    countdown: isNextGig ? joinUnbreakableDetails(...countdownDetails) : null,
    readiness,
    overdue,
  };
}
