import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { useScrollOverflow } from '../../../hooks/useScrollOverflow';
import { PANEL_RADIUS } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { HINT_PADDING } from '../layout/textLayout';
import { OverflowArrow } from './OverflowArrow';

const ENTERING_ANIMATION = FadeIn.duration(120);

/** Shows whole, unless the notes' minimum height makes it scroll. */
export function SongHint({ hint, size }: { hint: string; size: number }): ReactNode {
  const theme = useTheme();
  const { hasMoreBelow, scrollProps } = useScrollOverflow();

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.panel, { backgroundColor: theme.hintTint }]}
    >
      <ScrollView
        {...scrollProps}
        testID="song-hint"
        tabIndex={0}
        alwaysBounceVertical={false}
        style={styles.scrollView}
      >
        <BodyText size={size} weight="medium" color="hint" style={styles.text}>
          {hint}
        </BodyText>
      </ScrollView>
      {hasMoreBelow && <OverflowArrow />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingVertical: HINT_PADDING.vertical, borderRadius: PANEL_RADIUS },
  scrollView: { flexGrow: 0 },
  text: { paddingHorizontal: HINT_PADDING.horizontal },
});
