import { setTimeout as sleep } from 'node:timers/promises';

import { chromium, expect, test } from '@playwright/test';

import { AppDriver } from '../../dev/automation/AppDriver';
import { getLaunchOptions } from '../../dev/automation/launchOptions';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { createSeededRandom } from '../../dev/library/seededRandom';

const KILL_COUNT = 50;
const SONG_COUNT = 200;
const MAX_KILL_DELAY_MS = 80;

const getScore = (songIndex: number) => (songIndex % 5) + 1;

async function launchBrowser(profileDirectory: string, baseURL?: string) {
  const options = { ...getLaunchOptions(), baseURL };
  const context = await chromium.launchPersistentContext(profileDirectory, options);
  const devTools = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const browserPid = processInfo.find(({ type }) => type === 'browser')!.id;

  async function killBrowser() {
    const closed = context.waitForEvent('close');
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-browserPid, 'SIGKILL');
    await closed;
  }

  return { app: new AppDriver(context.pages()[0]), killBrowser };
}

test('every score that the screen moved past survives 50 kills', async ({ baseURL }, testInfo) => {
  test.setTimeout(20 * 60_000);
  const random = createSeededRandom(1);
  const profileDirectory = testInfo.outputPath('profile');
  const songs = Array.from({ length: SONG_COUNT }, (_value, index) => ({ title: `No. ${index}` }));
  let { app, killBrowser } = await launchBrowser(profileDirectory, baseURL);
  await app.openApp(buildLibrary([{ name: 'Long set', songs }]));
  await app.tapButtons(/^Long set/, 'Start');
  let visibleIndex = 0;

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    // Half of the kills follow a song change, and half race with the write of a score.
    if (random() < 0.5) {
      await app.tapScores(getScore(visibleIndex));
      visibleIndex += 1;
    } else {
      await app.tapButtons(new RegExp(`^${getScore(visibleIndex)}, `));
      await sleep(random() ** 3 * MAX_KILL_DELAY_MS);
    }
    await killBrowser();

    ({ app, killBrowser } = await launchBrowser(profileDirectory, baseURL));
    const scores = (await app.readLibrary()).sessionEntries.map(entry => entry.score);
    expect([visibleIndex, visibleIndex + 1]).toContain(scores.length);
    expect(scores).toEqual(scores.map((_score, songIndex) => getScore(songIndex)));

    visibleIndex = scores.length;
    await app.openApp();
    await app.tapButtons('Resume');
    await expect(app.getControl(`No. ${visibleIndex}`, 'heading')).toBeVisible();
  }
  await app.page.context().close();
});
