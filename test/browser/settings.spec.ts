import { buildLibrary } from '../../dev/library/buildLibrary';
import { SCORED_GIG } from '../support/sampleSetlists';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp(buildLibrary([SCORED_GIG]));
});

test('a language applies at once and survives a relaunch', async ({ app, page }) => {
  await app.tapButtons('Settings');
  await page.getByRole('combobox', { name: 'Language' }).selectOption('Deutsch');
  await expect(app.getControl('Einstellungen', 'heading')).toBeVisible();
  await page.reload();
  await expect(app.getText('3,3')).toBeVisible();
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

test('the metronome controls are saved', async ({ app, page }) => {
  await app.tapButtons('Settings', 'Decrease: Beats per bar');
  await app.tapControl('Accent the first beat', 'checkbox');
  await page.getByRole('slider', { name: 'Volume' }).click();
  await expect(app.getText('50%')).toBeVisible();
  expect(JSON.parse(await page.evaluate('localStorage.settings'))).toMatchObject({
    beatsPerBar: 3,
    accentFirstBeat: false,
    metronomeVolume: 0.5,
  });
});

test('a Help card expands in place', async ({ app }) => {
  await app.tapButtons('Help', 'Spreadsheet format');
  await expect(app.getText(/up to 20,000 rows and 10 MB/)).toBeVisible();
});
