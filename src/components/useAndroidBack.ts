import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Replaces the action of Android's back button while the screen has focus and `isEnabled` is true.
 * The handler that was enabled last takes precedence.
 */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  // A ref, because subscribing again for a new `onBack` would change the precedence.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (isEnabled && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          onBackRef.current();
          return true;
        });
        return () => subscription.remove();
      }
    }, [isEnabled]),
  );
}
