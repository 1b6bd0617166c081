import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, or where large system fonts leave as little room. */
export function useNarrowLayout(): boolean {
  return useSafeAreaFrame().width / useFontScale() < MIN_REGULAR_WIDTH;
}
