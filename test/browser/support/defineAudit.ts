import axe from 'axe-core';

import type { AppDriver } from '../../../dev/automation/AppDriver';
import { buildLibrary, type SetlistSpec } from '../../../dev/library/buildLibrary';
import { createI18n } from '../../../src/locales/createI18n';
import { SCORED_GIG } from '../../support/sampleSetlists';
import { auditAccessibility, auditGeometry } from './auditScreen';
import { test } from './fixtures';
import { LAYOUT_SETLISTS } from './layoutContent';

interface FlowContext {
  app: AppDriver;
  /** The library's first setlist. */
  spec: SetlistSpec;
  t(key: string, values?: object): string;
  /** In a state whose name starts with "play", text must be at least 28. */
  auditState(stateName: string): Promise<void>;
}

interface AuditOptions {
  /** Replaces the default for every language: 'wide' in English and 'longest' in the others. */
  content?: keyof typeof LAYOUT_SETLISTS;
  settings?: object;
  /** For a flow that repeats another's screens. Skips axe, and runs only in German. */
  isVariant?: boolean;
}

/** Defines a test that starts on the home screen, in the language of each audit project. */
export function defineAudit(
  flowName: string,
  runFlow: (context: FlowContext) => Promise<void>,
  { content, settings = {}, isVariant }: AuditOptions = {},
) {
  test(
    `${flowName} fits every device`,
    { tag: isVariant ? '@variant' : [] },
    async ({ app, page, locale }) => {
      test.slow();
      const isEnglish = locale === 'en';
      const spec = LAYOUT_SETLISTS[content ?? (isEnglish ? 'wide' : 'longest')];
      if (isEnglish) {
        await page.addInitScript(axe.source);
      }
      await page.addInitScript(json => (localStorage.settings ??= json), JSON.stringify(settings));
      await app.openApp(buildLibrary([spec, SCORED_GIG, SCORED_GIG, { name: 'Ideas', songs: [] }]));

      async function auditState(stateName: string) {
        const name = `${locale}-${flowName}-${stateName}`;
        await app.waitForTapUnlock();
        await auditGeometry(page, name, stateName.startsWith('play') ? 28 : 14);
        if (isEnglish) {
          await auditAccessibility(page, name);
        }
      }
      await runFlow({ app, spec, t: createI18n(locale).t, auditState });
    },
  );
}
