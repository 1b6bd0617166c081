import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { useContentWidth } from '../../hooks/useContentWidth';
import { fitText } from '../../theme/fitText';
import { type FontWeight, PAGE_PADDING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';

interface CardTextProps {
  text: string;
  weight?: FontWeight;
  color?: ColorToken;
}

/** A title across the width of a card. It wraps between words, or else ends in an ellipsis. */
export function CardText({ text, weight = 'regular', color }: CardTextProps): ReactNode {
  const fittedProps = fitText(useTheme(), text, {
    maxWidth: useContentWidth() - 4 * PAGE_PADDING,
    sizes: [19],
    weight,
    maxLineCount: 3,
  });
  return (
    <BodyText {...fittedProps} weight={weight} color={color}>
      {text}
    </BodyText>
  );
}
