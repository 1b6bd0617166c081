import axe from 'axe-core';

import type { AppDriver } from '../../dev/automation/AppDriver';
import { writeBrowserDatabase } from '../../dev/automation/browserDatabase';
import { buildLibrary, type SetlistSpec } from '../../dev/library/buildLibrary';
import { createI18n } from '../../src/locales/createI18n';
import { LANGUAGES } from '../../src/model/settings';
import { SCORED_GIG } from '../support/sampleSetlists';
import { auditScreen } from './support/auditScreen';
import { findLayoutProblems } from './support/findLayoutProblems';
import { createTextFile, expect, test } from './support/fixtures';
import { LAYOUT_SETLISTS } from './support/layoutContent';

const HELP_TOPICS = [
  'scoring',
  'hardMode',
  'spreadsheets',
  'stage',
  'progress',
  'search',
  'backup',
];

interface FlowContext {
  app: AppDriver;
  spec: SetlistSpec;
  t(key: string, values?: object): string;
  auditState(stateName: string): Promise<void>;
}

/** Each flow starts on the home screen and audits the states that it passes through. */
type Flows = Record<string, (context: FlowContext) => Promise<void>>;

const CONTENT_FLOWS: Flows = {
  async editing({ app, t, auditState }) {
    await app.enterText(t('search.label'), 'W');
    await app.getControl(t('setlistEditor.newTitle')).waitFor({ state: 'hidden' });
    await auditState('search');
    await app.tapButtons(t('search.clear'), /^W.*, 3 /);
    await auditState('detail');
    await app.tapButtons(t('setlistMenu.label'));
    await auditState('menu');
    await app.tapButtons(t('setlistMenu.actions.delete'));
    await auditState('delete-setlist');
    await app.tapButtons(
      t('common.cancel'),
      t('setlistMenu.label'),
      t('setlistMenu.actions.resetScores'),
    );
    await auditState('reset-scores');
    await app.tapButtons(t('common.cancel'), t('setlistMenu.label'), t('setlistMenu.actions.edit'));
    await auditState('setlist-editor');
    await app.tapButtons(t('common.close'), /^W/, t('songEditor.chooseKey'));
    await auditState('song-editor');
    await app.tapButtons(t('songEditor.move'));
    await auditState('move-song');
    await app.tapButtons(t('common.close'), t('common.delete'));
    await auditState('delete-song');
    await app.tapButtons(t('common.cancel'), t('common.back'), t('common.back'), /^Ideas/);
    await app.tapButtons(t('setlistMenu.actions.addFromOtherSets'));
    await app.tapControl(/^W/, 'checkbox');
    await auditState('add-songs');
  },

  async session({ app, spec, t, auditState }) {
    await app.tapButtons(/^W/, t('setlistDetail.start'));
    await app.getControl(t('play.next')).waitFor();
    await auditState('play');
    if (spec.songs[0].hint) {
      await app.tapButtons(t('play.showHint'), t('play.metronome'));
      await auditState('play-hint');
    }
    await app.tapButtons(t('play.exit'));
    await auditState('play-exit');
    await app.tapButtons(t('play.pause'));
    await app.getControl(t('common.resume')).waitFor();
    await auditState('detail-paused');
    await app.tapButtons(t('common.back'));
    await auditState('home');
    await app.tapButtons(/^W/, t('setlistDetail.start'));
    await auditState('active-session');
    await app.tapButtons(t('common.resume'), /1 \/ 3/);
    await auditState('play-running-order');
    await app.tapButtons(/^3\. /);
    await app.getControl(/3 \/ 3/).waitFor();
    await app.tapButtons(/^2, /);
    await app.getControl(t('play.finish')).waitFor();
    await auditState('play-incomplete');
    await app.tapButtons(t('play.finish'));
    await app.getControl(t('common.done')).waitFor();
    await auditState('summary');
    await app.tapButtons(t('common.done'), t('progress.title'));
    await auditState('progress');
  },

  async spreadsheets({ app, spec, t, auditState }) {
    const [{ title }] = spec.songs;
    const rows = [
      'Gigs',
      'Set,Song,Tempo,Notes,Fee',
      `${spec.name},${title},99,,1`,
      'Sunday,A,fast,,',
      ',,,B,',
    ];
    await app.tapButtons(t('import.title'));
    await app.pickFile(t('import.chooseFile'), createTextFile(`${spec.name}.csv`, ...rows));
    await app.tapButtons(/^W/);
    await auditState('import-preview');
    await app.tapButtons(t('import.change'), /^B · Song/);
    await auditState('import-field-menu');
    await app.tapButtons(t('common.close'));
    await auditState('import-columns');
    await app.tapControl(new RegExp(t('import.modes.update.label')), 'radio');
    await app.page.getByRole('group', { name: /99$/ }).scrollIntoViewIfNeeded();
    await auditState('import-update');
    await app.tapButtons(t('common.back'), t('settings.title'), t('settings.export'));
    await auditState('export');
  },
};

