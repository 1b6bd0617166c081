import { writeBrowserDatabase } from '../../../dev/automation/browserDatabase';
import { createVersion1Backup, readVersion1Fixture } from '../../database/version1Files';
import { createTestSqlDriver } from '../../support/testSqlDriver';
import { defineAudit } from '../support/defineAudit';

/** The upgrade fails when it creates a table that already exists. */
async function createUnupgradableDatabase() {
  const driver = await createTestSqlDriver(readVersion1Fixture('library.sqlite'));
  (await driver.openConnection()).execute('CREATE TABLE sections (id)');
  return Buffer.from(driver.exportFile());
}

defineAudit('settings', async ({ app, t, auditState }) => {
  const buffer = Buffer.from(createVersion1Backup({ settings: {} }));
  await app.tapButtons(t('settings.title'));
  await app.pickFile(t('backup.restore'), { name: 'backup.json', buffer });
  await app.getText(t('backup.confirmTitle')).waitFor();
  await auditState('restore');
  await app.tapButtons(t('backup.restore'));
  await app.getText(t('backup.snapshots')).waitFor();
  await app.getText(t('backup.restored')).waitFor({ state: 'hidden' });
  await auditState('settings');

  await writeBrowserDatabase(app.page, await createUnupgradableDatabase());
  await app.openApp();
  await app.tapButtons(t('libraryError.retry'));
  await app.getText(t('backup.snapshots')).waitFor();
  await app.getText(t('libraryError.retryFailed')).waitFor({ state: 'hidden' });
  await auditState('upgrade-failed');
});
