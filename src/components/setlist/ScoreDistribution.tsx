import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { type ScoreCounts, SCORES_DESCENDING, sumScoreCounts } from '../../model/score';
import { getScoreColor } from '../../theme/palettes';

export interface ScoreDistributionProps {
  scoreCounts: ScoreCounts;
  songCount: number;
}

/** A bar with one segment per score, sized by its share of the songs. */
export function ScoreDistribution({ scoreCounts, songCount }: ScoreDistributionProps): ReactNode {
  const theme = useTheme();
  const unscoredCount = songCount - sumScoreCounts(scoreCounts);

  return (
    <Track>
      {SCORES_DESCENDING.filter(score => scoreCounts[score] > 0).map(score => (
        <View
          key={score}
          style={{ flex: scoreCounts[score], backgroundColor: theme[getScoreColor(score)] }}
        />
      ))}
      {unscoredCount > 0 && <View style={{ flex: unscoredCount }} />}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  gap: 2px;
  height: 6px;
  border-radius: 3px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.raised};
`;
