import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTING_READERS = {
  // Reanimated's useReducedMotion would evaluate that library before the first screen.
  reduceMotion: () => AccessibilityInfo.isReduceMotionEnabled(),
  screenReader: () => AccessibilityInfo.isScreenReaderEnabled(),
};

/** False on the first render, because the system answers asynchronously. */
export function useAccessibilitySetting(name: keyof typeof SETTING_READERS): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    SETTING_READERS[name]().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(`${name}Changed`, setIsEnabled);
    return () => subscription.remove();
  }, [name]);

  return isEnabled;
}
