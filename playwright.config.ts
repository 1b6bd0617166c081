import { defineConfig, type Project } from '@playwright/test';

import { getLaunchOptions } from './dev/automation/launchOptions';

const PREVIEW_PORT = 5301;
/** A running server to test, instead of a new production build. */
const { PREVIEW_URL } = process.env;

export function createServer(script: string, port: number) {
  // --bypass-lock lets the tests run while `npm run dev` is open.
  const command = `npm run ${script} -- --port ${port} --strictPort --bypass-lock`;
  return { command, port, timeout: 300_000 };
}

export function createAuditProject(locale: string): Project {
  return {
    name: `audit-${locale}`,
    testMatch: 'audit/*.spec.ts',
    grepInvert: locale === 'de' ? undefined : /@variant/,
    use: { locale, colorScheme: 'dark' },
  };
}

export const PREVIEW_SERVERS = PREVIEW_URL ? [] : [createServer('preview', PREVIEW_PORT)];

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
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    ...['en', 'de'].map(createAuditProject),
    { name: 'features', testIgnore: ['audit/*', 'browserKills.spec.ts', 'firstUse.spec.ts'] },
  ],
  webServer: PREVIEW_SERVERS,
});
