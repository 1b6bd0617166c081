import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

export function usePhoneLandscape(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
}
