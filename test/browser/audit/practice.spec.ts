import { defineAudit } from '../support/defineAudit';

defineAudit('progress', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('progress.title'));
  await auditState('sessions');
  await app.tapButtons(t('common.back'), t('common.back'), /^Ideas/, t('progress.title'));
  await auditState('no-sessions');
});
