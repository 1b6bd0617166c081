import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countScores, isWeakScore, type Score, sumScoreCounts } from '../model/score';
import { Column } from '../theme/layout';
import { ScoreDistribution } from './ScoreDistribution';
import { StatPanel } from './StatPanel';

/** How many of the songs with these last `scores` are ready, weak and unscored. */
export function Readiness({ scores }: { scores: readonly (Score | null)[] }): ReactNode {
  const { t } = useTranslation();
  const scoreCounts = countScores(scores);
  const scoredCount = sumScoreCounts(scoreCounts);
  const weakCount = scores.filter(isWeakScore).length;

  return (
    <Column>
      <StatPanel
        stats={[
          { label: t('progress.ready'), count: scoredCount - weakCount, color: 'score5' },
          { label: t('progress.weak'), count: weakCount, color: 'score2' },
          { label: t('progress.unscored'), count: scores.length - scoredCount },
        ]}
      />
      <ScoreDistribution scoreCounts={scoreCounts} songCount={scores.length} />
    </Column>
  );
}
