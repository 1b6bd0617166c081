import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { type Score, type ScoreCounts, SCORES_DESCENDING, sumScoreCounts } from '../../model/score';
import { Fill, Row } from '../../theme/layout';
import { getScoreColor } from '../../theme/palettes';
import { Caption } from '../../theme/typography';

const TRANSITION_MS = 350;
const DIGIT_WIDTH = 10;

function ScoreBar({ score, fraction }: { score: Score; fraction: number }): ReactNode {
  const theme = useTheme();
  const animatedFraction = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${100 * animatedFraction.get()}%` as const,
  }));

  useEffect(() => {
    // With the system's "reduce motion" setting, withTiming jumps to its target.
    animatedFraction.set(withTiming(fraction, { duration: TRANSITION_MS }));
  }, [animatedFraction, fraction]);

  return (
    <View style={[styles.bar, styles.track, { backgroundColor: theme.line }]}>
      <Animated.View
        style={[styles.bar, { backgroundColor: theme[getScoreColor(score)] }, widthStyle]}
      />
    </View>
  );
}

/** The number of songs with each score. */
export function ScoreHistogram({ scoreCounts }: { scoreCounts: ScoreCounts }): ReactNode {
  const t = useTranslate();
  const { formatInteger } = useFormatters();
  const digitWidth = DIGIT_WIDTH * useTheme().fontScale;
  const totalCount = Math.max(sumScoreCounts(scoreCounts), 1);
  const countWidth = digitWidth * formatInteger(totalCount).length;

  return (
    <Fill>
      {SCORES_DESCENDING.map(score => (
        <Row
          key={score}
          accessible
          role="img"
          aria-label={t('summary.scoreCount', { score, count: scoreCounts[score] })}
        >
          <Caption weight="semiBold" color="ink" align="center" style={{ minWidth: digitWidth }}>
            {score}
          </Caption>
          <ScoreBar score={score} fraction={scoreCounts[score] / totalCount} />
          <Caption align="right" style={{ minWidth: countWidth }}>
            {formatInteger(scoreCounts[score])}
          </Caption>
        </Row>
      ))}
    </Fill>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, borderRadius: 6 },
  track: { flex: 1, overflow: 'hidden' },
});
