// Plain components instead of styled ones, which would parse their CSS on every render.
import type { ReactNode, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { FONT_FAMILIES, type FontWeight, getLineHeight } from './metrics';
import type { ColorToken, Theme } from './palettes';

interface TextVariant {
  size: number;
  weight: FontWeight;
  color: ColorToken;
  /** Lowers the theme's limit on the font scale. 1 suits text inside a shape of fixed size. */
  maxFontScale?: number;
}

export interface ThemedTextProps extends TextProps, Partial<TextVariant> {
  ref?: Ref<Text>;
  align?: 'left' | 'center' | 'right';
}

/** Beyond this, one long word of a heading is wider than a phone. */
export const MAX_HEADING_FONT_SCALE = 1.5;

const HEADING: TextVariant = {
  size: 30,
  weight: 'semiBold',
  color: 'ink',
  maxFontScale: MAX_HEADING_FONT_SCALE,
};
const ROW_TITLE: TextVariant = { size: 22, weight: 'medium', color: 'ink' };
const BODY: TextVariant = { size: 20, weight: 'regular', color: 'ink' };
const CAPTION: TextVariant = { size: 17, weight: 'regular', color: 'muted' };
const LABEL: TextVariant = { size: 14, weight: 'semiBold', color: 'muted' };
const LABEL_STYLE: TextStyle = { letterSpacing: 1, textTransform: 'uppercase' };

/** Returns the font size at which text of the nominal `size` is drawn. */
export function scaleFontSize(theme: Theme, size: number, maxFontScale = Infinity): number {
  const { minFontSize, fontScale } = theme;
  return Math.max(Math.max(size, minFontSize) * Math.min(fontScale, maxFontScale), minFontSize);
}

function renderText(theme: Theme, variant: TextVariant, props: ThemedTextProps): ReactNode {
  const { size, weight, color, align, maxFontScale, style, ...textProps } = props;
  const fontSize = scaleFontSize(theme, size ?? variant.size, maxFontScale ?? variant.maxFontScale);
  const themedStyle: TextStyle = {
    fontFamily: FONT_FAMILIES[weight ?? variant.weight],
    fontSize,
    lineHeight: getLineHeight(fontSize),
    color: theme[color ?? variant.color],
    textAlign: align ?? 'left',
    flexShrink: 1,
  };
  // The theme applies the font scale, because Android does not limit it for lineHeight.
  return <Text allowFontScaling={false} {...textProps} style={[themedStyle, style]} />;
}

export function Heading(props: ThemedTextProps): ReactNode {
  return renderText(useTheme(), HEADING, { role: 'heading', ...props });
}

export function RowTitle(props: ThemedTextProps): ReactNode {
  return renderText(useTheme(), ROW_TITLE, props);
}

export function BodyText(props: ThemedTextProps): ReactNode {
  return renderText(useTheme(), BODY, props);
}

export function Caption(props: ThemedTextProps): ReactNode {
  return renderText(useTheme(), CAPTION, props);
}

export function FieldLabel(props: ThemedTextProps): ReactNode {
  return renderText(useTheme(), LABEL, { ...props, style: [LABEL_STYLE, props.style] });
}
