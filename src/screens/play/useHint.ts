import { AccessibilityInfo } from 'react-native';

import { useAction } from '../../hooks/useAction';
import type { PlaySession } from '../../services/playSession/playSession';
import { useStepFlag } from './useStepFlag';

/** The hint appears before its write, so that a failed write does not withhold it. */
export function useHint(
  session: PlaySession,
  stepCount: number,
): { isHintVisible: boolean; toggleHint(): void } {
  const runAction = useAction();
  const [isHintVisible, setIsHintVisible] = useStepFlag(session, stepCount);

  function toggleHint(): void {
    setIsHintVisible(!isHintVisible);
    if (!isHintVisible) {
      AccessibilityInfo.announceForAccessibility(session.getState().song.hint);
      runAction(session.recordHintShown);
    }
  }

  return { isHintVisible, toggleHint };
}
