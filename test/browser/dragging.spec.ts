import type { AppDriver } from '../../dev/automation/AppDriver';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { getRowHeight } from '../../src/theme/metrics';
import { expect, test } from './support/fixtures';

const ROW_HEIGHT = getRowHeight(1);
const songs = Array.from({ length: 80 }, (_value, index) => ({ title: `Song ${index}` }));

function getHandle(app: AppDriver, title: string) {
  return app
    .getControl(new RegExp(`^${title},`))
    .locator('..')
    .getByTestId('drag-handle');
}

async function waitForFrames(app: AppDriver) {
  await app.page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Presses the handle and moves it by `distance`, without releasing it. */
async function startDrag(app: AppDriver, title: string, distance: number) {
  const handle = getHandle(app, title);
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await app.page.mouse.down();
  await expect(handle.locator('..')).not.toHaveCSS('background-color', 'rgb(255, 255, 255)');
  for (let offset = 7; offset <= Math.abs(distance); offset += 7) {
    await app.page.mouse.move(box.x + 24, box.y + box.height / 2 + Math.sign(distance) * offset);
    await waitForFrames(app);
  }
}

async function dragRow(app: AppDriver, title: string, rowCount: number) {
  await startDrag(app, title, rowCount * ROW_HEIGHT);
  await app.page.mouse.up();
}

function pollPosition(app: AppDriver, title: string) {
  return expect.poll(async () => {
    const library = await app.readLibrary();
    return library.songs.find(song => song.title === title)!.position;
  });
}

test.beforeEach(async ({ app }) => {
  await app.openApp(buildLibrary([{ name: 'Long set', songs }]));
  await app.tapButtons(/^Long set/);
  await app.waitForTapUnlock();
});

test('consecutive drags move songs down and up', async ({ app }) => {
  await dragRow(app, 'Song 0', 2);
  await pollPosition(app, 'Song 0').toBe(2);
  await dragRow(app, 'Song 4', -3);
  await pollPosition(app, 'Song 4').toBe(1);
});

test('a drag in a scrolled list lands on the intended row', async ({ app, page }) => {
  await page.mouse.wheel(0, 30 * ROW_HEIGHT);
  await expect(app.getText('Song 36')).toBeInViewport();
  await dragRow(app, 'Song 32', 2);
  await pollPosition(app, 'Song 32').toBe(34);
});

test('the list scrolls at its edge, also after a drag that moved nothing', async ({
  app,
  page,
}) => {
  await dragRow(app, 'Song 1', 0);
  await startDrag(app, 'Song 4', 3.5 * ROW_HEIGHT);
  await expect(app.getText('Song 12')).toBeInViewport();
  await page.mouse.up();
  await pollPosition(app, 'Song 4').toBeGreaterThan(9);
});

test('a row stays visible while it is dragged across many screens', async ({ app }) => {
  await startDrag(app, 'Song 4', 3.5 * ROW_HEIGHT);
  await expect(app.getText('Song 79')).toBeInViewport({ timeout: 120_000 });
  await expect(app.getText('Song 4')).toBeInViewport();
});

test('songs and headings are dragged between sections below the Resume banner', async ({ app }) => {
  const sections = [
    { name: 'Set 1', startPosition: 0 },
    { name: 'Set 2', startPosition: 1 },
  ];
  await app.openApp(buildLibrary([{ name: 'Gig', songs: songs.slice(0, 3), sections }]));
  await app.tapButtons(/^Gig/, 'Start', 'Exit', 'Pause');
  await app.getControl('Resume').click({ trial: true });

  await dragRow(app, 'Song 0', 1);
  await expect(app.getControl('Set 2, 3 songs')).toBeVisible();
  await dragRow(app, 'Set 2', 2);
  await expect(app.getControl('Set 1, 2 songs')).toBeVisible();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags a song', async ({ app, page }) => {
    const devTools = await page.context().newCDPSession(page);
    const { x, y } = (await getHandle(app, 'Song 0').boundingBox())!;
    for (let offset = 0; offset <= 2 * ROW_HEIGHT; offset += 7) {
      await devTools.send('Input.dispatchTouchEvent', {
        type: offset === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + 24, y: y + ROW_HEIGHT / 2 + offset }],
      });
      await waitForFrames(app);
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await pollPosition(app, 'Song 0').toBe(2);
  });
});
