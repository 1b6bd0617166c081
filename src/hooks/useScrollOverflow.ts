import { useState } from 'react';

import { getHeightBelow, type ScrollProps, useScrollPosition } from './useScrollPosition';

/** Less than this is the content's padding. */
const OVERFLOW_TOLERANCE = 8;

export function useScrollOverflow(): { hasMoreBelow: boolean; scrollProps: ScrollProps } {
  const [hasMoreBelow, setHasMoreBelow] = useState(false);
  const { scrollProps } = useScrollPosition(position =>
    setHasMoreBelow(getHeightBelow(position) > OVERFLOW_TOLERANCE),
  );
  return { hasMoreBelow, scrollProps };
}
