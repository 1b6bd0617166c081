import { createSeededRandom, pickItem } from '../../dev/library/seededRandom';
import { openStore } from '../../src/database/openStore';
import { WRITE_OPERATIONS } from '../../src/database/operations';
import { createTestSqlDriver } from '../support/testSqlDriver';
import { copyThroughBackup } from './backupRoundTrip';
import { type ActionContext, createActionContext } from './model/actionContext';
import { getExpectedState, getStoredState } from './model/comparableState';
import { IMPORT_ACTIONS } from './model/importActions';
import type { Model } from './model/referenceModel';
import * as sessionActions from './model/sessionActions';
import { LIBRARY_ACTIONS, SETLIST_ACTIONS } from './model/setlistActions';
import { MOVE_ACTIONS, SONG_ACTIONS } from './model/songActions';

const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 4);
const STEP_COUNT = 200;
/** A small library makes it likely that an action affects the active session. */
const MAX_SETLIST_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

/** A group occurs in the result as often as its weight. */
function listActionGroups({ model, setlist, otherSetlist, song, session }: ActionContext) {
  if (model.setlists.length > MAX_SETLIST_COUNT) {
    return [{ deleteSetlist: SETLIST_ACTIONS.deleteSetlist }];
  }
  const isPerformance = session?.mode === 'perform';
  return [
    [LIBRARY_ACTIONS, 1],
    [SETLIST_ACTIONS, setlist && 5],
    [SONG_ACTIONS, song && 6],
    [IMPORT_ACTIONS, song && 2],
    [MOVE_ACTIONS, song && otherSetlist && 2],
    [sessionActions.START_ACTIONS, song && (session ? 1 : 8)],
    [sessionActions.SESSION_ACTIONS, session && 8],
    [
      isPerformance ? sessionActions.PERFORM_ACTIONS : sessionActions.PRACTICE_ACTIONS,
      session && 8,
    ],
    [sessionActions.END_ACTIONS, session && 1],
    [sessionActions.SUMMARY_ACTIONS, !session && model.sessions.length > 0 && 2],
  ].flatMap(([actions, weight]) => Array(weight || 0).fill(actions));
}

async function openDatabase(fileBytes?: Uint8Array) {
  const driver = await createTestSqlDriver(fileBytes);
  const store = await openStore(driver);
  const connection = await driver.openConnection();
  const readRepertoire = () => connection.execute('SELECT * FROM repertoire ORDER BY identity');
  return { driver, store, readRepertoire };
}

async function runRandomActions(seed: number) {
  const random = createSeededRandom(seed);
  const model: Model = { setlists: [], sessions: [], excludedGroups: new Set(), tick: 0 };
  const restored = await openDatabase();
  let database = await openDatabase();

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const isRelaunch = random() < 0.05;
    if (isRelaunch) {
      database = await openDatabase(database.driver.exportFile());
    }
    // No order of events may depend on the clock.
    jest.setSystemTime(Date.UTC(2027, 0) + Math.floor(random() * 30 * DAY_MS));
    const context = createActionContext(database.store, model, random, String(step));
    const actions = pickItem(listActionGroups(context), random);
    const actionName = pickItem(Object.keys(actions), random);
    const label = `seed ${seed}, step ${step}: ${actionName}`;

    await actions[actionName](context);

    const library = database.store.readLibrary();
    const repertoire = database.readRepertoire();
    expect({ [label]: getStoredState(library, repertoire) }).toHaveProperty(
      [label],
      getExpectedState(model),
    );
    // A restore validates every row, and rebuilds the repertoire table.
    const restoredLibrary = await copyThroughBackup(database.store, restored.store);
    expect({ [label]: [library, repertoire] }).toHaveProperty(
      [label],
      [restoredLibrary, restored.readRepertoire()],
    );
  }
}

test(
  'after every random write, the Store matches the reference model and its own backup',
  async () => {
    jest.useFakeTimers();
    const writeNames = Object.keys(WRITE_OPERATIONS);
    writeNames.forEach(name => jest.spyOn(WRITE_OPERATIONS, name));

    for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
      await runRandomActions(seed);
    }

    const unusedWriteNames = writeNames.filter(
      name => WRITE_OPERATIONS[name].mock.calls.length === 0,
    );
    expect(unusedWriteNames).toEqual([]);
  },
  SEED_COUNT * 30_000,
);
