import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/automation/findChromium';
import { LANGUAGES } from './src/model/settings';

const PREVIEW_PORT = 5301;
const DEV_SERVER_PORT = 5302;
// --bypass-lock lets the tests run while `npm run dev` is open.
const SERVER_FLAGS = '--strictPort --bypass-lock';
const SERVERS = [
  { command: `npm run dev -- --port ${DEV_SERVER_PORT} ${SERVER_FLAGS}`, port: DEV_SERVER_PORT },
  {
    command: `npm run preview -- --port ${PREVIEW_PORT} ${SERVER_FLAGS}`,
    port: PREVIEW_PORT,
    timeout: 300_000,
  },
];
/** A running server to test instead of SERVERS. */
const { PREVIEW_URL } = process.env;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'kills', testMatch: 'browserKills.spec.ts' },
    ...LANGUAGES.map(locale => ({
      name: `audit-${locale}`,
      testMatch: 'audit/*.spec.ts',
      grepInvert: locale === 'de' ? undefined : /@variant/,
      use: { locale, colorScheme: 'dark' as const },
    })),
    {
      // React logs its warnings only in development.
      name: 'development',
      testMatch: 'firstUse.spec.ts',
      use: { baseURL: PREVIEW_URL ?? `http://localhost:${DEV_SERVER_PORT}` },
    },
    { name: 'production', testIgnore: ['audit/*', 'browserKills.spec.ts', 'firstUse.spec.ts'] },
  ],
  webServer: PREVIEW_URL ? [] : SERVERS,
});
