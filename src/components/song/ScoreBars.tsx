import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Score } from '../../model/score';
import { getScoreColor } from '../../theme/palettes';
import { Caption } from '../../theme/typography';

interface ScoreBarsProps {
  scores: readonly Score[];
  /** Slots after the last score are drawn empty. */
  slotCount: number;
}

const BASE_HEIGHT = 17;
const HEIGHT_PER_POINT = 14;

export function ScoreBars({ scores, slotCount }: ScoreBarsProps): ReactNode {
  const theme = useTheme();

  return (
    <View accessible role="img" aria-label={scores.join(', ')} style={styles.bars}>
      {scores.map((score, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: BASE_HEIGHT + score * HEIGHT_PER_POINT,
              backgroundColor: theme[getScoreColor(score)],
            },
          ]}
        >
          <Caption weight="semiBold" color="onSwatch" maxFontScale={1.2}>
            {score}
          </Caption>
        </View>
      ))}
      {Array.from({ length: slotCount - scores.length }, (_value, index) => (
        <View key={index} style={[styles.emptySlot, { backgroundColor: theme.raised }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: { flex: 1, alignItems: 'center', paddingTop: 4, borderRadius: 6 },
  emptySlot: { flex: 1, height: 6, borderRadius: 3 },
});
