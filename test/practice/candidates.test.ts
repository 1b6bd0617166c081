import { buildLibrary } from '../../dev/library/buildLibrary';
import { createSeededRandom, pickItem } from '../../dev/library/seededRandom';
import { openStore } from '../../src/database/openStore';
import { createPracticeCalendar, isDue } from '../../src/model/dueDate';
import { addCalendarDays } from '../../src/model/localDate';
import { planPractice } from '../../src/model/practicePlan';
import { createTestStore } from '../support/storeFixtures';
import { createTestSqlDriver } from '../support/testSqlDriver';
import { CALENDAR } from './practiceFixtures';

const SEEDS = Array.from({ length: 24 }, (_value, index) => index + 1);

/** Even seeds give a backlog with wrong clocks. Odd seeds give a library with little or nothing due. */
function generateRandomLibrary(seed) {
  const random = createSeededRandom(seed);
  const pick = items => pickItem(items, random);
  const hasBacklog = seed % 2 === 0;
  const pickDate = offsets => addCalendarDays(CALENDAR.today, pick(offsets));
  const createSong = () => ({
    title: `Song ${Math.floor(random() * 120)}`,
    lengthSeconds: pick([null, 1, 30, 200, 400]),
    lastScore: pick([null, null, 2, 5]),
  });
  const specs = Array.from({ length: 6 }, () => ({
    name: `Set ${random()}`,
    date: random() < 0.3 ? pickDate([-1, 0, 3, 3, 14, 15]) : null,
    songs: Array.from({ length: pick([3, 40]) }, createSong),
    sessionCount: hasBacklog ? pick([0, 1, 2]) : 1,
  }));
  const library = buildLibrary(specs, seed);
  const scores = hasBacklog
    ? pick([
        [1, 2, 3, 4, 5],
        [4, 5],
      ])
    : [4, 5];
  for (const entry of library.sessionEntries) {
    entry.outcome = hasBacklog
      ? pick(['scored', 'scored', 'scored', 'performed', 'skipped'])
      : 'scored';
    entry.score = entry.outcome === 'scored' ? pick(scores) : null;
    entry.hintShown = hasBacklog && random() < 0.2;
    entry.date = pickDate(
      hasBacklog ? [-70, -30, -12, -9, -5, -2, -1, 0, 1, 2, 400] : [-2, -1, 0, 1],
    );
  }
  const identities = [...new Set(library.songs.map(song => song.identity))];
  library.excludedSongs = identities.filter(() => random() < 0.1).map(identity => ({ identity }));
  return library;
}

function listAllCandidates(store, { setlists, songs, excludedSongs }, { today, maxGigDate }) {
  const gigCopies = setlists
    .filter(({ date }) => date !== null && date >= today && date <= maxGigDate)
    .flatMap(({ id, name, date }) =>
      songs
        .filter(song => song.setlistId === id)
        .map(song => ({ ...song, songId: song.id, setlistName: name, date })),
    )
    .sort((a, b) => a.date.localeCompare(b.date) || a.position - b.position);
  return [...new Set(songs.map(song => song.identity))]
    .filter(identity => !excludedSongs.some(song => song.identity === identity))
    .map(identity => ({
      ...store.getRepertoireSong(identity),
      gigCopies: gigCopies.filter(copy => copy.identity === identity),
    }));
}

test.each(SEEDS)('with seed %i, the candidates give the same plan as all songs', async seed => {
  const library = generateRandomLibrary(seed);
  const store = await createTestStore();
  await store.replaceLibrary(library);

  for (const dayOffset of [0, 4, 20, 500]) {
    const calendar = createPracticeCalendar(addCalendarDays(CALENDAR.today, dayOffset));
    const allSongs = listAllCandidates(store, library, calendar);
    for (const minutes of [10, 20, 60]) {
      expect(
        planPractice(store.listPracticeCandidates(calendar, minutes), calendar, minutes),
      ).toEqual(planPractice(allSongs, calendar, minutes));
    }
  }
});

test('the overdue count agrees with isDue', async () => {
  const store = await createTestStore();
  await store.replaceLibrary(generateRandomLibrary(2));
  const setlistIds = store.listSetlists().map(setlist => setlist.id);
  const expectedCounts = setlistIds.map(
    id =>
      store.listSongProgress(id).filter(song => song.copyScore > 3 && isDue(song, CALENDAR)).length,
  );
  expect(store.countOverdueSongs(setlistIds, CALENDAR)).toEqual(expectedCounts);
});

test('of 300 new songs, 20 minutes read 7', async () => {
  const songs = Array.from({ length: 300 }, (_value, index) => ({ title: `Song ${index}` }));
  const store = await createTestStore([{ name: 'All', songs }]);
  expect(store.listPracticeCandidates(CALENDAR, 20)).toHaveLength(7);
});

test('no statement of the plan or the week scans a table', async () => {
  const driver = await createTestSqlDriver();
  const store = await openStore(driver);
  const recordStatement = jest.fn(() => false);
  driver.failStatements(recordStatement);
  store.listPracticeCandidates(CALENDAR, 20);
  store.getPracticeWeek(CALENDAR.today);
  driver.clearFailures();

  const db = await driver.openConnection();
  const steps = recordStatement.mock.calls.flatMap(([sql]) =>
    db.execute(`EXPLAIN QUERY PLAN ${sql}`),
  );
  const scans = steps.map(step => step.detail).filter(detail => detail.startsWith('SCAN'));
  expect(scans).toEqual([expect.stringMatching(/^SCAN json_each/)]);
});
