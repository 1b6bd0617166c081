import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { fitText } from '../../theme/fitText';
import { measureTextWidth } from '../../theme/measureText';
import { Caption, MAX_HEADING_FONT_SCALE, RowTitle, scaleFontSize } from '../../theme/typography';
import type { SetlistLabels } from './useSetlistLabels';

interface SetlistLinesProps {
  name: string;
  labels: SetlistLabels;
  width: number;
  isProminent: boolean;
}

const GAP = 8;
const CAPTION_SIZE = 17;
const REGULAR_FONT = { sizes: [22, 20, 18], weight: 'medium' } as const;
const PROMINENT_FONT = { sizes: [26, 22, 20, 18], weight: 'semiBold' } as const;

/** The text of a setlist's row: name over size on the left, and the average on the right. */
export function SetlistLines({ name, labels, width, isProminent }: SetlistLinesProps): ReactNode {
  const theme = useTheme();
  const { sizes, weight } = isProminent ? PROMINENT_FONT : REGULAR_FONT;
  const maxFontScale = MAX_HEADING_FONT_SCALE;
  const averageWidth = measureTextWidth(labels.average, {
    fontSize: scaleFontSize(theme, sizes[0], maxFontScale),
    weight: 'semiBold',
  });
  const maxWidth = width - GAP - averageWidth;
  const nameProps = fitText(theme, name, {
    maxWidth,
    sizes,
    weight,
    maxLineCount: 2,
    maxFontScale,
  });
  const captionsWidth = measureTextWidth(labels.size + labels.averageCaption, {
    fontSize: scaleFontSize(theme, CAPTION_SIZE, maxFontScale),
    weight: 'regular',
  });

  return (
    <View>
      <View style={styles.line}>
        <RowTitle {...nameProps} weight={weight} maxFontScale={maxFontScale}>
          {name}
        </RowTitle>
        <RowTitle
          size={sizes[0]}
          weight="semiBold"
          maxFontScale={maxFontScale}
          style={styles.average}
        >
          {labels.average}
        </RowTitle>
      </View>
      <View style={styles.line}>
        <Caption maxFontScale={maxFontScale}>{labels.size}</Caption>
        {captionsWidth + GAP <= width && (
          <Caption maxFontScale={maxFontScale}>{labels.averageCaption}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  average: { flexShrink: 0 },
});
