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

async function openEditor(buttonName: string | RegExp) {
  const app = await renderApp([FRIDAY_GIG, SCORED_GIG]);
  await pressButtons(/^Friday Gig/, buttonName);
  return app;
}

test.each([
  ['Title', ' ', 'This field is required'],
  ['Key', 'x'.repeat(13), 'Use at most 12 characters'],
  ['Notes', 'x'.repeat(4001), 'Use at most 4,000 characters'],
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
