import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import type { PlaySession } from '../../../services/playSession/playSession';

const DURATION_MS = 180;
const INITIAL_OPACITY = 0.7;

/**
 * Fades its parent's content in on each song change, by fading out a layer of the page's colour.
 * It subscribes to the session itself, so the transition costs no render.
 */
export function SongTransition({ session }: { session: PlaySession }): ReactNode {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    let previousStepCount = session.getState().stepCount;
    return session.subscribe(() => {
      const { stepCount } = session.getState();
      if (stepCount !== previousStepCount && !isMotionReduced) {
        opacity.set(INITIAL_OPACITY);
        opacity.set(withTiming(0, { duration: DURATION_MS }));
      }
      previousStepCount = stepCount;
    });
  }, [session, opacity, isMotionReduced]);

  return <Animated.View style={[styles.layer, { backgroundColor: theme.page }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
