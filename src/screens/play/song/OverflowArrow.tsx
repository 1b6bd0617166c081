import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/controls/Icon';
import { PAGE_PADDING } from '../../../theme/metrics';

/** Marks more text below. It lies in the page's margin, where it covers no word. */
export function OverflowArrow(): ReactNode {
  return (
    <View testID="overflow-arrow" style={styles.arrow}>
      <Icon name="arrow-down-bold" size={PAGE_PADDING} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', right: -PAGE_PADDING, bottom: 4, pointerEvents: 'none' },
});
