import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  advanceTime,
  enterText,
  getControl,
  pressButtons,
  pressControl,
} from '../support/screenActions';
import { SHARED_SONG_SETLISTS } from '../support/sharedSongSetlists';

async function openEditor(buttonName: string | RegExp) {
  const app = await renderApp([FRIDAY_GIG, SCORED_GIG]);
  await pressButtons(/^Friday Gig/, buttonName);
  return app;
}

test.each([
  ['Title', ' ', 'This field is required'],
  ['Key', 'x'.repeat(13), 'Use at most 12 characters (now 13)'],
  ['Notes', '🎸'.repeat(4500), 'Use at most 4,000 characters (now 4,500)'],
  ['Length', '3:75', 'Enter minutes and seconds, like 3:40, up to 2 hours'],
  ['Meter', 'waltz', 'Enter a meter like 3/4 or 6/8'],
  ['BPM', '96.5', 'Enter a whole number from 20 to 300'],
])('an invalid %s shows its error and keeps the text', async (label, text, expectedError) => {
  await openEditor(/^Blue Road/);
  enterText(label, text);
  await pressButtons('Save');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text, { normalizer: value => value });
});

test('Save and add another stores the song and clears the form', async () => {
  const { listSongs } = await openEditor('Add song');
  enterText('Title', 'Encore');
  await pressButtons('Save and add another');
  expect(listSongs()[3].title).toBe('Encore');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('leaving with unsaved changes can be cancelled', async () => {
  await openEditor(/^Blue Road/);
  enterText('Notes', 'Unsaved');
  await pressButtons('Back', 'Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
});

test('discarding changes leaves the song as it was', async () => {
  const { listSongs } = await openEditor(/^Blue Road/);
  enterText('Notes', 'Unsaved');
  await pressButtons('Back', 'Discard');
  expect(listSongs()[0].notes).toBe('Capo 2');
  expect(getControl('Start')).toBeOnTheScreen();
});

test('the key grid respells the key when the mode changes', async () => {
  await openEditor('Add song');
  await pressButtons('Choose from all keys');
  await pressControl('Db', 'radio');
  await pressControl('Minor', 'radio');
  expect(screen.getByLabelText('Key')).toHaveDisplayValue('C#m');
});

test('Tap tempo fills in the BPM', async () => {
  await openEditor('Add song');
  for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
    fireEvent.press(getControl('Tap tempo'));
    await advanceTime(600);
  }
  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('100');
});

test('moving a song also saves its edits', async () => {
  const { listSongs } = await openEditor(/^Blue Road/);
  enterText('Notes', 'Edited');
  await pressButtons('Move to another set', /^Sunday/);
  expect(listSongs(1)[3]).toMatchObject({ title: 'Blue Road', notes: 'Edited' });
});

test('a song is deleted only after confirmation', async () => {
  const { listSongs } = await openEditor(/^Blue Road/);
  await pressButtons('Delete');
  expect(listSongs()).toHaveLength(3);
  await pressButtons('Delete');
  expect(listSongs()).toHaveLength(2);
});

test('the blank form after Save and add another closes without an error', async () => {
  await openEditor('Add song');
  enterText('Title', 'Encore');
  await pressButtons('Save and add another', 'Done');
  expect(getControl(/^Encore/)).toBeOnTheScreen();
});

test('a second tap on Save and add another neither saves nor shows an error', async () => {
  const { listSongs } = await openEditor('Add song');
  enterText('Title', 'Encore');
  await pressButtons('Save and add another', 'Save and add another');
  expect(listSongs()).toHaveLength(4);
  expect(screen.queryByText('This field is required')).toBeNull();
});

test('saving keeps the indent of the first line of the notes', async () => {
  const { listSongs } = await openEditor(/^Blue Road/);
  enterText('Notes', '\n    G     D\nDown by the water ');
  await pressButtons('Save');
  expect(listSongs()[0].notes).toBe('    G     D\nDown by the water');
});

test('a typed Gb returns after Minor and then Major', async () => {
  await openEditor('Add song');
  enterText('Key', 'Gb');
  await pressButtons('Choose from all keys');
  await pressControl('Minor', 'radio');
  await pressControl('Major', 'radio');
  expect(screen.getByLabelText('Key')).toHaveDisplayValue('Gb');
});

test('consecutive semitone taps keep the typed notation through keys without accidentals', async () => {
  await openEditor('Add song');
  enterText('Key', 'E♭');
  enterText('Starting chord', 'B♭/D');
  await pressButtons('Semitone up', 'Semitone up', 'Semitone up');
  expect(screen.getByLabelText('Key')).toHaveDisplayValue('F♯');
  expect(screen.getByLabelText('Starting chord')).toHaveDisplayValue('C♯/E♯');
});

test('a length typed as digits and a chosen meter are saved', async () => {
  const { listSongs } = await openEditor(/^Blue Road/);
  enterText('Length', '340');
  await pressButtons('Choose a meter', /^3\/4/, 'Save');
  expect(listSongs()[0]).toMatchObject({ lengthSeconds: 220, meter: '3/4' });
});

test('a title suggestion fills the form and keeps what was typed in other fields', async () => {
  const { listSongs } = await openEditor('Add song');
  enterText('BPM', '70');
  enterText('Title', 'cafe');
  await pressButtons(/^Café Lights/, 'Save');
  expect(listSongs()[3]).toMatchObject({ title: 'Café Lights', key: 'D', bpm: 70, lastScore: 5 });
});

describe('a song in several setlists', () => {
  async function openSharedSong() {
    const app = await renderApp(SHARED_SONG_SETLISTS);
    await pressButtons(/^Friday/, /^Blue Road/);
    const listBpms = () => [0, 1, 2].map(index => app.listSongs(index)[0].bpm);
    return { ...app, listBpms };
  }

  test.each([
    ['Only this set', [100, 124, 92]],
    ['All sets (2)', [100, 100, 92]],
    ['Cancel', [124, 124, 92]],
  ])('saving a new BPM with "%s" gives %j', async (answer, expectedBpms) => {
    const { listBpms } = await openSharedSong();
    enterText('BPM', '100');
    await pressButtons('Save');
    expect(screen.getByText('Wedding')).toBeOnTheScreen();
    expect(screen.getByText('“Trio” keeps its own: BPM')).toBeOnTheScreen();
    await pressButtons(answer);
    expect(listBpms()).toEqual(expectedBpms);
  });

  test('nothing is asked when no other copy has the old value', async () => {
    const { listSongs } = await renderApp(SHARED_SONG_SETLISTS);
    await pressButtons(/^Trio/, /^Blue Road/);
    enterText('BPM', '90');
    await pressButtons('Save');
    expect(listSongs(2)[0].bpm).toBe(90);
  });

  test('moving with an edit asks too', async () => {
    const { listSongs } = await openSharedSong();
    enterText('BPM', '100');
    await pressButtons('Move to another set', /^Empty/, 'All sets (2)');
    expect([listSongs(1)[0].bpm, listSongs(3)[0].bpm]).toEqual([100, 100]);
  });

  test.each([
    ['Blue Road', false],
    ['Low Tide', true],
  ])('deleting %s reports a last copy: %s', async (title, isLastCopy) => {
    await renderApp(SHARED_SONG_SETLISTS);
    await pressButtons(/^Friday/, new RegExp(`^${title}`), 'Delete');
    expect(screen.queryByText(/This is its last copy/) !== null).toBe(isLastCopy);
  });
});
