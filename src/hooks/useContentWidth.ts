import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme/metrics';

/** Returns the content width of a Screen that has no footer, without waiting for a layout event. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useSafeAreaFrame().width - left - right, MAX_CONTENT_WIDTH);
}
