import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Caption } from '../../theme/typography';
import { MAX_BUTTON_FONT_SCALE } from '../controls/Button';
import { Touchable } from '../controls/Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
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
        <Caption weight="medium" color="ink" maxFontScale={MAX_BUTTON_FONT_SCALE}>
          {label}
        </Caption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: 4 },
  chip: { paddingVertical: 7, paddingHorizontal: 11, borderWidth: 2, borderRadius: 25 },
});
