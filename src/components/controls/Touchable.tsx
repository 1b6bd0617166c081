import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useListRowStyle } from '../layout/useListRowStyle';

export interface TouchableProps extends PressableProps {
  /** Disables the control without dimming it. */
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable that draws its pressed and disabled states. */
export function Touchable({ isLocked, disabled, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      // Never undefined: Android re-enables a view only for an explicit false.
      disabled={Boolean(disabled || isLocked)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

export function TouchableRow({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable {...props} style={[useListRowStyle(), style]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
