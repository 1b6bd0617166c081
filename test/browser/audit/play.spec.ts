import { defineAudit } from '../support/defineAudit';

defineAudit('session', async ({ app, spec, t, auditState }) => {
  await app.tapButtons(/^W/, t('setlistDetail.start'));
  await app.getControl(t('play.next')).waitFor();
  await auditState('play');
  if (spec.songs[0].hint) {
    await app.tapButtons(t('play.showHint'), t('play.metronome'));
    await auditState('play-hint');
  }
  await app.tapButtons(t('play.exit'));
  await auditState('play-exit');
  await app.tapButtons(t('common.cancel'), /1 \/ 3/);
  await auditState('play-running-order');
  await app.tapButtons(/^3\. /);
  await app.getControl(/3 \/ 3/).waitFor();
  await app.tapButtons(/^2, /);
  await app.getControl(t('play.finish')).waitFor();
  await auditState('play-incomplete');
});
