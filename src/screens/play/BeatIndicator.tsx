import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import { type BeatClock, getBarPosition } from '../../components/metronome/beatClock';

const MAX_LARGE_DOT_COUNT = 4;
const PULSE_GROWTH = 0.6;

interface BeatDotProps {
  beatIndex: number;
  size: number;
  /** The fractional number of beats since the start of the bar. Negative before playback. */
  barPosition: SharedValue<number>;
}

function BeatDot({ beatIndex, size, barPosition }: BeatDotProps): ReactNode {
  const theme = useTheme();
  const growth = useReducedMotion() ? 0 : PULSE_GROWTH;

  const pulseStyle = useAnimatedStyle(() => {
    const phase = barPosition.get() - beatIndex;
    const isCurrent = phase >= 0 && phase < 1;
    return {
      opacity: isCurrent ? 1 : 0,
      transform: [{ scale: isCurrent ? 1.4 + growth * (1 - phase) : 1 }],
    };
  });

  return (
    <DotOutline $size={size}>
      <Animated.View
        testID="beat-dot"
        style={[styles.dotFill, { backgroundColor: theme.onAccent }, pulseStyle]}
      />
    </DotOutline>
  );
}

interface BeatIndicatorProps {
  beatsPerBar: number;
  beatClock: SharedValue<BeatClock | null>;
}

/** One dot per beat of the bar. Animates on the UI thread, independently of React renders. */
export function BeatIndicator({ beatsPerBar, beatClock }: BeatIndicatorProps): ReactNode {
  const barPosition = useSharedValue(-1);
  const dotSize = beatsPerBar > MAX_LARGE_DOT_COUNT ? 9 : 14;

  useFrameCallback(() => {
    barPosition.set(getBarPosition(beatClock.get(), Date.now()));
  });

  return (
    <DotGrid $gap={Math.floor(dotSize / 2)}>
      {Array.from({ length: beatsPerBar }, (_value, beatIndex) => (
        <BeatDot key={beatIndex} beatIndex={beatIndex} size={dotSize} barPosition={barPosition} />
      ))}
    </DotGrid>
  );
}

// The width fits four large or six small dots.
const DotGrid = styled.View<{ $gap: number }>`
  width: 78px;
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  gap: ${({ $gap }) => $gap}px;
`;

const DotOutline = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border: 2px solid ${({ theme }) => theme.onAccent};
  border-radius: 999px;
`;

const styles = StyleSheet.create({ dotFill: { flex: 1, borderRadius: 999 } });
