import { createDemoLibrary } from '../../dev/library/demoLibrary';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp(createDemoLibrary()));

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
  await expect(app.getControl('Import 49 songs')).toBeVisible();

  const bundledFile = new RegExp(`^${baseURL}/(assets/[\\w.-]+\\.(js|css|ttf|wasm))?$`);
  expect(requests.filter(url => !bundledFile.test(url))).toEqual([]);
});

test('a song added to a long set is scrolled into view', async ({ app }) => {
  await app.tapButtons(/^Wedding/, 'Add song');
  await app.enterText('Title', 'Last Waltz');
  await app.tapButtons('Save');
  await expect(app.getControl(/^Last Waltz/)).toBeInViewport({ ratio: 0.9 });
});

test('a new setlist is scrolled into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tapButtons('New setlist');
  await app.enterText('Name', 'March');
  await app.tapButtons('Save');
  await expect(app.getControl(/^March/)).toBeInViewport({ ratio: 0.9 });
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
