import { buildLibrary } from '../../dev/library/buildLibrary';
import { openStore } from '../../src/database/openStore';
import { getSongIdentity } from '../../src/model/songIdentity';
import { openPlaySession } from '../../src/services/playSession/playSession';
import { createSetlistSpec } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';

const SECTIONS = [
  { name: 'Set 1', startPosition: 0 },
  { name: 'Empty', startPosition: 2 },
  { name: 'Set 2', startPosition: 2 },
  { name: 'Empty encore', startPosition: 4 },
];

beforeEach(() => jest.useFakeTimers());

/** The setlist has A and B in Set 1, and C and D in Set 2. Another has X and a copy of D. */
async function openSession(mode = 'perform', songCount = 4) {
  const driver = await createTestSqlDriver();
  const store = await openStore(driver);
  const library = buildLibrary([
    { ...createSetlistSpec('Gig', 'A', 'B', 'C', 'D'), sections: SECTIONS },
    { name: 'Other', songs: [{ title: 'X' }, { title: 'D', editSequence: 1 }] },
  ]);
  await store.replaceLibrary(library);
  const songIds = library.songs.map(song => song.id);
  const sessionId = await store.startSession(
    library.setlists[0].id,
    mode,
    songIds.slice(0, songCount),
  );
  const onSaveError = jest.fn();
  const session = openPlaySession(store, sessionId, onSaveError);
  session.setInFront(true);

  const describeStep = ({ song, isAtBreak }) => (isAtBreak ? 'break' : song.title);
  const findRequestId = title => session.findRequestSongId(getSongIdentity({ title, artist: '' }));
  return {
    driver,
    store,
    session,
    songIds,
    sections: library.sections,
    onSaveError,
    findRequestId,
    requestTitle: title => session.requestSong(findRequestId(title)),
    getStepAfterRelaunch: () =>
      describeStep(openPlaySession(store, sessionId, onSaveError).getState()),
    listEntries: () =>
      store
        .listCompletedEntries(sessionId)
        .map(entry => `${entry.title} ${entry.outcome} in ${entry.sectionName}`),
    /** Returns the step that each Next leads to. */
    async advanceSteps(count: number) {
      const steps = [];
      while (steps.length < count) {
        jest.advanceTimersByTime(1000);
        const { kind } = await session.completeSong(null);
        steps.push(kind === 'advanced' ? describeStep(session.getState()) : kind);
      }
      return steps;
    },
  };
}

describe('a performance', () => {
  test('has one break between sections, and none for an empty section', async () => {
    const { advanceSteps } = await openSession();
    expect(await advanceSteps(5)).toEqual(['B', 'break', 'C', 'D', 'finished']);
  });

  test('records each song as performed in its section', async () => {
    const { advanceSteps, listEntries } = await openSession();
    await advanceSteps(4);
    expect(listEntries()).toEqual([
      'A performed in Set 1',
      'B performed in Set 1',
      'C performed in Set 2',
    ]);
  });

  test('times each section without the break', async () => {
    const { store, session, sections, advanceSteps } = await openSession();
    await advanceSteps(5);
    const times = store.listPlayTimes(session.id).map(time => [time.sectionId, time.durationMs]);
    expect(Object.fromEntries(times)).toEqual({ [sections[0].id]: 2000, [sections[2].id]: 2000 });
  });

  test.each([
    [1, 'B'],
    [2, 'break'],
    [3, 'C'],
  ])('that is killed after %i steps resumes at %s', async (stepCount, expectedStep) => {
    const { advanceSteps, getStepAfterRelaunch } = await openSession();
    await advanceSteps(stepCount);
    expect(getStepAfterRelaunch()).toBe(expectedStep);
  });

  test('reports no error when its screen closes slowly after the end', async () => {
    const { session, advanceSteps, onSaveError } = await openSession();
    await advanceSteps(5);
    jest.advanceTimersByTime(2000);
    session.setInFront(false);
    await jest.runAllTimersAsync();
    expect(onSaveError).not.toHaveBeenCalled();
  });

  test('follows a deletion on another screen, and stays at its break', async () => {
    const { store, session, songIds, advanceSteps } = await openSession();
    await advanceSteps(2);
    await store.deleteSongs([songIds[3]]);
    session.reloadSession();
    expect(await advanceSteps(2)).toEqual(['C', 'finished']);
  });

  test.each([
    [0, 59_000, []],
    [0, 60_000, ['A performed in Set 1']],
    [2, 600_000, ['A performed in Set 1', 'B performed in Set 1']],
  ])('abandoned at step %i after %i ms records %j', async (stepCount, delayMs, expectedEntries) => {
    const { session, advanceSteps, listEntries } = await openSession();
    await advanceSteps(stepCount);
    jest.advanceTimersByTime(delayMs);
    expect(await session.abandonSession()).toEqual({ hasSummary: expectedEntries.length > 0 });
    expect(listEntries()).toEqual(expectedEntries);
  });

  test('steps back from a break to the last song', async () => {
    const { session, advanceSteps } = await openSession();
    await advanceSteps(2);
    await session.stepBack();
    expect(session.getState()).toMatchObject({ song: { title: 'B' }, isAtBreak: false });
  });
});

