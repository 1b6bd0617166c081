import { buildLibrary } from '../../../dev/library/buildLibrary';
import { defineAudit } from '../support/defineAudit';

defineAudit('session', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('setlistDetail.start'), t('play.exit'));
  await auditState('play-exit');
  await app.tapButtons(t('common.cancel'), t('play.runningOrder'));
  await auditState('play-running-order');
  await app.tapButtons(t('play.addRequest'));
  await auditState('play-request');
  await app.tapButtons(t('common.close'), t('play.runningOrder'), /^3\. /);
  await app.getText(/3 \/ 3/).waitFor();
  await app.tapButtons(t('play.showHint'));
  await auditState('play-hint');
  await app.tapButtons(new RegExp(t('play.practiceTempo')));
  await auditState('play-tempo');
  await app.tapButtons(t('common.close'), /^2, /);
  await app.getControl(t('play.finish')).waitFor();
  await auditState('play-incomplete');
});

defineAudit('performance', async ({ app, spec, t, auditState }) => {
  const sections = [0, 1].map(startPosition => ({ name: spec.name, startPosition }));
  await app.openApp(buildLibrary([{ name: 'W', songs: spec.songs, sections }]));
  await app.tapButtons(/^W/, t('modes.perform'), t('play.showHint'));
  await auditState('play-perform');
  await app.tapButtons(t('play.next'));
  await app.getText(t('perform.firstSong')).waitFor();
  await auditState('play-break');
});

for (const playTextSize of [36, 44]) {
  defineAudit(
    `session-at-${playTextSize}`,
    async ({ app, t, auditState }) => {
      await app.tapButtons(/^W/, t('setlistDetail.start'), t('play.showHint'));
      await auditState('play-hint');
    },
    { isVariant: true, content: 'wide', settings: { playTextSize } },
  );
}

defineAudit(
  'bare-song',
  async ({ app, t, auditState }) => {
    await app.tapButtons(/^W/, t('setlistDetail.start'));
    await app.getControl(t('play.next')).waitFor();
    await auditState('play');
  },
  { isVariant: true, content: 'shortest' },
);
