import type { Score } from '../model/score';

const DARK_PALETTE = {
  page: '#000000',
  surface: '#1B1F20',
  line: '#343B3C',
  outline: '#7C8889',
  ink: '#FFFFFF',
  muted: '#A9B3B4',
  accent: '#6FB7B9',
  onAccent: '#000000',
  onSwatch: '#000000',
  danger: '#F08580',
  warning: '#E3B23C',
  score1: '#F08580',
  score2: '#F0A060',
  score3: '#E3B23C',
  score4: '#9CCB6B',
  score5: '#55C48A',
  scrim: '#000000B8',
};

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;

const LIGHT_PALETTE: Palette = {
  page: '#FFFFFF',
  surface: '#EBF0F0',
  line: '#D3DBDB',
  outline: '#6E7A7B',
  ink: '#000000',
  muted: '#4F5A5B',
  accent: '#25696B',
  onAccent: '#FFFFFF',
  onSwatch: '#000000',
  danger: '#A32622',
  warning: '#7A5800',
  score1: '#A32622',
  score2: '#9A4A00',
  score3: '#7A5800',
  score4: '#456F14',
  score5: '#146B41',
  scrim: '#00000080',
};

export interface Theme extends Palette {
  colorScheme: 'light' | 'dark';
  /** Text is never smaller than this. Play raises it for everything that it shows. */
  minFontSize: number;
  /** The upper limit on the system's font scale. */
  maxFontScale: number;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

const FONT_LIMITS = { minFontSize: 14, maxFontScale: 2 };

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: { ...DARK_PALETTE, ...FONT_LIMITS, colorScheme: 'dark' },
  light: { ...LIGHT_PALETTE, ...FONT_LIMITS, colorScheme: 'light' },
};

export function getScoreColor(score: Score): ColorToken {
  return `score${score}`;
}