const FIXED_TEXT_FLOWS: Flows = {
  async emptyStates({ app, t, auditState }) {
    await app.enterText(t('search.label'), 'qqqqqq');
    await app.getText(t('search.emptyTitle')).waitFor();
    await auditState('no-results');
    await app.openApp(buildLibrary([{ name: 'Ideas', songs: [] }]));
    await app.tapButtons(/^Ideas/);
    await auditState('no-songs');
    await app.tapButtons(t('progress.title'));
    await auditState('no-sessions');
    await app.tapButtons(t('common.back'), t('setlistMenu.actions.addFromOtherSets'));
    await auditState('no-other-songs');
    await app.tapButtons(t('setlistDetail.addSong'));
    await app.enterText(t('song.fields.key'), 'x'.repeat(13));
    await app.enterText(t('song.fields.bpm'), '400');
    await app.tapButtons(t('common.save'));
    await auditState('field-errors');
    await app.tapButtons(t('common.back'));
    await auditState('discard');
    await app.openApp(buildLibrary([]));
    await auditState('no-setlists');
    await app.tapButtons(t('import.title'));
    await auditState('import');
    await app.pickFile(t('import.chooseFile'), createTextFile('scan.xlsx', '%PDF-1.7\0\x01'));
    await app.getText(t('spreadsheet:unreadableTitle')).waitFor();
    await auditState('import-refusal');
  },

  async settingsAndHelp({ app, t, auditState }) {
    await app.tapButtons(t('common.help'), ...HELP_TOPICS.map(name => t(`help:${name}.title`)));
    await auditState('help');
    await app.tapButtons(t('common.back'), t('settings.title'));
    await auditState('settings');
    await app.pickFile(t('backup.restore'), await app.shareFile(t('backup.create')));
    await app.getText(t('backup.confirmTitle')).waitFor();
    await auditState('restore');
    await app.tapButtons(t('backup.restore'));
    await app.getText(t('backup.restored')).waitFor();
    await writeBrowserDatabase(app.page, Buffer.alloc(4096, 7));
    await app.openApp();
    await auditState('library-error');
  },
};

function defineFlowTests(language: string, contentName: string, flows: Flows) {
  for (const [flowName, runFlow] of Object.entries(flows)) {
    test(`${flowName} with the ${contentName} content fits every size`, async ({ app, page }) => {
      test.slow();
      const spec = LAYOUT_SETLISTS[contentName];
      await page.addInitScript(axe.source);
      await app.openApp(buildLibrary([spec, SCORED_GIG, SCORED_GIG, { name: 'Ideas', songs: [] }]));

      async function auditState(stateName: string) {
        await app.waitForTapUnlock();
        const minFontSize = stateName.startsWith('play') ? 28 : 14;
        await auditScreen(page, `${language}-${contentName}-${stateName}`, minFontSize);
      }
      await runFlow({ app, spec, t: createI18n(language).t, auditState });
    });
  }
}

for (const language of LANGUAGES) {
  test.describe(`language ${language}`, () => {
    test.use({ locale: language });
    defineFlowTests(language, 'shortest', { ...CONTENT_FLOWS, ...FIXED_TEXT_FLOWS });
    defineFlowTests(language, 'longest', CONTENT_FLOWS);
  });
}

test('two lines of notes stay above the controls in the tightest case', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() => localStorage.setItem('settings', '{"playTextSize":44}'));
  await app.openApp(buildLibrary([LAYOUT_SETLISTS.longest]));
  await app.tapButtons(/^W/, 'Start', 'Show hint');
  await app.getControl('Hide hint').waitFor();

  const notes = (await page.getByTestId('song-notes').boundingBox())!;
  const scoreButton = (await app.getControl(/^1, /).boundingBox())!;
  expect(notes.height).toBeGreaterThanOrEqual(2 * 54);
  expect(notes.y + notes.height).toBeLessThanOrEqual(scoreButton.y);
});

test('the audit detects each kind of problem', async ({ page }) => {
  await page.setContent(`<main>
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px; overflow-wrap: anywhere">Broken</p>
    <p style="height: 0; margin: 0">Under</p><p style="margin: 0">Over</p>
    <button aria-label="Other" style="width: 40px; height: 40px; font-size: 10px">Go</button>
  </main>`);
  expect(await page.evaluate(findLayoutProblems, 14)).toEqual([
    'Clipped text: Clipped',
    'Word broken across lines: Broken',
    'Text at 10px: Go',
    'Overlapping text: Under / Over',
    'Target of 40 x 40: Other',
    'Name does not begin with the visible text: Other',
  ]);
});
