import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * Replaces the action of Android's back button while the screen has focus and `isEnabled` is true.
 * The handler that was enabled last takes precedence.
 */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  // Subscribing again for a new `onBack` would change the precedence.
  const handleBack = useLatestCallback(onBack);

  useFocusEffect(
    useCallback(() => {
      if (isEnabled && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          handleBack();
          return true;
        });
        return () => subscription.remove();
      }
    }, [isEnabled, handleBack]),
  );
}
