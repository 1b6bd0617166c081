import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { measureTextWidth } from '../../theme/measureText';
import { PANEL_RADIUS } from '../../theme/metrics';
import { BodyText, scaleFontSize } from '../../theme/typography';
import { ButtonFrame, MAX_BUTTON_FONT_SCALE } from '../controls/Button';
import { Icon, type IconName } from '../controls/Icon';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** 'page' for a control in a header, a footer or a dialog. */
  trackColor?: 'page' | 'surface';
}

const FONT_SIZE = 18;
const ICON_SIZE = 20;
const ICON_GAP = 4;
const TRACK_PADDING = 2;
/** A segment's horizontal padding and borders. */
const SEGMENT_INSET = 12;

/** When the options do not fit in one row, they lose their icons, and then stack. */
export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  trackColor = 'surface',
}: SegmentedControlProps<Value>): ReactNode {
  const theme = useTheme();
  const [trackWidth, setTrackWidth] = useState(Infinity);
  const fontSize = scaleFontSize(theme, FONT_SIZE, MAX_BUTTON_FONT_SCALE);
  const labels = options.map(option => option.label).join('');
  const spareWidth =
    trackWidth -
    2 * TRACK_PADDING -
    options.length * SEGMENT_INSET -
    measureTextWidth(labels, { fontSize, weight: 'medium' });
  const isStacked = spareWidth < 0;
  const hasIcons = isStacked || spareWidth >= options.length * (ICON_SIZE + ICON_GAP);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width || Infinity)}
      style={[styles.track, !isStacked && styles.row, { backgroundColor: theme[trackColor] }]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'ink' : 'muted';
        return (
          <ButtonFrame
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            variant={isSelected ? 'selected' : 'plain'}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            {option.icon && hasIcons && <Icon name={option.icon} size={ICON_SIZE} color={color} />}
            <BodyText
              size={FONT_SIZE}
              maxFontScale={MAX_BUTTON_FONT_SCALE}
              weight="medium"
              color={color}
              align="center"
            >
              {option.label}
            </BodyText>
          </ButtonFrame>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: PANEL_RADIUS },
  row: { flexDirection: 'row' },
  segment: { flexGrow: 1, gap: ICON_GAP, paddingHorizontal: 4 },
});
