import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { measureTextWidth } from '../../theme/measureText';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { Theme } from '../../theme/palettes';
import { Caption, scaleFontSize } from '../../theme/typography';
import { Touchable } from '../controls/Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

const PADDING = 11;
const BORDER_WIDTH = 2;
const FONT_SIZE = 17;
const MAX_FONT_SCALE = 1.3;

export function measureChipWidth(theme: Theme, label: string): number {
  const fontSize = scaleFontSize(theme, FONT_SIZE, MAX_FONT_SCALE);
  return measureTextWidth(label, { fontSize, weight: 'medium' }) + 2 * (PADDING + BORDER_WIDTH);
}

/** One option of a radio group. Its touch target is taller than the visible chip. */
export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactNode {
  const theme = useTheme();
  const colors = isSelected
    ? { backgroundColor: theme.accentTint, borderColor: theme.accent }
    : { backgroundColor: theme.raised, borderColor: theme.raised };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, colors]}>
        <Caption size={FONT_SIZE} weight="medium" color="ink" maxFontScale={MAX_FONT_SCALE}>
          {label}
        </Caption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: 4 },
  chip: {
    paddingVertical: 7,
    paddingHorizontal: PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: 25,
  },
});
