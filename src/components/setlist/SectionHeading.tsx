import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SetlistColor } from '../../model/setlist';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../theme/metrics';
import { getSetlistTint } from '../../theme/palettes';
import { Caption, Heading } from '../../theme/typography';

interface SectionHeadingProps {
  name: string;
  /** Such as "12 songs · 43 min". */
  details?: string;
  color: SetlistColor;
}

const MAX_DETAILS_FONT_SCALE = 1.2;

/** The text of a heading, for a parent that is a row. The details wrap below a long name. */
export function SectionLabels({ name, details }: Omit<SectionHeadingProps, 'color'>): ReactNode {
  return (
    <View style={styles.labels}>
      <Heading size={20} numberOfLines={1}>
        {name}
      </Heading>
      {details !== undefined && (
        <Caption maxFontScale={MAX_DETAILS_FONT_SCALE} numberOfLines={1}>
          {details}
        </Caption>
      )}
    </View>
  );
}

export function SectionHeading({ name, details, color }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, { backgroundColor: getSetlistTint(color) }]}>
      <SectionLabels name={name} details={details} />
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
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
