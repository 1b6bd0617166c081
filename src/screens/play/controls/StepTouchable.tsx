import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { LockablePressable } from './TapLock';

const PRESSED_OPACITY = 0.6;

interface StepTouchableProps {
  label: string;
  disabled?: boolean;
  /** Sizes the control. */
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/**
 * The base of the controls that change the song. It draws the pressed state on the UI thread,
 * where Touchable would add two React commits to every song change.
 */
export function StepTouchable({
  label,
  disabled = false,
  style,
  contentStyle,
  onPress,
  children,
}: StepTouchableProps): ReactNode {
  const opacity = useSharedValue(1);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <LockablePressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onPressIn={() => opacity.set(PRESSED_OPACITY)}
      onPressOut={() => opacity.set(1)}
      style={[styles.target, style, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.content, contentStyle, pressedStyle]}>{children}</Animated.View>
    </LockablePressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  disabled: { opacity: 0.4 },
});
