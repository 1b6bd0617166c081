import { readFileSync } from 'node:fs';

import { buildLibrary } from '../../dev/library/buildLibrary';
import { songFieldsSchema } from '../../src/model/songSchemas';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import { readClickTimesMs, recordAudio } from './support/audio';
import { expect, test } from './support/fixtures';

const library = buildLibrary([FRIDAY_GIG]);

test('a fresh install offers Create and Import', async ({ app }) => {
  await app.openApp();
  await expect(app.getText('No setlists yet')).toBeVisible();
  await expect(app.getText('Create')).toBeVisible();
  await expect(app.getText('Import')).toBeVisible();
});

test('a created setlist shows its colour and song count', async ({ app }) => {
  await app.openApp();
  await app.tapButtons('Create');
  await app.enterText('Name', 'Friday Gig');
  await app.tapControl('Blue', 'radio');
  await app.tapButtons('Save', /^Friday Gig/, 'Add song');
  await app.enterText('Title', 'Blue Road');
  await app.enterText('Key', 'G');
  await app.enterText('BPM', '96');
  await app.tapButtons('Save');
  await expect(app.getControl('Blue Road, Key G, 96 BPM, not scored')).toBeVisible();
  await app.tapButtons('Back');

  const badge = app.getControl('Friday Gig, 1 song, not scored').getByTestId('setlist-badge');
  await expect(badge).toHaveCSS('background-color', 'rgb(63, 140, 240)');
});

test('BPM 400 shows an inline error and is not saved', async ({ app }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, /^Blue Road/);
  await app.enterText('BPM', '400');
  await app.tapButtons('Save');
  await expect(app.getText('Enter a whole number from 20 to 300')).toBeInViewport();
  expect((await app.readLibrary()).songs[0].bpm).toBe(120);
});

test('a score advances the progress count', async ({ app }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Start');
  await expect(app.getText('Song 1 / 3')).toBeVisible();
  await app.tapScores(4);
  await expect(app.getText('Song 2 / 3')).toBeVisible();
});

test('the hint shows on demand and is recorded', async ({ app }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Start');
  await expect(app.getText('Capo 2')).toBeVisible();
  await expect(app.getText('Starts on the bass riff')).toBeHidden();
  await app.tapButtons('Show hint');
  await expect(app.getText('Starts on the bass riff')).toBeVisible();
  expect((await app.readLibrary()).sessionEntries).toMatchObject([{ hintShown: true }]);
});

test('the metronome clicks every 500 ms at 120 BPM', async ({ app, page }) => {
  await recordAudio(page);
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Start', 'Metronome');
  const expectedTimesMs = Array.from({ length: 480 }, (_value, index) => index * 500);
  expect(await readClickTimesMs(page)).toEqual(expectedTimesMs);
});

test('a song without a BPM has no metronome', async ({ app }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Start', 'Next');
  await expect(app.getText('Low Tide')).toBeVisible();
  await expect(app.getControl('Metronome')).toBeHidden();
});

test('scores of 5, 2 and 3 average 3.3 and leave two songs to retry', async ({ app }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Start');
  await app.tapScores(5, 2, 3);
  await expect(app.getText('3.3')).toBeVisible();
  await app.tapButtons('Retry weak songs (2)');
  await expect(app.getText('Song 1 / 2')).toBeVisible();
});

test('Hard Mode separates songs with the same key and BPM', async ({ app }) => {
  const songs = [
    { key: 'G', bpm: 80 },
    { key: 'G', bpm: 120 },
    { key: 'D', bpm: 160 },
  ].flatMap(song => Array(2).fill({ ...song, title: `${song.key} at ${song.bpm}` }));
  await app.openApp(buildLibrary([{ name: 'Pairs', songs }]));
  await app.tapButtons(/^Pairs/);
  await app.tapControl('Hard', 'radio');
  await app.tapButtons('Start');
  await app.tapScores(4, 4, 4, 4, 4, 4);

  const titles = (await app.readLibrary()).sessionEntries.map(entry => entry.title);
  expect(titles).toHaveLength(6);
  expect(titles.filter((title, index) => title === titles[index - 1])).toEqual([]);
});

test('a workbook with two sets and an untitled row is previewed and imported', async ({ app }) => {
  const buffer = readFileSync('test/fixtures/spreadsheets/two-sets.xlsx');
  await app.openApp();
  await app.tapButtons('Import');
  await app.pickFile('Choose file', { name: 'two-sets.xlsx', buffer });
  await expect(app.getText(/^2 sets, 2 songs · /)).toBeVisible();
  await expect(app.getText('1 row skipped, 1 warning')).toBeVisible();
  await expect(app.getText('Row 3 has no title')).toBeVisible();
  expect((await app.readLibrary()).setlists).toEqual([]);

  await app.tapButtons('Import 2 songs');
  await expect(app.getControl(/^Friday Gig, 1 song/)).toBeVisible();
  await expect(app.getControl(/^Sunday, 1 song/)).toBeVisible();
});

test('an exported setlist is imported as an identical one', async ({ app }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Setlist menu', 'Export');
  const file = await app.shareFile('Export and share');
  expect(file.name).toMatch(/^setlists-\d{4}-\d\d-\d\d\.xlsx$/);
  await app.tapButtons('Back', 'Back', 'Import');
  await app.pickFile('Choose file', file);
  await app.tapButtons('Import 3 songs');

  await expect(app.getControl(/^Friday Gig, 3 songs/)).toHaveCount(2);
  const { setlists, songs } = await app.readLibrary();
  const [original, imported] = setlists.map(({ id }) =>
    songs.filter(song => song.setlistId === id).map(song => songFieldsSchema.parse(song)),
  );
  expect(imported).toEqual(original);
});

test('resetting the scores of a duplicate leaves the original scored', async ({ app }) => {
  await app.openApp(buildLibrary([SCORED_GIG]));
  await app.getControl(/^Sunday/).click({ delay: 900 });
  await app.tapButtons(
    'Duplicate',
    /^Sunday \(copy\)/,
    'Setlist menu',
    'Reset scores',
    'Reset scores',
  );
  await expect(app.getControl(/not scored$/)).toHaveCount(3);
  await app.tapButtons('Back');
  await expect(app.getControl(/^Sunday, 3 songs, confidence 3\.3/)).toBeVisible();
});

test('Resume opens the same song after a relaunch', async ({ app, page }) => {
  await app.openApp(library);
  await app.tapButtons(/^Friday Gig/, 'Start');
  await app.tapScores(4);
  await page.reload();
  await app.tapButtons('Resume');
  await expect(app.getText('Song 2 / 3')).toBeVisible();
});
