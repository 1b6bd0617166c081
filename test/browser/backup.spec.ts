import { writeBrowserDatabase } from '../../dev/automation/browserDatabase';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { expect, test } from './support/fixtures';

async function createBackupFile(app) {
  await app.openApp(createDemoLibrary());
  await app.tapButtons('Settings');
  await app.tapControl('Dark', 'radio');
  return app.shareFile('Back up everything');
}

async function confirmRestore(app) {
  await app.page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await expect(app.getText('Backup restored')).toBeVisible();
}

test('a backup restores the library and the settings', async ({ app }) => {
  const file = await createBackupFile(app);
  const originalLibrary = await app.readLibrary();
  await app.tapControl('Light', 'radio');
  await app.openApp(buildLibrary([FRIDAY_GIG]));

  await app.tapButtons('Settings');
  await app.pickFile('Restore', file);
  await confirmRestore(app);

  expect(await app.readLibrary()).toEqual(originalLibrary);
  await expect(app.getControl('Dark', 'radio')).toBeChecked();
});

test('a backup replaces a database that does not open', async ({ app, page }) => {
  const file = await createBackupFile(app);
  await writeBrowserDatabase(page, Buffer.alloc(4096, 7));
  await page.reload();
  await expect(app.getText('Your library could not be opened')).toBeVisible();
  await app.pickFile('Restore', file);
  await confirmRestore(app);
  await expect(app.getText('Jazz trio')).toBeVisible();
});
