import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { RECENT_SCORE_COUNT, useSongHistory } from '../../queries/useSong';
import { Column } from '../../theme/layout';
import { Caption, FieldLabel } from '../../theme/typography';
import { ScoreBars } from './ScoreBars';
import { useDayLabel, useRelativeDayLabel } from './useDayLabel';

/** A song's scores and performances in every setlist. `children` is shown beside the heading. */
export function SongHistorySection({
  identity,
  children,
}: PropsWithChildren<{ identity: string }>): ReactNode {
  const t = useTranslate();
  const formatRelativeDay = useRelativeDayLabel();
  const formatDayLabel = useDayLabel();
  const { lastScore, recentScores, performanceCount, lastPerformanceDate } =
    useSongHistory(identity);
  const scores = recentScores.map(entry => entry.score);
  const outerEntries = [...recentScores.slice(0, 1), ...recentScores.slice(-1)];
  const dateLabels = outerEntries.map(({ date }) => formatRelativeDay(date));
  // Bars that do not reach the right edge get one label for their whole range.
  const axisLabels =
    scores.length === RECENT_SCORE_COUNT ? dateLabels : [[...new Set(dateLabels)].join(' – ')];

  return (
    <Column>
      <SpreadRow>
        <FieldLabel role="heading">{t('songHistory.title')}</FieldLabel>
        {children}
      </SpreadRow>
      {scores.length > 0 && (
        <Column gap={4}>
          <ScoreBars scores={scores} slotCount={RECENT_SCORE_COUNT} />
          <SpreadRow>
            {axisLabels.map((label, index) => (
              <Caption key={index}>{label}</Caption>
            ))}
          </SpreadRow>
        </Column>
      )}
      {lastScore === null && (
        <Caption>{t(scores.length > 0 ? 'reasons.unscored' : 'songHistory.noScores')}</Caption>
      )}
      {lastScore !== null && lastScore !== scores.at(-1) && (
        <Caption>{t('songHistory.lastScore', { score: lastScore })}</Caption>
      )}
      {lastPerformanceDate !== null && (
        <Caption>
          {t('songHistory.performed', {
            count: performanceCount,
            date: formatDayLabel(lastPerformanceDate),
          })}
        </Caption>
      )}
    </Column>
  );
}

const SpreadRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
`;
