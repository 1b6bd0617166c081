import type { AppDriver } from '../../dev/automation/AppDriver';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { SCORED_GIG } from '../support/sampleSetlists';
import { createTextFile, expect, test } from './support/fixtures';

const editedFile = createTextFile('Sunday.csv', 'Song,Key,Tempo', 'Café Lights,,92', 'New Song,A,');

async function previewFile(app: AppDriver, file, specs = [SCORED_GIG]) {
  await app.openApp(buildLibrary(specs));
  await app.tapButtons('Import');
  await app.pickFile('Choose file', file);
}

async function confirmImport(app: AppDriver) {
  await app.tapButtons(/^Import \d/);
  await expect(app.getText(/imported$/)).toBeVisible();
  return app.readLibrary();
}

test('the preview says which column became which field', async ({ app }) => {
  await previewFile(app, createTextFile('Gig.csv', 'Song,Band,Length', 'Blue Road,Ferries,3:20'));
  await expect(app.getText('Song is Title, Band is Artist')).toBeVisible();
  await expect(app.getText('Left out: Length')).toBeVisible();
});

test('a set in the preview opens to show its songs', async ({ app }) => {
  await previewFile(app, editedFile);
  await app.tapButtons('Sunday, 2 songs');
  await expect(app.getText('New Song')).toBeVisible();
});

test('a table without a header is imported once its columns are chosen', async ({ app }) => {
  await previewFile(app, createTextFile('Gig.csv', 'Blue Road,G', 'Low Tide,Em'), []);
  await expect(app.getText('Nothing to import')).toBeVisible();
  await app.tapButtons('Change', /^Column A/, 'Title', /^Column B/, 'Key');
  expect((await confirmImport(app)).songs).toMatchObject([
    { title: 'Blue Road', key: 'G' },
    { title: 'Low Tide', key: 'Em' },
  ]);
});

test('Merge warns of songs that are already there, and appends', async ({ app }) => {
  await previewFile(app, editedFile);
  await app.tapControl(/^Merge/, 'radio');
  await expect(app.getText(/^1 song is already there/)).toBeInViewport();
  expect((await confirmImport(app)).songs).toHaveLength(5);
});

test('Update shows each change, and keeps scores and values under empty cells', async ({
  app,
  page,
}) => {
  await previewFile(app, editedFile);
  await app.tapControl(/^Update/, 'radio');
  await expect(page.getByLabel('BPM: 88 becomes 92')).toBeVisible();
  expect((await confirmImport(app)).songs).toMatchObject([
    { title: 'Café Lights', key: 'D', bpm: 92, lastScore: 5 },
    { title: 'New Song' },
    { title: 'Second Sunrise' },
    { title: 'Paper Lanterns' },
  ]);
});

test('Update clears a value when the user ticks that', async ({ app }) => {
  await previewFile(app, editedFile);
  await app.tapControl(/^Update/, 'radio');
  await app.tapControl(/^Empty cells clear/, 'checkbox');
  expect((await confirmImport(app)).songs[0].key).toBe('');
});

test('an Update can be undone from its automatic copy', async ({ app }) => {
  await previewFile(app, editedFile);
  const libraryBefore = await app.readLibrary();
  await app.tapControl(/^Update/, 'radio');
  await confirmImport(app);
  await app.tapButtons('Settings', /^Before import/);
  await expect(app.getText('Restore this backup?')).toBeVisible();
  await app.tapButtons('Restore');
  await expect(app.getText('Backup restored')).toBeVisible();
  expect(await app.readLibrary()).toEqual(libraryBefore);
});

test('the preview asks which of two equally named setlists is meant', async ({ app }) => {
  await previewFile(app, editedFile, [SCORED_GIG, SCORED_GIG]);
  await app.tapControl(/^Merge/, 'radio');
  await expect(app.getControl('Import 2 songs')).toBeDisabled();
  await app.tapControl(/Number 2 in your list/, 'radio');
  const { setlists, songs } = await confirmImport(app);
  expect(songs.filter(song => song.setlistId === setlists[1].id)).toHaveLength(5);
});

test('a file that is not a spreadsheet is refused', async ({ app }) => {
  await previewFile(app, createTextFile('scan.xlsx', '%PDF-1.7', '\0\x01\x02'));
  await expect(app.getText('This file could not be read')).toBeVisible();
});

test('a file over the size limit is refused with that limit', async ({ app }) => {
  await previewFile(app, { name: 'big.csv', buffer: Buffer.alloc(11 * 1024 * 1024, 'a') });
  await expect(app.getText(/The limit is 10 MB/)).toBeVisible();
});

test('the blank template imports as nothing', async ({ app }) => {
  await app.openApp();
  await app.tapButtons('Import');
  await app.pickFile('Choose file', await app.shareFile('Get a blank template'));
  await expect(app.getText('Nothing to import')).toBeVisible();
});

test('cancelling the picker shows no error', async ({ app, page }) => {
  await app.openApp();
  await app.tapButtons('Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButtons('Choose file'),
  ]);
  await chooser.element().dispatchEvent('cancel');
  await expect(app.getControl('Choose file')).toBeEnabled();
  await expect(app.getText('Bring in a spreadsheet')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('exporting all setlists says that an empty one is left out', async ({ app }) => {
  await app.openApp(buildLibrary([SCORED_GIG, { name: 'Ideas', songs: [] }]));
  await app.tapButtons('Settings', 'Export to Excel');
  await expect(app.getText('“Ideas” has no songs and is left out.')).toBeVisible();
});

test('Create warns that a setlist of the same name exists', async ({ app }) => {
  await previewFile(app, editedFile);
  await expect(app.getText(/^This adds a second “Sunday”/)).toBeInViewport();
});

test('Update names the new songs and counts those that the file lacks', async ({ app }) => {
  await previewFile(app, editedFile);
  await app.tapControl(/^Update/, 'radio');
  await expect(app.getText('New song · Sunday')).toBeVisible();
  await expect(app.getText('2 songs are not in the file and stay at the end.')).toBeVisible();
});

test('Update treats a title with other accents as the same song', async ({ app }) => {
  await previewFile(app, createTextFile('Sunday.csv', 'Title', 'Cafe Lights'));
  await app.tapControl(/^Update/, 'radio');
  expect((await confirmImport(app)).songs[0]).toMatchObject({ title: 'Cafe Lights', lastScore: 5 });
});
