import { type ReactNode, useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Fill } from '../../../theme/layout';
import type { PageDirection } from '../song/notesPaging';

const ACTIVATION_DISTANCE = 24;
/** A touch that moves this far vertically before it activates is left to the notes' scrolling. */
const FAILURE_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 56;

interface SwipeAreaProps extends ViewProps {
  onSwipe(direction: PageDirection): void;
}

export function SwipeArea({ onSwipe, ...viewProps }: SwipeAreaProps): ReactNode {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('song-swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
        .runOnJS(true)
        .onEnd(({ translationX, translationY }, isCompleted) => {
          const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
          if (isCompleted && Math.abs(translationX) >= minDistance) {
            onSwipe(translationX < 0 ? 'forward' : 'back');
          }
        }),
    [onSwipe],
  );

  return (
    <GestureDetector gesture={gesture}>
      <Fill {...viewProps} collapsable={false} />
    </GestureDetector>
  );
}
