import type { AppDriver } from '../../dev/automation/AppDriver';
import { buildLibrary } from '../../dev/library/buildLibrary';
import { FRIDAY_GIG, SCORED_GIG } from '../support/sampleSetlists';
import { createTextFile, expect, test } from './support/fixtures';

const FRIDAY = /^Friday Gig/;
const INITIAL_ROW_COUNTS = { setlists: 2, songs: 6, sessions: 0, sessionEntries: 0 };

type Step = string | RegExp | ((app: AppDriver) => Promise<void>);

const enterName: Step = app => app.enterText('Name', 'New');
const enterTitle: Step = app => app.enterText('Title', 'New');
const tickSong: Step = app => app.tapControl(/^Café/, 'checkbox');
const pickCsv: Step = app => app.pickFile('Choose file', createTextFile('Gig.csv', 'Title', 'A'));
const scoreTwoSongs: Step = app => app.tapScores(1, 1);
const scoreAllSongs: Step = app => app.tapScores(1, 1, 1);

/** Each case: the steps before the button, the button, and the row counts that change. */
const CASES: [string, Step[], string | RegExp, object][] = [
  ['Save of a setlist', ['New setlist', enterName], 'Save', { setlists: 3 }],
  ['Save of a song', [FRIDAY, 'Add song', enterTitle], 'Save', { songs: 7 }],
  ['Save and add another', [FRIDAY, 'Add song', enterTitle], /^Save and/, { songs: 7 }],
  ['Duplicate', [FRIDAY, 'Setlist menu'], 'Duplicate', { setlists: 3, songs: 9 }],
  ['Delete of a setlist', [FRIDAY, 'Setlist menu', 'Delete'], 'Delete', { setlists: 1, songs: 3 }],
  ['Delete of a song', [FRIDAY, /^Low Tide/, 'Delete'], 'Delete', { songs: 5 }],
  ['the target of a move', [FRIDAY, /^Low Tide/, /^Move/], /^Sunday/, {}],
  ['Add songs', [FRIDAY, 'Setlist menu', /^Add from/, tickSong], 'Add 1 song', { songs: 7 }],
  ['Import', ['Import', pickCsv], 'Import 1 song', { setlists: 3, songs: 7 }],
  ['Start', [FRIDAY], 'Start', { sessions: 1 }],
  ['a score', [FRIDAY, 'Start'], /^4, /, { sessions: 1, sessionEntries: 1 }],
  ['Next', [FRIDAY, 'Start'], 'Next', { sessions: 1, sessionEntries: 1 }],
  ['the last score', [FRIDAY, 'Start', scoreTwoSongs], /^3, /, { sessions: 1, sessionEntries: 3 }],
  ['Retry', [FRIDAY, 'Start', scoreAllSongs], /^Retry/, { sessions: 2, sessionEntries: 3 }],
  ['Done', [FRIDAY, 'Start', scoreAllSongs], 'Done', { sessions: 1, sessionEntries: 3 }],
];

for (const [caseName, steps, buttonName, changedRowCounts] of CASES) {
  test(`a double tap on ${caseName} acts once`, async ({ app, page }) => {
    await app.openApp(buildLibrary([FRIDAY_GIG, SCORED_GIG]));
    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.tapButtons(step));
    }

    await app.getControl(buttonName).click({ trial: true });
    // The page times the second tap, so a busy test machine cannot delay it past the tap lock.
    await app.getControl(buttonName).evaluate(async button => {
      const { x, y, width, height } = button.getBoundingClientRect();
      const tapPoint = () => document.elementFromPoint(x + width * 0.75, y + height / 2).click();
      const delay = new Promise(resolve => setTimeout(resolve, 120));
      tapPoint();
      await delay;
      tapPoint();
    });
    await page.waitForTimeout(600);

    const readRowCounts = async () => {
      const library = await app.readLibrary();
      return Object.fromEntries(
        Object.keys(INITIAL_ROW_COUNTS).map(table => [table, library[table].length]),
      );
    };
    await expect.poll(readRowCounts).toEqual({ ...INITIAL_ROW_COUNTS, ...changedRowCounts });
    expect(await app.getText(/^Could not save/).count()).toBe(0);
  });
}
