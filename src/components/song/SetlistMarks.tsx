import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';
import type { SetlistColor } from '../../model/setlist';
import { getLineHeight } from '../../theme/metrics';
import { Caption } from '../../theme/typography';

interface SetlistMarksProps {
  colors: readonly SetlistColor[];
  setlistCount: number;
}

const ARTIST_FONT_SIZE = 17;

/** Decorative: the enclosing row's accessible name includes the number of setlists. */
export function SetlistMarks({ colors, setlistCount }: SetlistMarksProps): ReactNode {
  const visibleColors = setlistCount > colors.length ? colors.slice(0, -1) : colors;
  const hiddenCount = setlistCount - visibleColors.length;
  // As tall as the artist's line, which a song can lack.
  const minHeight = getLineHeight(ARTIST_FONT_SIZE * useFontScale());

  return (
    <View aria-hidden style={[styles.marks, { minHeight }]}>
      {visibleColors.map((color, index) => (
        <View key={index} style={[styles.mark, { backgroundColor: color }]} />
      ))}
      {hiddenCount > 0 && (
        <Caption size={14} weight="medium" maxFontScale={1.3}>{`+${hiddenCount}`}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  mark: { width: 11, height: 11, borderRadius: 3 },
});
