import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';

import type { PlaySession } from '../../../services/playSession/playSession';
import { useStepListener } from '../usePlayState';

const DURATION_MS = 180;
const INITIAL_OPACITY = 0.7;

/** An animation that is created on the JavaScript thread would be serialized on each song change. */
function startFade(opacity: SharedValue<number>): void {
  'worklet';
  opacity.set(INITIAL_OPACITY);
  opacity.set(withTiming(0, { duration: DURATION_MS }));
}

/** Fades its parent's content in on each song change, by fading out a layer of the page's colour. */
export function SongTransition({ session }: { session: PlaySession }): ReactNode {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useStepListener(session, () => {
    if (!isMotionReduced) {
      scheduleOnUI(startFade, opacity);
    }
  });

  return <Animated.View style={[styles.layer, { backgroundColor: theme.page }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
