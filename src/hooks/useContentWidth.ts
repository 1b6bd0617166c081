import { createContext, useContext } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme/metrics';

/** The width of the side panels around a component: the tab rail and the landscape footer. */
export const ReservedWidthContext = createContext(0);

/** Returns the width of a Screen's header and content, without waiting for a layout event. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - left - right - useContext(ReservedWidthContext);
  return Math.min(width, MAX_CONTENT_WIDTH);
}
