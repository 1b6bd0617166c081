import { type CaptureKeys, COMMANDS_BY_KEY } from '../../src/services/pedals';

/** The computer's keyboard is the pedal. */
export const captureBrowserKeys: CaptureKeys = onKeyPress => {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key in COMMANDS_BY_KEY) {
      // Keeps the key from scrolling the page or pressing the focused button.
      event.preventDefault();
      event.stopPropagation();
      onKeyPress({ key: event.key, isRepeat: event.repeat, timeMs: event.timeStamp });
    }
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
};
