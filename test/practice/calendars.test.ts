import { createPracticeCalendar } from '../../src/model/dueDate';
import { createSetlistSpec, createSongFields } from '../support/storeFixtures';
import { createPracticeStore, setLocalTime } from './practiceFixtures';

const ONE_COPY = [createSetlistSpec('Friday', 'Blue Road')];
const TWO_COPIES = [...ONE_COPY, createSetlistSpec('Sunday', 'Blue Road')];

const listReasons = plan => (plan.nextDueSong ? [] : plan.suggestions.map(({ reason }) => reason));

beforeEach(() => setLocalTime('2027-01-01'));

test('a weak song scored before midnight is listed after midnight', async () => {
  const { playSong, getPlan } = await createPracticeStore(ONE_COPY);
  setLocalTime('2027-01-01', '23:59');
  await playSong(2);
  expect(listReasons(getPlan())).toEqual([]);
  setLocalTime('2027-01-02', '00:00');
  expect(listReasons(getPlan())).toMatchObject([{ kind: 'lowScore', dayCount: 1 }]);
});

test('the last score of a day decides, with the gap to the previous day in any setlist', async () => {
  const { playSong, getDueDate } = await createPracticeStore(TWO_COPIES);
  await playSong(3, { setlistIndex: 1 });
  setLocalTime('2027-01-09');
  await playSong(2);
  await playSong(5);
  expect(getDueDate()).toBe('2027-01-25');
});

test('a hint followed by Next lowers the previous score', async () => {
  const { playSong, getPlan } = await createPracticeStore(ONE_COPY);
  await playSong(4);
  setLocalTime('2027-01-03');
  await playSong(null, { hintShown: true });
  expect(listReasons(getPlan())).toEqual([{ kind: 'neededHint' }]);
});

test('a later score without the hint clears it', async () => {
  const { playSong, getDueDate } = await createPracticeStore(ONE_COPY);
  await playSong(4, { hintShown: true });
  await playSong(4);
  expect(getDueDate()).toBe('2027-01-06');
});

test('a performance restarts the interval of a ready song and counts as played', async () => {
  const { store, playSong, getSong, getPlan } = await createPracticeStore(ONE_COPY);
  await playSong(4);
  setLocalTime('2027-01-04');
  const { id: songId, identity, setlistId } = getSong();
  const sessionId = await store.startSession(setlistId, 'perform', [songId]);
  await store.savePerformance(sessionId, {
    order: store.getSession(sessionId),
    entries: [{ songId, identity, outcome: 'performed' }],
    times: [],
    status: 'finished',
  });
  setLocalTime('2027-01-08');
  expect(listReasons(getPlan())).toEqual([]);
  setLocalTime('2027-01-09');
  expect(listReasons(getPlan())).toEqual([{ kind: 'stale', dayCount: 5 }]);
});

describe('after the clock is set back', () => {
  async function scoreOn(date) {
    const fixture = await createPracticeStore(ONE_COPY);
    setLocalTime(date);
    await fixture.store.recordPlayTime(await fixture.playSong(5), 600_000);
    setLocalTime('2027-01-01');
    return fixture;
  }

  test('a song scored two days ahead is due', async () => {
    const { getPlan } = await scoreOn('2027-01-03');
    expect(listReasons(getPlan())).toEqual([{ kind: 'due' }]);
  });

  test('a song scored one day ahead, as before a flight west, is not due', async () => {
    const { getPlan } = await scoreOn('2027-01-02');
    expect(listReasons(getPlan())).toEqual([]);
  });

  test('a new score replaces the one from the future', async () => {
    const { playSong, getDueDate } = await scoreOn('2031-06-01');
    await playSong(4);
    expect(getDueDate()).toBe('2027-01-06');
  });

  test('the week has no minutes or songs from the future', async () => {
    const { store } = await scoreOn('2027-01-03');
    expect(store.getPracticeWeek('2027-01-01')).toMatchObject({
      days: Array(7).fill({ minutes: 0 }),
      playedCount: 0,
    });
  });
});

test('a renamed song keeps its due date', async () => {
  const { store, playSong, getSong, getPlan } = await createPracticeStore(ONE_COPY);
  await playSong(5);
  await store.saveSong(getSong().id, createSongFields({ title: 'Red Road' }));
  expect(getPlan().nextDueSong).toEqual({ title: 'Red Road', dueDate: '2027-01-11' });
});

test('deleting a setlist leaves the due date from the other setlists', async () => {
  const { store, setlistIds, playSong, getDueDate } = await createPracticeStore(TWO_COPIES);
  await playSong(3);
  setLocalTime('2027-01-02');
  await playSong(5, { setlistIndex: 1 });
  await store.deleteSetlist(setlistIds[1]);
  expect(getDueDate()).toBe('2027-01-03');
});

test('Reset scores brings a song back without a score', async () => {
  const { store, setlistIds, playSong, getPlan } = await createPracticeStore(ONE_COPY);
  await playSong(5);
  setLocalTime('2027-01-02');
  await store.resetScores(setlistIds[0]);
  expect(listReasons(getPlan())).toEqual([{ kind: 'unscored' }]);
});

test.each([
  ['2026-12-31', 'new'],
  ['2027-01-01', 'gig'],
  ['2027-01-15', 'gig'],
  ['2027-01-16', 'new'],
])('on 1 January, a new song in a gig on %s has the reason %s', async (date, kind) => {
  const { getPlan } = await createPracticeStore([{ ...ONE_COPY[0], date }]);
  expect(listReasons(getPlan())).toMatchObject([{ kind }]);
});

test('an excluded song is not listed until it is included again', async () => {
  const { store, getSong, getPlan } = await createPracticeStore(TWO_COPIES);
  await store.setSongExcluded(getSong().identity, true);
  expect(getPlan().suggestions).toHaveLength(0);
  await store.setSongExcluded(getSong().identity, false);
  expect(getPlan().suggestions).toHaveLength(1);
});

test('a ready song counts as overdue from its due date', async () => {
  const { store, setlistIds, playSong } = await createPracticeStore(ONE_COPY);
  await playSong(5);
  const countOn = date => store.countOverdueSongs(setlistIds, createPracticeCalendar(date))[0];
  expect([countOn('2027-01-10'), countOn('2027-01-11')]).toEqual([0, 1]);
});

test('the week sums the play time of each of the last seven days', async () => {
  const { store, playSong } = await createPracticeStore(ONE_COPY);
  for (const date of ['2027-01-01', '2027-01-02', '2027-01-08', '2027-01-08']) {
    setLocalTime(date);
    await store.recordPlayTime(await playSong(4), 300_000);
  }
  expect(store.getPracticeWeek('2027-01-08')).toMatchObject({
    days: [5, 0, 0, 0, 0, 0, 10].map(minutes => ({ minutes })),
    playedCount: 3,
  });
});
