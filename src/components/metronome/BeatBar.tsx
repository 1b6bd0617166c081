import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { useSettings } from '../../contexts/SettingsContext';
import { getBarAccents } from '../../model/meter';
import { type BeatClock, getBarPosition } from './beatClock';

/** The opacity that a beat loses over its duration, so that a bar of one beat still pulses. */
const PULSE_DECAY = 0.5;

interface BeatPulseProps {
  beatIndex: number;
  /** From `getBarPosition`. */
  barPosition: SharedValue<number>;
}

function BeatPulse({ beatIndex, barPosition }: BeatPulseProps): ReactNode {
  const theme = useTheme();
  const decay = useReducedMotion() ? 0 : PULSE_DECAY;
  const pulseStyle = useAnimatedStyle(() => {
    const phase = barPosition.get() - beatIndex;
    return { opacity: phase >= 0 && phase < 1 ? 1 - decay * phase * phase : 0 };
  });
  return (
    <Animated.View
      testID="beat-pulse"
      style={[styles.beat, { backgroundColor: theme.accent }, pulseStyle]}
    />
  );
}

interface BeatRowProps {
  meter: string;
  height: number;
  barPosition?: SharedValue<number>;
}

function BeatRow({ meter, height, barPosition }: BeatRowProps): ReactNode {
  const theme = useTheme();
  const { beatsPerBar } = useSettings().settings;
  return (
    <View testID="beat-bar" style={[styles.row, { height }]}>
      {getBarAccents(meter, beatsPerBar, true).map((accent, beatIndex) => (
        <View
          key={beatIndex}
          style={[
            styles.beat,
            accent === 'lightAccent' && styles.groupStart,
            { backgroundColor: theme.raised },
          ]}
        >
          {barPosition && <BeatPulse beatIndex={beatIndex} barPosition={barPosition} />}
        </View>
      ))}
    </View>
  );
}

type BeatClockValue = SharedValue<BeatClock | null>;

function AnimatedBeatRow({
  beatClock,
  ...props
}: BeatRowProps & { beatClock: BeatClockValue }): ReactNode {
  const barPosition = useSharedValue(-1);
  useFrameCallback(() => {
    barPosition.set(getBarPosition(beatClock.get(), Date.now()));
  });
  return <BeatRow {...props} barPosition={barPosition} />;
}

export interface BeatBarProps extends Omit<BeatRowProps, 'barPosition'> {
  /** Null while the metronome is stopped. No frame callback runs then. */
  beatClock: BeatClockValue | null;
}

/** One segment for each click of the bar. Animates on the UI thread, without React renders. */
export function BeatBar({ meter, height, beatClock }: BeatBarProps): ReactNode {
  return beatClock ? (
    <AnimatedBeatRow meter={meter} height={height} beatClock={beatClock} />
  ) : (
    <BeatRow meter={meter} height={height} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  beat: { flex: 1, borderRadius: 6 },
  groupStart: { marginLeft: 8 },
});
