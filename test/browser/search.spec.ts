import type { AppDriver } from '../../dev/automation/AppDriver';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { expect, test } from './support/fixtures';

function createSongs(word: string) {
  return Array.from({ length: 60 }, (_, index) => ({ title: `${word} ${index + 1}` }));
}

async function scrollToRow({ page }: AppDriver, title: string, stepHeight = 300) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, stepHeight);
    await expect(page.getByText(title, { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ app }) => {
  await app.openApp(
    buildLibrary([
      { name: 'Tunes', songs: [...createSongs('Reel'), ...createSongs('Waltz')] },
      { name: 'Dance', songs: [] },
    ]),
  );
});

test('a new query shows its best match after the list was scrolled', async ({ app }) => {
  await app.tapControl('Songs', 'tab');
  await app.enterText('Search songs', 'reel');
  await scrollToRow(app, 'Reel 20');

  await app.enterText('Search songs', 'waltz');

  await expect(app.getText('Waltz 1')).toBeInViewport();
});

test('scrolling reaches the last song of Add from other sets', async ({ app }) => {
  await app.tapButtons(/^Dance/, 'Add from other sets');
  await app.waitForTapUnlock();

  await scrollToRow(app, 'Waltz 60', 3000);
});
