import { buildLibrary } from '../../dev/library/buildLibrary';
import { SCORED_GIG } from '../support/sampleSetlists';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp(buildLibrary([SCORED_GIG]));
});

test('the theme follows the system by default', async ({ app, page }) => {
  await expect(app.getText('Sunday')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.getText('Sunday')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a chosen theme overrides the system and survives a relaunch', async ({ app, page }) => {
  await app.tapButtons('Settings');
  await app.tapControl('Dark', 'radio');
  await page.reload();
  await expect(app.getText('Sunday')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a Help card expands in place', async ({ app }) => {
  await app.tapButtons('Help', 'Spreadsheet format');
  await expect(app.getText(/up to 20,000 rows and 10 MB/)).toBeVisible();
});
