export type PedalCommand = 'forward' | 'back' | 'toggleMetronome';

type PedalListener = (command: PedalCommand) => void;

/** Page-turner pedals, which connect as hardware keyboards. */
export interface Pedals {
  /**
   * Captures the pedal keys, including Space and Enter, until the returned function is called.
   * Unsubscribe while a dialog or a text field is open.
   */
  subscribe(listener: PedalListener): () => void;
}

export interface KeyPress {
  /** A W3C `KeyboardEvent.key` value. */
  key: string;
  /** True for the presses that the system generates while a key is held. */
  isRepeat: boolean;
  /** The event's own monotonic timestamp, which a busy JavaScript thread does not delay. */
  timeMs: number;
}

/** Consumes and reports the keys of COMMANDS_BY_KEY until the returned function is called. */
export type CaptureKeys = (onKeyPress: (press: KeyPress) => void) => () => void;

export const COMMANDS_BY_KEY: Record<string, PedalCommand> = {
  ArrowRight: 'forward',
  ArrowDown: 'forward',
  PageDown: 'forward',
  ArrowLeft: 'back',
  ArrowUp: 'back',
  PageUp: 'back',
  ' ': 'toggleMetronome',
  Enter: 'toggleMetronome',
};

/** A press counts only if its key has been idle for this long. */
export const PEDAL_DEBOUNCE_MS = 300;

export function createPedals(captureKeys: CaptureKeys): Pedals {
  const listeners = new Set<PedalListener>();
  // Outlives subscriptions, because a command can cause a screen to subscribe again mid-bounce.
  const lastPressTimesMs = new Map<string, number>();
  let releaseKeys: (() => void) | null = null;

  function handleKeyPress({ key, isRepeat, timeMs }: KeyPress): void {
    const command = COMMANDS_BY_KEY[key];
    const idleMs = timeMs - (lastPressTimesMs.get(key) ?? -Infinity);
    lastPressTimesMs.set(key, timeMs);
    if (command && !isRepeat && idleMs >= PEDAL_DEBOUNCE_MS) {
      // A copy, so that a listener added by this command does not receive it too.
      [...listeners].forEach(listener => listener(command));
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      releaseKeys ??= captureKeys(handleKeyPress);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          releaseKeys?.();
          releaseKeys = null;
        }
      };
    },
  };
}
