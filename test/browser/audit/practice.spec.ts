import { defineAudit } from '../support/defineAudit';

defineAudit('progress', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('progress.title'));
  await auditState('sessions');
  await app.tapButtons(t('common.back'), t('common.back'), /^Ideas/, t('progress.title'));
  await auditState('no-sessions');
});

defineAudit(
  'today',
  async ({ app, t, auditState }) => {
    await app.tapControl(t('tabs.Today'), 'tab');
    await auditState('list');
    await app.tapButtons(new RegExp(t('modes.inOrder')));
    await auditState('past-summary');
  },
  { settings: { practiceMinutes: 60 } },
);

defineAudit('summary', async ({ app, t, auditState }) => {
  await app.tapButtons(/^W/, t('setlistDetail.start'));
  for (const [index, score] of [2, 5, 3].entries()) {
    await app.getText(new RegExp(`${index + 1} / 3`)).waitFor();
    await app.tapControl(new RegExp(`^${score}, `));
  }
  await app.getControl(t('common.done')).waitFor();
  await auditState('figures');
  await app.tapButtons(/^W/);
  await auditState('score-menu');
});
