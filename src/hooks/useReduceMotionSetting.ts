import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * False on the first render. Reanimated's `useReducedMotion` is synchronous, but calling it at launch
 * would evaluate that library before the first screen.
 */
export function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
