import { useState } from 'react';

import type { PlaySession } from '../../services/playSession/playSession';

/**
 * A flag that returns to false when `stepCount` changes, without a second render. The setter keeps
 * its identity.
 */
export function useStepFlag(
  session: PlaySession,
  stepCount: number,
): [boolean, (isSet: boolean) => void] {
  const [flaggedStepCount, setFlaggedStepCount] = useState<number | null>(null);
  const setFlag = (isSet: boolean): void =>
    setFlaggedStepCount(isSet ? session.getState().stepCount : null);
  return [flaggedStepCount === stepCount, setFlag];
}
