import { expect, test } from './support/fixtures';

test('a new user builds a set, plays it across a reload and retries the weak song', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.tapButtons('Create');
  await app.enterText('Name', 'First gig');
  await app.tapButtons('Save', /^First gig/, 'Add song');

  await expect(app.getControl('Title', 'textbox')).toBeFocused();
  await page.keyboard.type('Blue Road\nCopper Lane\nAm7\nG\n96\nBass riff');
  await app.tapButtons('Save and add another');
  await expect(app.getText('Added “Blue Road”')).toBeVisible();
  await page.keyboard.type('Low Tide');
  await app.tapButtons('Save');
  await expect(app.getControl('Blue Road, Copper Lane, Key G, 96 BPM, not scored')).toBeVisible();

  await app.tapButtons('Start', 'Metronome', 'Show hint');
  await expect(app.getText('Bass riff')).toBeVisible();
  await app.tapScores(5);
  await page.reload();
  await app.tapButtons('Resume');
  await app.tapScores(2);
  await app.tapButtons('Retry weak songs (1)');
  await app.tapScores(4);
  await app.tapButtons('Done');
  await expect(app.getControl('First gig, 2 songs, confidence 4.5')).toBeVisible();
});

test('?demo loads the demo library once', async ({ app, page }) => {
  await app.openApp(undefined, '/?demo');
  await page.reload();
  await expect(app.getControl(/^Jazz trio, 8 songs/)).toHaveCount(1);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the app has the size of a phone', async ({ app, page }) => {
    await app.openApp();
    expect(await page.getByRole('main').boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('the demo library can be loaded and erased', async ({ app }) => {
    await app.openApp();
    await app.tapButtons('Load demo library');
    await expect(app.getText('Jazz trio')).toBeVisible();
    await app.tapButtons('Erase');
    await expect(app.getText('No setlists yet')).toBeVisible();
  });
});
