import type { CaptureKeys } from '../pedals';
import NativePedalKeys from './specs/NativePedalKeys';

/** Does nothing in a build without the native module. */
export const capturePhoneKeys: CaptureKeys = onKeyPress => {
  const subscription = NativePedalKeys?.onKeyPress(onKeyPress);
  NativePedalKeys?.setCaptureEnabled(true);
  return () => {
    NativePedalKeys?.setCaptureEnabled(false);
    subscription?.remove();
  };
};
