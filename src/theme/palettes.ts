import type { Score } from '../model/score';
import type { SetlistColor } from '../model/setlist';

const COMMON_PALETTE = {
  score1: '#F08580',
  score2: '#F0A060',
  score3: '#E9C646',
  score4: '#A5D16F',
  score5: '#46BF8C',
  /** Text and icons on a score colour or a setlist colour. */
  onSwatch: '#000000',
};

const DARK_PALETTE = {
  ...COMMON_PALETTE,
  page: '#000000',
  surface: '#1B1F20',
  raised: '#2C3335',
  line: '#262C2D',
  outline: '#7C8889',
  ink: '#FFFFFF',
  muted: '#A9B3B4',
  accent: '#6FB7B9',
  accentTint: '#16302F',
  onAccent: '#000000',
  hint: '#E3B23C',
  hintTint: '#2E2409',
  danger: '#F08580',
  warning: '#E3B23C',
  success: '#46BF8C',
  scrim: '#000000B8',
};

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;

const LIGHT_PALETTE: Palette = {
  ...COMMON_PALETTE,
  page: '#FFFFFF',
  surface: '#EEF3F3',
  raised: '#DAE3E3',
  line: '#E1E8E8',
  outline: '#6E7A7B',
  ink: '#000000',
  muted: '#4F5A5B',
  accent: '#25696B',
  accentTint: '#D3E9E8',
  onAccent: '#FFFFFF',
  hint: '#5E4300',
  hintTint: '#FFF1C9',
  danger: '#A32622',
  warning: '#7A5800',
  success: '#146B41',
  scrim: '#00000080',
};

export interface Theme extends Palette {
  colorScheme: 'light' | 'dark';
  /** Text is never smaller than this. Play raises it for everything that it shows. */
  minFontSize: number;
  /** The factor of the system's font size setting, limited to what the screen supports. */
  fontScale: number;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

export const MAX_FONT_SCALE = 2;

const FONT_DEFAULTS = { minFontSize: 14, fontScale: 1 };

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: { ...DARK_PALETTE, ...FONT_DEFAULTS, colorScheme: 'dark' },
  light: { ...LIGHT_PALETTE, ...FONT_DEFAULTS, colorScheme: 'light' },
};

/** A fill, for `onSwatch` text. Too light for text on the light page. */
export function getScoreColor(score: Score): ColorToken {
  return `score${score}`;
}

/** Returns `color` at 20% opacity, as a background on the page. */
export function getSetlistTint(color: SetlistColor): string {
  return `${color}33`;
}
