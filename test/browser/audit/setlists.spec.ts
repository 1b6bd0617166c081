import { buildLibrary } from '../../../dev/library/buildLibrary';
import { defineAudit } from '../support/defineAudit';

defineAudit('setlist', async ({ app, t, auditState }) => {
  await auditState('home');
  await app.tapButtons(/^W/);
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
});

defineAudit('paused session', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('setlistDetail.start'), t('play.exit'));
  await app.tapButtons(t('play.pause'));
  await app.getControl(t('common.resume')).waitFor();
  await auditState('detail-paused');
  await app.tapButtons(t('common.back'));
  await auditState('home');
  await app.tapButtons(/^W/, t('setlistDetail.start'));
  await auditState('active-session');
});

defineAudit('empty library', async ({ app, auditState }) => {
  await app.tapButtons(/^Ideas/);
  await auditState('no-songs');
  await app.openApp(buildLibrary([]));
  await auditState('no-setlists');
});
