import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { StatPanel } from '../../components/layout/StatPanel';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import {
  countScores,
  getAverageScore,
  type Score,
  SCORES_DESCENDING,
  sumScoreCounts,
} from '../../model/score';
import type { CompletedEntry } from '../../model/session';
import { Fill, PaddedColumn, Row } from '../../theme/layout';
import { getScoreColor } from '../../theme/palettes';
import { BodyText, Caption } from '../../theme/typography';

interface SessionFiguresProps {
  entries: readonly CompletedEntry[];
}

export function SessionFigures({ entries }: SessionFiguresProps): ReactNode {
  const t = useTranslate();
  const { formatAverage, formatInteger } = useFormatters();
  const scoreCounts = countScores(entries.map(entry => entry.score));
  const playedCount = sumScoreCounts(scoreCounts);
  const countStyle = { minWidth: 10 * String(playedCount).length };

  return (
    <PaddedColumn gap={12}>
      <Row gap={16}>
        <AverageColumn accessible>
          <BodyText size={68} weight="semiBold">
            {formatAverage(getAverageScore(scoreCounts))}
          </BodyText>
          <Caption>{t('summary.average')}</Caption>
        </AverageColumn>
        <Fill>
          {SCORES_DESCENDING.map(score => (
            <Row
              key={score}
              accessible
              role="img"
              aria-label={t('summary.scoreCount', { score, count: scoreCounts[score] })}
            >
              <ScoreLabel weight="medium" color={getScoreColor(score)} align="center">
                {score}
              </ScoreLabel>
              <BarTrack>
                <BarFill $score={score} style={{ flex: scoreCounts[score] }} />
                <View style={{ flex: playedCount - scoreCounts[score] }} />
              </BarTrack>
              <Caption align="right" style={countStyle}>
                {formatInteger(scoreCounts[score])}
              </Caption>
            </Row>
          ))}
        </Fill>
      </Row>
      <StatPanel
        stats={[
          { label: t('summary.played'), count: playedCount },
          { label: t('summary.skipped'), count: entries.length - playedCount },
          { label: t('summary.hintsUsed'), count: entries.filter(entry => entry.hintShown).length },
        ]}
      />
    </PaddedColumn>
  );
}

const AverageColumn = styled.View`
  min-width: 100px;
  align-items: center;
`;

const ScoreLabel = styled(Caption)`
  min-width: 12px;
`;

const BarTrack = styled.View`
  flex: 1;
  flex-direction: row;
  height: 12px;
  border-radius: 3px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.line};
`;

const BarFill = styled.View<{ $score: Score }>`
  background-color: ${({ theme, $score }) => theme[getScoreColor($score)]};
`;
