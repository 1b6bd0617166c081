import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { type ScoreCounts, SCORES_DESCENDING, sumScoreCounts } from '../../model/score';
import { getScoreColor } from '../../theme/palettes';

export interface ScoreDistributionProps {
  scoreCounts: ScoreCounts;
  songCount: number;
  height?: number;
}

/** A bar with one segment per score, sized by its share of the songs. */
export function ScoreDistribution({
  scoreCounts,
  songCount,
  height = 6,
}: ScoreDistributionProps): ReactNode {
  const theme = useTheme();
  const unscoredCount = songCount - sumScoreCounts(scoreCounts);

  return (
    <View
      style={[styles.track, { height, borderRadius: height / 2, backgroundColor: theme.raised }]}
    >
      {SCORES_DESCENDING.filter(score => scoreCounts[score] > 0).map(score => (
        <View
          key={score}
          style={{ flex: scoreCounts[score], backgroundColor: theme[getScoreColor(score)] }}
        />
      ))}
      {unscoredCount > 0 && <View style={{ flex: unscoredCount }} />}
    </View>
  );
}

const styles = StyleSheet.create({ track: { flexDirection: 'row', gap: 2, overflow: 'hidden' } });
