import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { GroupedListButton, type ItemLabelProps } from '../../components/layout/GroupedList';

const THUMB_OFFSET = 20;
const TRANSITION_DURATION_MS = 120;

interface SwitchSettingProps extends ItemLabelProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, so the switch is only drawn. */
export function SwitchSetting({ isChecked, onChange, ...labels }: SwitchSettingProps): ReactNode {
  const theme = useTheme();
  const thumbPosition = useAnimatedStyle(() => {
    const offset = isChecked ? THUMB_OFFSET : 0;
    return {
      transform: [{ translateX: withTiming(offset, { duration: TRANSITION_DURATION_MS }) }],
    };
  });
  const trackColors = isChecked
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { backgroundColor: theme.page, borderColor: theme.outline };
  const thumbColors = { backgroundColor: isChecked ? theme.onAccent : theme.outline };

  return (
    <GroupedListButton
      {...labels}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.track, trackColors]}>
          <Animated.View style={[styles.thumb, thumbColors, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3, borderWidth: 2, borderRadius: 16 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
