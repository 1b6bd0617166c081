import type { ReactNode } from 'react';

import { ResultCard } from '../../components/practice/ResultCard';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { CompletedEntry } from '../../model/session';
import { isFullRun, type SessionOverview } from '../../model/sessionOverview';
import { compareSession, getAverageChange, isSessionReady } from '../../model/sessionResult';
import { useSetlistResult } from '../../queries/useSessionSummary';

const TREND_COLORS = { up: 'success', down: 'warning', neutral: 'muted' } as const;

interface SessionResultProps {
  session: SessionOverview;
  entries: readonly CompletedEntry[];
  /** The setlist's current scores are no result of a past session. */
  isFromHistory: boolean;
}

/** How the session compares with the last comparable one, and whether every song is ready. */
export function SessionResult({ session, entries, isFromHistory }: SessionResultProps): ReactNode {
  const t = useTranslate();
  const { formatAverage, formatInteger } = useFormatters();
  const { previousFullRun, isReady } = useSetlistResult(session);
  const comparison = compareSession(session, entries, previousFullRun);
  const formatScore = comparison?.basis === 'sameSong' ? formatInteger : formatAverage;
  const message = comparison
    ? t(`summary.comparison.${comparison.basis}`, {
        title: comparison.title,
        songCount: comparison.songCount,
        previous: formatScore(comparison.previousAverage),
        current: formatScore(comparison.average),
      })
    : t('summary.comparison.none');

  if (session.averageScore === null) {
    return (
      <ResultCard
        icon="skip-next"
        title={t('summary.allSkipped')}
        message={t('summary.scoresKept')}
      />
    );
  }
  if (isSessionReady(session, entries) || (isReady && !isFromHistory)) {
    const isSingleSong = session.setlistId === null && entries.length === 1;
    const title = t(isSingleSong ? 'summary.songReady' : 'summary.allReady');
    return <ResultCard icon="check-decagram" title={title} message={message} isHighlighted />;
  }
  if (!comparison) {
    const title = isFullRun(session)
      ? t('summary.firstRun')
      : t('summary.firstScores', { count: session.playedCount });
    return <ResultCard icon="flag-checkered" title={title} message={message} />;
  }
  const change = getAverageChange(comparison);
  const direction = change > 0 ? 'up' : 'down';
  const trend = change === 0 ? 'neutral' : direction;
  const title = t(`summary.trend.${trend}`, { change: formatAverage(Math.abs(change)) });
  return (
    <ResultCard
      icon={`trending-${trend}`}
      iconColor={TREND_COLORS[trend]}
      title={title}
      message={message}
    />
  );
}
