import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Returns the factor by which the system's font size setting scales text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useTheme().maxFontScale);
}
