import { writeBrowserDatabase } from '../../../dev/automation/browserDatabase';
import { defineAudit } from '../support/defineAudit';

defineAudit('settings', async ({ app, t, auditState }) => {
  await app.tapButtons(t('settings.title'));
  await auditState('settings');
  await app.pickFile(t('backup.restore'), await app.shareFile(t('backup.create')));
  await app.getText(t('backup.confirmTitle')).waitFor();
  await auditState('restore');
  await app.tapButtons(t('backup.restore'));
  await app.getText(t('backup.restored')).waitFor();
  await writeBrowserDatabase(app.page, Buffer.alloc(4096, 7));
  await app.openApp();
  await auditState('library-error');
});
