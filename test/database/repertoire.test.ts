import type { Store } from '../../src/database/store';
import type { Score } from '../../src/model/score';
import type { Song } from '../../src/model/song';
import { SHARED_SONG_SETLISTS } from '../support/sharedSongSetlists';
import { createSetlistSpec, createTestStore } from '../support/storeFixtures';

async function createSharedSong() {
  const store = await createTestStore(SHARED_SONG_SETLISTS);
  const listCopies = () =>
    store.listSetlists().flatMap(({ id }) => store.listSongs(id).slice(0, 1));
  return { store, listCopies, copies: listCopies() };
}

async function scoreSong(
  store: Store,
  song: Song,
  score: Score,
  setlistId: string | null = song.setlistId,
) {
  const sessionId = await store.startSession(setlistId, setlistId ? 'retry' : 'single', [song.id]);
  await store.recordScore(sessionId, song.id, score, false);
}

function listHistoryScores(store: Store, songId: string) {
  return store
    .getSongHistory(store.getSong(songId)!.identity, 8)
    .recentScores.map(entry => entry.score);
}

afterEach(() => jest.useRealTimers());

test.each([
  ['all', 'title', ['Anchor', 'Blue Road', 'Low Tide']],
  ['all', 'artist', ['Low Tide', 'Blue Road', 'Anchor']],
  ['all', 'key', ['Low Tide', 'Blue Road', 'Anchor']],
  ['all', 'bpm', ['Blue Road', 'Low Tide', 'Anchor']],
  ['all', 'score', ['Blue Road', 'Low Tide', 'Anchor']],
  ['all', 'lastPlayed', ['Blue Road', 'Anchor', 'Low Tide']],
  ['weak', 'title', ['Blue Road']],
  ['new', 'title', ['Anchor']],
] as const)('%s songs by %s are %j', async (filter, sort, expectedTitles) => {
  const { store, copies } = await createSharedSong();
  await scoreSong(store, copies[0], 3);
  expect(store.listRepertoireItems(filter, sort, 30).map(song => song.title)).toEqual(
    expectedTitles,
  );
});

test('titles sort by word and number, ignoring case, accents and punctuation', async () => {
  const titles = ['(Almost) Home', 'été', 'I Will', 'Imagine', 'Reel', 'reel 2', 'Reel 10'];
  const store = await createTestStore([createSetlistSpec('Friday', ...[...titles].reverse())]);
  expect(store.listRepertoire().map(song => song.title)).toEqual(titles);
});

test('a score inside a setlist stays in its row', async () => {
  const { store, copies, listCopies } = await createSharedSong();
  await scoreSong(store, copies[1], 5);
  expect(listCopies().map(copy => copy.lastScore)).toEqual([2, 5, null]);
});

test('a score outside any setlist sets every copy', async () => {
  const { store, copies, listCopies } = await createSharedSong();
  await scoreSong(store, copies[1], 5, null);
  expect(listCopies().map(copy => copy.lastScore)).toEqual([5, 5, 5]);
});

test('a score given while the clock was ahead does not stay the latest', async () => {
  const { store, copies } = await createSharedSong();
  jest.useFakeTimers({ now: new Date('2040-01-01T12:00') });
  await scoreSong(store, copies[0], 1);
  jest.setSystemTime(new Date('2027-01-08T12:00'));
  await scoreSong(store, copies[1], 5);
  expect(store.getRepertoireSong(copies[0].identity)).toMatchObject({
    lastScore: 5,
    playDate: '2027-01-08',
    dueDate: '2027-01-18',
  });
  expect(listHistoryScores(store, copies[0].id)).toEqual([1, 5]);
});

test('a song is unscored once every copy is reset', async () => {
  const { store, copies } = await createSharedSong();
  await store.resetScores(copies[0].setlistId);
  expect(store.getRepertoireSong(copies[0].identity)?.lastScore).toBe(4);
  await store.resetScores(copies[1].setlistId);
  expect(store.getRepertoireSong(copies[0].identity)?.lastScore).toBeNull();
});

test('history follows a rename in all setlists', async () => {
  const { store, copies } = await createSharedSong();
  await scoreSong(store, copies[1], 3);
  await scoreSong(store, copies[2], 4, null);
  await store.saveSong(copies[0].id, { ...copies[0], title: 'Red Road' }, 'allSetlists');
  expect(listHistoryScores(store, copies[0].id)).toEqual([3, 4]);
});

test('a copy that is renamed alone takes only the scores given in its setlist', async () => {
  const { store, copies } = await createSharedSong();
  await scoreSong(store, copies[0], 3);
  await scoreSong(store, copies[0], 4, null);
  await store.saveSong(copies[0].id, { ...copies[0], title: 'Blue Road (slow)' });
  expect(listHistoryScores(store, copies[0].id)).toEqual([3]);
  expect(listHistoryScores(store, copies[1].id)).toEqual([4]);
});

test('history survives the deletion of one copy', async () => {
  const { store, copies } = await createSharedSong();
  await scoreSong(store, copies[0], 3);
  await store.deleteSongs([copies[0].id]);
  expect(listHistoryScores(store, copies[1].id)).toEqual([3]);
});

test('song ids hold a last copy only when they include every copy', async () => {
  const { store, copies } = await createSharedSong();
  const songIds = copies.map(copy => copy.id);
  expect(store.listLastCopies(songIds.slice(1))).toEqual([]);
  expect(store.listLastCopies(songIds)).toMatchObject([{ title: 'Blue Road' }]);
});

test('copies are listed with coming gigs first and past gigs last', async () => {
  const dates = ['2027-01-08', '2027-02-01', undefined, '2027-01-07', '2026-12-01'];
  const store = await createTestStore(
    [...dates].reverse().map(date => ({ ...createSetlistSpec('Gig', 'A'), date })),
  );
  const copies = store.listSongCopies(store.listRepertoire()[0].identity, '2027-01-08');
  expect(copies.map(copy => copy.setlist.date ?? undefined)).toEqual(dates);
});
