import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '../../src/model/settings';
import { createBackupBytes } from '../../src/services/createBackupBytes';
import { renderApp } from '../support/renderApp';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import {
  enterText,
  getControl,
  pressButtons,
  pressControl,
  settleScreen,
} from '../support/screenActions';
import { createTestStore } from '../support/storeFixtures';

const FAILURE_MESSAGE = 'Could not save. Please try again.';
const FRIDAY = /^Friday Gig/;

type Step = string | RegExp | ((app: Awaited<ReturnType<typeof renderApp>>) => unknown);

const enterName: Step = () => enterText('Name', 'Typed text');
const enterTitle: Step = () => enterText('Title', 'Typed text');
const enterList: Step = () => {
  enterText('Your list', 'Moth Waltz\nConfetti');
  return settleScreen();
};
const openSongsTab: Step = () => pressControl('Songs', 'tab');
const tickSong: Step = () => pressControl(/^Café Lights/, 'checkbox');
const selectCsv: Step = ({ services }) =>
  services.fileExchange.pickFile.mockResolvedValue({
    name: 'Gig.csv',
    bytes: Buffer.from('Title\nA'),
  });
const selectBackup: Step = async ({ services }) => {
  const bytes = await createBackupBytes(await createTestStore(), DEFAULT_SETTINGS);
  services.fileExchange.pickFile.mockResolvedValue({ name: 'backup.json', bytes });
};
const moveSongUp: Step = () => {
  fireEvent(getControl(/^Low Tide/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  return settleScreen();
};

/** Each action: the steps that lead to it, and the steps that write. */
const ACTIONS: [string, Step[], Step[]][] = [
  ['creating a setlist', ['New setlist', enterName], ['Save']],
  ['editing a setlist', [FRIDAY, 'Setlist menu', 'Edit', enterName], ['Save']],
  ['duplicating', [FRIDAY], ['Setlist menu', 'Duplicate']],
  ['resetting scores', [/^Sunday/], ['Setlist menu', 'Reset scores', 'Reset scores']],
  ['deleting a setlist', [FRIDAY], ['Setlist menu', 'Delete', 'Delete']],
  ['adding a song', [FRIDAY, 'Add song', enterTitle], ['Save and add another']],
  ['editing a song', [FRIDAY, /^Blue Road/, enterTitle], ['Save']],
  ['moving a song', [FRIDAY, /^Blue Road/], ['Move to another set', /^Sunday/]],
  ['deleting a song', [FRIDAY, /^Blue Road/], ['Delete', 'Delete']],
  ['reordering', [FRIDAY], [moveSongUp]],
  ['copying songs', [FRIDAY, 'Add from other sets', tickSong], ['Add 1 song']],
  ['adding a section', [FRIDAY], ['Add section', '2. Low Tide', 'Save']],
  ['removing songs', [FRIDAY, 'Select songs', 'Select all'], ['Remove', 'Remove']],
  ['adding a song from its page', [openSongsTab, /^Blue Road/], ['Add to a setlist', /^Sunday/]],
  ['excluding a song', [openSongsTab, /^Blue Road/], ['Song menu', 'Leave out of Today']],
  ['starting', [FRIDAY], ['Start']],
  ['scoring', [FRIDAY, 'Start'], [/^4, /]],
  ['going back', [FRIDAY, 'Start', 'Next'], ['Back']],
  ['jumping', [FRIDAY, 'Start'], ['Running order', /^3\. /]],
  ['exiting', [FRIDAY, 'Start'], ['Exit', 'Exit']],
  ['correcting a score', [FRIDAY, 'Start', 'Next', 'Next', 'Next'], [/^Last Orders/, 'Solid']],
  ['pasting', ['Import', 'Paste a list', enterList], ['Import 2 songs']],
  ['importing', ['Import', selectCsv, 'Choose file'], ['Import 1 song']],
  ['restoring', ['Settings', selectBackup], ['Restore', 'Restore']],
];

test.each(ACTIONS)(
  'when %s fails, the screen says so and the next try works',
  async (_name, setupSteps, writeSteps) => {
    const app = await renderApp([FRIDAY_GIG, SCORED_GIG]);
    async function runSteps(steps: Step[]) {
      for (const step of steps) {
        await (typeof step === 'function' ? step(app) : pressButtons(step));
      }
    }
    await runSteps(setupSteps);
    const libraryBefore = app.store.readLibrary();

    app.services.sqlDriver.failCommits();
    await runSteps(writeSteps);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(app.store.readLibrary()).toEqual(libraryBefore);

    app.services.sqlDriver.clearFailures();
    await runSteps(writeSteps);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(app.store.readLibrary()).not.toEqual(libraryBefore);
  },
);

test('a setting that cannot be saved is reverted', async () => {
  const { services } = await renderApp();
  await pressButtons('Settings');
  services.settingsStorage.setItem.mockRejectedValue(new Error('Disk full'));
  await pressControl('Dark', 'radio');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(getControl('System', 'radio')).toBeChecked();
});
