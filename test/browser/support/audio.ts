import type { Page } from '@playwright/test';

/** Finds the clicks in each buffer that the page starts to play. Call before the page loads. */
export async function recordAudio(page: Page) {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function recordAndStart() {
      const minClickGapMs = 150;
      const clickTimesMs: number[] = [];
      const { sampleRate } = this.buffer!;
      this.buffer!.getChannelData(0).forEach((sample, index) => {
        const timeMs = (index / sampleRate) * 1000;
        if (sample !== 0 && timeMs > (clickTimesMs.at(-1) ?? -Infinity) + minClickGapMs) {
          clickTimesMs.push(Math.round(timeMs));
        }
      });
      Object.assign(window, { clickTimesMs });
      start.call(this);
    };
  });
}

export async function readClickTimesMs(page: Page) {
  return (await page.waitForFunction('window.clickTimesMs')).jsonValue();
}
