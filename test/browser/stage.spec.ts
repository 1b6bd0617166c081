import { DEVICE_PROFILES, emulateDevice } from '../../dev/automation/emulateDevice';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { FRIDAY_GIG } from '../support/sampleSetlists';
import { readClickTimesMs, recordAudio } from './support/audio';
import { expect, test } from './support/fixtures';

const LONG_SONG = {
  title: 'A very long title '.repeat(6).trim(),
  notes: 'A line\n'.repeat(60).trim(),
};

async function startSession(app, songs = FRIDAY_GIG.songs, settings = {}) {
  await app.page.addInitScript(json => (localStorage.settings = json), JSON.stringify(settings));
  await app.openApp(buildLibrary([{ name: 'Friday Gig', songs }]));
  await app.tapButtons(/^Friday Gig/, 'Start');
}

async function dragFinger(page, from, to) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [from]);
  for (const fraction of [0.1, 0.2, 0.4, 0.6, 0.8, 1]) {
    await sendTouch('touchMove', [
      { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
    ]);
  }
  await sendTouch('touchEnd', []);
}

test('a count-in sounds its bars and stops by itself', async ({ app, page }) => {
  await recordAudio(page);
  await startSession(app, FRIDAY_GIG.songs, { countInBars: 1 });
  await app.tapButtons('Metronome');
  expect(await readClickTimesMs(page)).toEqual([0, 500, 1000, 1500]);
  await expect(app.getControl('Metronome')).toBeVisible();
});

test('the beat bar marks each beat, also at volume 0 and after a rotation', async ({
  app,
  page,
}) => {
  await startSession(app, FRIDAY_GIG.songs, { metronomeVolume: 0 });
  await app.tapButtons('Metronome');
  await emulateDevice(page, DEVICE_PROFILES.landscape);

  for (const expectedBeats of ['0100', '0010', '0001', '1000']) {
    await page.waitForFunction(expected => {
      const beats = document.querySelectorAll('[data-testid=beat-pulse]');
      return (
        Array.from(beats, beat => Math.ceil(getComputedStyle(beat).opacity)).join('') === expected
      );
    }, expectedBeats);
  }
});

test('a tap shows the whole of a truncated title', async ({ app, page }) => {
  await startSession(app, [LONG_SONG]);
  await app.tapControl(LONG_SONG.title, 'heading');
  await expect(page.getByRole('dialog').getByText(LONG_SONG.title)).toBeInViewport({ ratio: 1 });
});

test.describe('long notes', () => {
  test.beforeEach(async ({ app, page }) => {
    await startSession(app, [LONG_SONG, LONG_SONG]);
    await page.getByTestId('song-notes').hover();
  });

  test('show an arrow until their end, and start at the top for the next song', async ({
    app,
    page,
  }) => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByTestId('overflow-arrow')).toBeHidden();
    await app.tapScores(null);
    await expect(page.getByTestId('song-notes')).toHaveJSProperty('scrollTop', 0);
    await expect(page.getByTestId('overflow-arrow')).toBeVisible();
  });

  test('scroll with a vertical drag, and change the song with a horizontal one', async ({
    app,
    page,
  }) => {
    const notes = page.getByTestId('song-notes');
    const start = { x: 280, y: (await notes.boundingBox()).y + 160 };
    await dragFinger(page, start, { x: 210, y: start.y - 150 });
    await expect(notes).not.toHaveJSProperty('scrollTop', 0);
    await expect(app.getText('Song 1 / 2')).toBeVisible();

    await dragFinger(page, start, { x: 60, y: start.y - 10 });
    await expect(app.getText('Song 2 / 2')).toBeVisible();
  });
});

test('the controls keep their positions between songs', async ({ app, page }) => {
  await startSession(app, [FRIDAY_GIG.songs[0], { title: 'Bare', bpm: 90 }]);
  const readBoxes = () =>
    Promise.all(
      ['Metronome', '1, Lost', 'Back', 'Next'].map(name => app.getControl(name).boundingBox()),
    );
  for (const device of ['small', 'phone', 'landscape']) {
    await emulateDevice(page, DEVICE_PROFILES[device]);
    const expectedBoxes = await readBoxes();
    await app.tapScores(null);
    expect(await readBoxes()).toEqual(expectedBoxes);
    await app.tapButtons('Back');
  }
});

test("the exit dialog's buttons are stacked, with Cancel last", async ({ app, page }) => {
  await startSession(app);
  await app.tapButtons('Exit');
  const getTop = async (name: string) =>
    (await page.getByRole('dialog').getByRole('button', { name }).boundingBox())!.y;
  expect(await getTop('Exit')).toBeLessThan(await getTop('Pause'));
  expect(await getTop('Pause')).toBeLessThan(await getTop('Cancel'));
});
