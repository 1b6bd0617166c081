// The browser tests that are too slow for `npm test`.
import { defineConfig } from '@playwright/test';

import baseConfig, { createAuditProject, createServer, PREVIEW_SERVERS } from './playwright.config';

const DEV_SERVER_PORT = 5302;

export default defineConfig({
  ...baseConfig,
  projects: [
    { name: 'kills', testMatch: 'browserKills.spec.ts' },
    ...['es', 'fr', 'pt'].map(createAuditProject),
    {
      // React logs its warnings only in development.
      name: 'development',
      testMatch: 'firstUse.spec.ts',
      use: { baseURL: `http://localhost:${DEV_SERVER_PORT}` },
    },
  ],
  webServer: [...PREVIEW_SERVERS, createServer('dev', DEV_SERVER_PORT)],
});
