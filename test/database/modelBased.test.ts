import { createSeededRandom, pickItem } from '../../dev/library/seededRandom';
import { findIntegrityViolations } from '../../src/model/libraryIntegrity';
import { openStore } from '../../src/database/openStore';
import { createTestSqlDriver } from '../support/testSqlDriver';
import { LIBRARY_ACTIONS, SESSION_ACTIONS, SETLIST_ACTIONS, SONG_ACTIONS } from './modelActions';
import { convertToModel, type Model } from './referenceModel';

const STEP_COUNT = 600;
const MAX_SETLIST_COUNT = 4;
const ALL_ACTIONS = { ...LIBRARY_ACTIONS, ...SETLIST_ACTIONS, ...SONG_ACTIONS, ...SESSION_ACTIONS };

test.each([1, 2, 3, 4, 5])('random actions with seed %i match the reference model', async seed => {
  const random = createSeededRandom(seed);
  let driver = await createTestSqlDriver();
  const model: Model = { setlists: [], sessions: [] };
  const usedActionNames = new Set<string>();
  let store = await openStore(driver);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const isRelaunch = random() < 0.05;
    if (isRelaunch) {
      driver = await createTestSqlDriver(driver.exportFile());
      store = await openStore(driver);
    }

    const setlist = pickItem(model.setlists, random);
    const song = setlist && pickItem(setlist.songs, random);
    const session = model.sessions.find(({ status }) => status === 'active')!;
    const candidateNames = [
      ...Object.keys(LIBRARY_ACTIONS),
      ...(setlist ? Object.keys(SETLIST_ACTIONS) : []),
      ...(song ? [...Object.keys(SONG_ACTIONS), ...Array(3).fill('startSession')] : []),
      ...(session ? [...Object.keys(SESSION_ACTIONS), ...Array(10).fill('recordScore')] : []),
    ];
    // A small library makes it likely that an action affects the active session.
    const isFull = model.setlists.length > MAX_SETLIST_COUNT;
    const actionName = isFull ? 'deleteSetlist' : pickItem(candidateNames, random);
    const text = `Step ${step}`;
    await ALL_ACTIONS[actionName]({ store, model, random, text, setlist, song, session });
    usedActionNames.add(actionName);

    const library = store.readLibrary();
    expect({ step, actionName, ...convertToModel(library) }).toEqual({
      step,
      actionName,
      ...model,
    });
    expect(findIntegrityViolations(library)).toEqual([]);
  }
  expect(usedActionNames).toEqual(new Set(Object.keys(ALL_ACTIONS)));
});
