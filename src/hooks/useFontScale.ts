import { useTheme } from 'styled-components/native';

/** Returns the factor by which the system's font size setting scales text. */
export function useFontScale(): number {
  return useTheme().fontScale;
}
