import { type BrowserContextOptions, chromium } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { getLaunchOptions } from './launchOptions';

export interface Preview {
  /** Returns a driver for a new browser profile with a phone's viewport. */
  createApp(options?: BrowserContextOptions): Promise<AppDriver>;
  stopPreview(): Promise<void>;
}

/** Builds the preview for production, serves it, and launches Chromium. */
export async function startPreview(): Promise<Preview> {
  const { build, preview } = await import('vite');
  const config = { configFile: 'dev/vite.config.mts', logLevel: 'error' } as const;
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch(getLaunchOptions());

  return {
    async createApp(options) {
      const baseURL = server.resolvedUrls?.local[0];
      const viewport = { width: 390, height: 844 };
      const context = await browser.newContext({ baseURL, viewport, ...options });
      return new AppDriver(await context.newPage());
    },
    async stopPreview() {
      await browser.close();
      await server.close();
    },
  };
}
