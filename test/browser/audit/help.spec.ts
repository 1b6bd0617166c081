import { defineAudit } from '../support/defineAudit';

defineAudit('help', async ({ app, t, auditState }) => {
  await app.tapButtons(t('common.help'));
  await app.waitForTapUnlock();
  await app.page
    .getByRole('button', { expanded: false })
    .evaluateAll(topics => topics.forEach(topic => topic.click()));
  await auditState('topics');
});