describe('a performance whose writes fail', () => {
  async function performWithoutSaving() {
    const fixture = await openSession();
    fixture.driver.failCommits();
    await fixture.requestTitle('X');
    return { ...fixture, steps: await fixture.advanceSteps(4) };
  }

  test('reports each failure and continues', async () => {
    const { steps, onSaveError } = await performWithoutSaving();
    expect(steps).toEqual(['X', 'B', 'break', 'C']);
    expect(onSaveError).toHaveBeenCalledTimes(5);
  });

  test('saves everything with the next successful write', async () => {
    const { driver, store, session, advanceSteps, listEntries, getStepAfterRelaunch } =
      await performWithoutSaving();
    driver.clearFailures();
    await advanceSteps(1);
    expect(listEntries()).toHaveLength(4);
    expect(
      store
        .listPlayTimes(session.id)
        .map(time => time.durationMs)
        .sort(),
    ).toEqual([1000, 3000]);
    expect(getStepAfterRelaunch()).toBe('D');
  });

  test('saves everything when it is paused', async () => {
    const { driver, session, listEntries } = await performWithoutSaving();
    driver.clearFailures();
    await session.pauseSession();
    expect(listEntries()).toHaveLength(3);
  });
});

describe('a request', () => {
  test.each([
    ['another setlist', 'X', ['X', 'break', 'C']],
    ['the next section', 'C', ['C', 'break', 'D']],
  ])('from %s plays in the current section', async (_case, title, expectedSteps) => {
    const { advanceSteps, requestTitle, listEntries } = await openSession();
    await advanceSteps(1);
    await requestTitle(title);
    expect(await advanceSteps(3)).toEqual(expectedSteps);
    expect(listEntries()).toContain(`${title} performed in Set 1`);
  });

  test('repeats a song of an earlier section without a break', async () => {
    const { advanceSteps, requestTitle } = await openSession();
    await advanceSteps(3);
    await requestTitle('A');
    expect(await advanceSteps(3)).toEqual(['A', 'D', 'finished']);
  });

  test("prefers the setlist's copy to the representative one", async () => {
    const { findRequestId, songIds } = await openSession('retry', 2);
    expect(findRequestId('D')).toBe(songIds[3]);
  });

  test("prefers the session's copy to the setlist's", async () => {
    const { session, findRequestId, songIds } = await openSession('retry', 2);
    await session.requestSong(songIds[5]);
    expect(findRequestId('D')).toBe(songIds[5]);
  });
});

test('practice has no breaks', async () => {
  const { advanceSteps } = await openSession('inOrder');
  expect(await advanceSteps(4)).toEqual(['B', 'C', 'D', 'finished']);
});
