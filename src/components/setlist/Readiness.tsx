import type { ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { countWeakScores, sumScoreCounts } from '../../model/score';
import { Column } from '../../theme/layout';
import { StatPanel } from '../layout/StatPanel';
import { ScoreDistribution, type ScoreDistributionProps } from './ScoreDistribution';

/** How many songs are ready, weak and unscored. */
export function Readiness({ scoreCounts, songCount }: ScoreDistributionProps): ReactNode {
  const t = useTranslate();
  const scoredCount = sumScoreCounts(scoreCounts);
  const weakCount = countWeakScores(scoreCounts);

  return (
    <Column>
      <StatPanel
        stats={[
          { label: t('progress.ready'), count: scoredCount - weakCount, color: 'success' },
          { label: t('progress.weak'), count: weakCount, color: 'warning' },
          { label: t('progress.unscored'), count: songCount - scoredCount },
        ]}
      />
      <ScoreDistribution scoreCounts={scoreCounts} songCount={songCount} />
    </Column>
  );
}
