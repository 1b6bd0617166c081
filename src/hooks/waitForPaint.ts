/** Resolves after the next frame, so that blocking work does not delay what is already rendered. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
