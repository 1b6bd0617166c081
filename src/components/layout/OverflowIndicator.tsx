import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../controls/Icon';

/** Marks the bottom edge of its parent while more content can be scrolled into view. */
export function OverflowIndicator(): ReactNode {
  const theme = useTheme();

  return (
    <View testID="overlay" style={[styles.indicator, { backgroundColor: theme.accent }]}>
      <Icon name="chevron-down" size={20} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: 4,
    alignSelf: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    pointerEvents: 'none',
  },
});
