import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp(createDemoLibrary()));

test('search forgives a typo and opens the song', async ({ app }) => {
  await app.enterText('Search songs', 'harbor');
  await app.tapButtons('Harbour Lights Out, Copper Lane, Key Em, 124 BPM, Friday Gig');
  await expect(app.getControl('Starting chord', 'textbox')).toHaveValue('Am7');
});

test('search results show an edit made from them', async ({ app }) => {
  await app.enterText('Search songs', 'coracao');
  await app.tapButtons(/^Coração/);
  await app.enterText('BPM', '130');
  await app.tapButtons('Save');
  await expect(app.getControl(/^Coração.*130 BPM/)).toBeVisible();
});

test('a new set is built from the songs of other sets, with their scores', async ({ app }) => {
  await app.tapButtons('New setlist');
  await app.enterText('Name', 'March');
  await app.tapButtons('Save', /^March/, 'Add from other sets');
  await app.tapControl(/^Blue Road/, 'checkbox');
  await app.enterText('Search songs', 'confetti');
  await app.tapControl(/^Confetti/, 'checkbox');
  await app.tapButtons('Add 2 songs');
  await expect(app.getControl(/^(Blue Road|Confetti).*confidence \d$/)).toHaveCount(2);
});

test('Progress names the songs that need work, with the reasons', async ({ app }) => {
  await app.tapButtons(/^New originals/, 'Start', 'Show hint');
  await expect(app.getText('Riff in fifths')).toBeVisible();
  await app.tapScores(2, 5, 4, null);
  await app.tapButtons('Done', 'Progress');
  await expect(app.getControl('Glasshouse, Low score, Needed the hint')).toBeVisible();
});

test('Progress charts the past sessions', async ({ app, page }) => {
  await app.tapButtons(/^Friday Gig/, 'Progress');
  await expect(page.getByRole('img', { name: /^Chart of 10 sessions/ })).toBeVisible();
});

test('Progress without sessions names the next step', async ({ app }) => {
  await app.tapButtons(/^New originals/, 'Progress');
  await expect(app.getText(/^Start this set/)).toBeVisible();
});

test('a past session opens its summary', async ({ app }) => {
  await app.tapButtons(/^Jazz trio/, 'Progress', /In order, \d played/);
  await expect(app.getText('Jazz trio · In order · 32 min')).toBeVisible();
});

test('the Song Editor says when the song was last played', async ({ app }) => {
  await app.tapButtons(/^Friday Gig/, /^Blue Road/);
  await expect(app.getText(/^Last played \w+ \d+, \d{4}$/)).toBeVisible();
});

test('the app makes no request beyond loading its own code', async ({ app, page, baseURL }) => {
  const requests: string[] = [];
  page.on('websocket', socket => requests.push(socket.url()));
  page.on('request', request => requests.push(request.url()));
  await app.openApp();
  await app.tapButtons(/^New originals/, 'Start', 'Metronome');
  await app.tapScores(1, 2, 3, 4);
  await app.tapButtons('Done', 'Progress', 'Back', 'Back', 'Help', 'Back', 'Settings');
  await app.shareFile('Back up everything');
  await app.tapButtons('Export to Excel');
  const file = await app.shareFile('Export and share');
  await app.tapButtons('Back', 'Back', 'Import');
  await app.pickFile('Choose file', file);
  await expect(app.getControl('Import 29 songs')).toBeVisible();

  const bundledFile = new RegExp(`^${baseURL}/(assets/[\\w.-]+\\.(js|css|ttf|wasm))?$`);
  expect(requests.filter(url => !bundledFile.test(url))).toEqual([]);
});

test('a song added to a long set is scrolled into view', async ({ app }) => {
  await app.tapButtons(/^Wedding/, 'Add song');
  await app.enterText('Title', 'Encore');
  await app.tapButtons('Save');
  await expect(app.getControl(/^Encore/)).toBeInViewport({ ratio: 0.9 });
});

test('a new setlist is scrolled into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tapButtons('New setlist');
  await app.enterText('Name', 'March');
  await app.tapButtons('Save');
  await expect(app.getControl(/^March/)).toBeInViewport({ ratio: 0.9 });
});

test('Add from other sets marks the songs that the set already has', async ({ app }) => {
  await app.tapButtons(
    /^Friday Gig/,
    'Setlist menu',
    'Duplicate',
    /copy/,
    'Setlist menu',
    /^Add from/,
  );
  await expect(app.getControl(/^Blue Road.*Already in this set$/, 'checkbox')).toBeVisible();
});

test('the focused field and Save stay in view when the window shrinks, as for a keyboard', async ({
  app,
  page,
}) => {
  await app.tapButtons(/^Friday Gig/, /^Blue Road/);
  await app.tapControl('Notes', 'textbox');
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(app.getControl('Notes', 'textbox')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Save')).toBeInViewport({ ratio: 1 });
});
