/** Limits the rate of ticks while the clock is stopped just before the end of a period. */
const MIN_DELAY_MS = 50;

/**
 * Calls `onTick` whenever `getTimeMs()` should reach a multiple of `periodMs`. Returns a function
 * that unsubscribes.
 */
export function subscribeToTicks(
  getTimeMs: () => number,
  periodMs: number,
  onTick: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = Math.max(Math.ceil(periodMs - (getTimeMs() % periodMs)), MIN_DELAY_MS);
    timer = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  return () => clearTimeout(timer);
}
