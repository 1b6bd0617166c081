import { buildLibrary } from '../../dev/library/buildLibrary';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { readClickTimesMs, recordAudio } from './support/audio';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await recordAudio(page);
  await app.openApp(buildLibrary([FRIDAY_GIG]));
});

test('in set order, Play names the next song and its key', async ({ app, page }) => {
  await app.tapButtons(/^Friday Gig/, 'Start');
  await expect(page.getByLabel('Up next: Low Tide, Em')).toBeInViewport();
});

test.describe('after a jump to the last song and its score', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButtons(/^Friday Gig/, 'Start', /Running order$/, '3. Last Orders');
    await expect(app.getText('Song 3 / 3')).toBeVisible();
    await app.tapButtons(/^5, /);
  });

  test('the songs passed over can be played', async ({ app }) => {
    await app.tapButtons('Play them');
    await expect(app.getControl('Blue Road', 'heading')).toBeVisible();
  });

  test('finishing counts the songs passed over as skipped', async ({ app }) => {
    await app.tapButtons('Finish');
    await expect(app.getText('skipped')).toHaveCount(2);
  });
});

test('a count-in sounds its bars and stops by itself', async ({ app, page }) => {
  await app.tapButtons('Settings');
  await app.tapControl('1', 'radio');
  await app.tapButtons('Back', /^Friday Gig/, 'Start', 'Metronome');
  expect(await readClickTimesMs(page)).toEqual([0, 500, 1000, 1500]);
  await expect(app.getControl('Metronome')).toBeVisible();
});

test('at volume 0 the pulse still marks each beat of the bar', async ({ app, page }) => {
  await page.evaluate(() => localStorage.setItem('settings', '{"metronomeVolume":0}'));
  await page.reload();
  await app.tapButtons(/^Friday Gig/, 'Start', 'Metronome');
  await expect(page.getByTestId('beat-dot')).toHaveCount(4);

  for (const expectedOpacities of ['0100', '0010', '0001', '1000']) {
    await page.waitForFunction(expected => {
      const dots = document.querySelectorAll('[data-testid=beat-dot]');
      return Array.from(dots, dot => getComputedStyle(dot).opacity).join('') === expected;
    }, expectedOpacities);
  }
});

test('the text size applies to the notes and the hint', async ({ app }) => {
  await app.tapButtons('Settings');
  await app.tapControl('Largest', 'radio');
  await app.tapButtons('Back', /^Friday Gig/, 'Start', 'Show hint');
  await expect(app.getText('Capo 2')).toHaveCSS('font-size', '44px');
  await expect(app.getText('Starts on the bass riff')).toHaveCSS('font-size', '44px');
});

test('in landscape the notes are beside the title', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.tapButtons(/^Friday Gig/, 'Start');
  const title = (await app.getControl('Blue Road', 'heading').boundingBox())!;
  expect((await app.getText('Capo 2').boundingBox())!.x).toBeGreaterThan(title.x + title.width);
});

test('rotating the phone does not stop the metronome', async ({ app, page }) => {
  await app.tapButtons(/^Friday Gig/, 'Start', 'Metronome');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(async () => (await app.getText('Capo 2').boundingBox())?.x)
    .toBeGreaterThan(400);
  await expect(app.getControl('Metronome, running')).toBeVisible();
});

test('a tap expands a clamped title', async ({ app, page }) => {
  const title = 'A very long title '.repeat(6).trim();
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp(buildLibrary([{ name: 'Long', songs: [{ title }] }]));
  await app.tapButtons(/^Long/, 'Start');
  await expect(app.getControl(title, 'heading')).toHaveCSS('-webkit-line-clamp', '2');
  await app.tapControl(title, 'heading');
  await expect(app.getControl(title, 'heading')).toHaveCSS('-webkit-line-clamp', 'none');
});

test('the next song’s notes start at their top', async ({ app, page }) => {
  const songs = Array(2).fill({ title: 'Long', notes: 'A line\n'.repeat(60).trim() });
  await app.openApp(buildLibrary([{ name: 'Long', songs }]));
  await app.tapButtons(/^Long/, 'Start');
  await page.getByTestId('song-notes').hover();
  await page.mouse.wheel(0, 300);
  await expect(page.getByTestId('song-notes')).toHaveJSProperty('scrollTop', 300);
  await app.tapScores(null);
  await expect(page.getByTestId('song-notes')).toHaveJSProperty('scrollTop', 0);
});

test('an arrow shows until long notes are scrolled to their end', async ({ app, page }) => {
  const songs = [{ title: 'Long', notes: 'A line\n'.repeat(60).trim() }];
  await app.openApp(buildLibrary([{ name: 'Long', songs }]));
  await app.tapButtons(/^Long/, 'Start');
  await expect(page.getByTestId('overflow-arrow')).toBeVisible();
  await page.getByTestId('song-notes').hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByTestId('overflow-arrow')).toBeHidden();
});

test('Next keeps its position for a song without a hint or BPM', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tapButtons(/^Friday Gig/, 'Start');
  const initialBox = await app.getControl('Next').boundingBox();
  await app.tapScores(null);
  expect(await app.getControl('Next').boundingBox()).toEqual(initialBox);
});
