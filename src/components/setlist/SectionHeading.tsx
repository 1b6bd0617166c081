import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SetlistColor } from '../../model/setlist';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../theme/metrics';
import { getSetlistTint } from '../../theme/palettes';
import { BodyText, Caption } from '../../theme/typography';

interface SectionHeadingProps {
  name: string;
  /** Such as "12 songs · 43 min". */
  details?: string;
  color: SetlistColor;
}

export function SectionHeading({ name, details, color }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, { backgroundColor: getSetlistTint(color) }]}>
      <BodyText role="heading" weight="semiBold" numberOfLines={1} style={styles.name}>
        {name}
      </BodyText>
      {details !== undefined && <Caption numberOfLines={1}>{details}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: PAGE_PADDING,
  },
  name: { flex: 1, minWidth: '30%' },
});
