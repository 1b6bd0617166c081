import styled from 'styled-components/native';

import { FONT_FAMILIES, type FontWeight, getLineHeight } from './metrics';
import type { ColorToken, Theme } from './palettes';

export interface TextStyleProps {
  $size?: number;
  $weight?: FontWeight;
  $color?: ColorToken;
  $align?: 'center' | 'right';
}

function createTextStyle(
  defaultSize: number,
  defaultWeight: FontWeight,
  defaultColor: ColorToken,
): (props: TextStyleProps & { theme: Theme }) => string {
  return ({ theme, $size, $weight, $color, $align }) => {
    const fontSize = Math.max($size ?? defaultSize, theme.minFontSize);
    return `
      font-family: ${FONT_FAMILIES[$weight ?? defaultWeight]};
      font-size: ${fontSize}px;
      line-height: ${getLineHeight(fontSize)}px;
      color: ${theme[$color ?? defaultColor]};
      text-align: ${$align ?? 'left'};
      flex-shrink: 1;
    `;
  };
}

const ScalableText = styled.Text.attrs(({ theme }) => ({
  maxFontSizeMultiplier: theme.maxFontScale,
}))<TextStyleProps>``;

// Beyond this, one long word of a heading is wider than a phone.
const MAX_HEADING_FONT_SCALE = 1.5;

export const Heading = styled(ScalableText).attrs(({ theme }) => ({
  role: 'heading',
  maxFontSizeMultiplier: Math.min(theme.maxFontScale, MAX_HEADING_FONT_SCALE),
}))`
  ${createTextStyle(30, 'semiBold', 'ink')}
`;

export const RowTitle = styled(ScalableText)`
  ${createTextStyle(22, 'medium', 'ink')}
`;

export const BodyText = styled(ScalableText)`
  ${createTextStyle(20, 'regular', 'ink')}
`;

export const Caption = styled(ScalableText)`
  ${createTextStyle(17, 'regular', 'muted')}
`;

export const FieldLabel = styled(ScalableText)`
  ${createTextStyle(14, 'semiBold', 'muted')}
  letter-spacing: 1px;
  text-transform: uppercase;
`;
