import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { PAGE_PADDING } from '../../theme/metrics';

/** Returns a plain style, because a styled component costs too much per row. */
export function useListRowStyle(): StyleProp<ViewStyle> {
  return [styles.row, { borderBottomColor: useTheme().line }];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 8,
    paddingHorizontal: PAGE_PADDING,
    borderBottomWidth: 1,
  },
});
