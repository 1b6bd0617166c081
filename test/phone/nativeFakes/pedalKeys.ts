// The native half of NativePedalKeys.ts: PedalKeysModule.kt and PedalKeysModule.mm.
import type { KeyPress } from '../../../src/services/pedals';
import { registerNativeModule } from './registerNativeModule';

const listeners = new Set<(press: KeyPress) => void>();

export const fakePedalKeys = {
  isCaptureEnabled: false,

  pressKey(key: string, timeMs = 0, isRepeat = false) {
    if (fakePedalKeys.isCaptureEnabled) {
      [...listeners].forEach(listener => listener({ key, isRepeat, timeMs }));
    }
  },
};

registerNativeModule('PedalKeys', {
  setCaptureEnabled(isEnabled: boolean) {
    fakePedalKeys.isCaptureEnabled = isEnabled;
  },
  onKeyPress(listener: (press: KeyPress) => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
});

beforeEach(() => {
  listeners.clear();
  fakePedalKeys.isCaptureEnabled = false;
});
