import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Score } from '../../model/score';
import { getScoreColor } from '../../theme/palettes';
import { Caption, scaleFontSize } from '../../theme/typography';

const FONT_SIZE = 17;
const MAX_FONT_SCALE = 1.3;
const PADDING = 13;

/** Decorative: the enclosing row's accessible name includes the score. */
export function ScoreDot({ score }: { score: Score | null }): ReactNode {
  const theme = useTheme();
  const diameter = scaleFontSize(theme, FONT_SIZE, MAX_FONT_SCALE) + PADDING;
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };

  if (score === null) {
    return <View style={[styles.ring, circle, { borderColor: theme.outline }]} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.dot, circle, { backgroundColor: theme[getScoreColor(score)] }]}
    >
      <Caption size={FONT_SIZE} maxFontScale={MAX_FONT_SCALE} weight="semiBold" color="onSwatch">
        {score}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderStyle: 'dashed' },
  dot: { alignItems: 'center', justifyContent: 'center' },
});
