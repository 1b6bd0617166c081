import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Caption } from '../../theme/typography';

/** A decorative checkbox that shows the order of checking. `checkedIndex` is -1 when unchecked. */
export function OrderCheckbox({ checkedIndex }: { checkedIndex: number }): ReactNode {
  const theme = useTheme();

  if (checkedIndex < 0) {
    return <View style={[styles.box, { borderColor: theme.outline }]} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.box, { borderColor: theme.accent, backgroundColor: theme.accent }]}
    >
      <Caption size={16} maxFontScale={1} weight="semiBold" color="onAccent">
        {checkedIndex + 1}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
});
