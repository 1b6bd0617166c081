import type { AppDriver } from '../../dev/automation/AppDriver';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { expect, test } from './support/fixtures';

function createSongs(word: string) {
  return Array.from({ length: 60 }, (_, index) => ({ title: `${word} ${index + 1}` }));
}

async function scrollToRow({ page }: AppDriver, title: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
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
  await app.enterText('Search songs', 'reel');
  await scrollToRow(app, 'Reel 20');

  await app.enterText('Search songs', 'waltz');

  await expect(app.getText('Waltz 1')).toBeInViewport();
});

test('a ticked song stays ticked through other searches', async ({ app, page }) => {
  await app.tapButtons(/^Dance/, 'Add from other sets');
  await app.tapControl(/^Reel 2,/, 'checkbox');
  await app.enterText('Search songs', 'waltz');
  await app.tapControl(/^Waltz 1,/, 'checkbox');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);

  await app.tapButtons('Add 2 songs');

  await expect(page.getByTestId('song-list').getByRole('button')).toHaveText(['Reel 2', 'Waltz 1']);
});
