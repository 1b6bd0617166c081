import { createId, createSeededRandom, pickItem } from '../../dev/library/seededRandom';
import { getRotationColor } from '../../src/model/setlist';
import { shuffleItems } from '../../src/model/shuffle';
import type { Version1Library } from '../../src/model/version1/librarySchema';

const TITLES = [
  'Blue Road',
  'blue road!',
  'Salt & Smoke',
  'Salt and Smoke',
  '?!',
  '夜',
  '🎸'.repeat(120),
];
const ARTISTS = ['', 'Fen', 'FEN', "O'Neill"];
const NOTES = ['', 'G    C\n  Down by the "river"', '=1+1; DROP TABLE songs', '♭'.repeat(4000)];
const SCORES = [null, 1, 2, 3, 4, 5] as const;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Has copies, empty setlists, entries of deleted songs, an erratic clock and an active session. */
export function generateVersion1Library(seed: number): Version1Library {
  const random = createSeededRandom(seed);
  const pick = items => pickItem(items, random);
  const pickCount = (max: number) => Math.floor(random() * (max + 1));
  const pickTime = () => new Date(Math.floor(random() * 100 * YEAR_MS)).toISOString();

  const createSong = (setlistId: string, position: number) => ({
    id: createId(random),
    setlistId,
    position,
    title: pick(TITLES),
    artist: pick(ARTISTS),
    startChord: pick(['', 'Am7/G']),
    key: pick(['', 'Bb', 'A#', 'a-Moll', 'open D']),
    bpm: pick([null, 20, 96, 300]),
    hint: pick(['', 'Bass first']),
    notes: pick(NOTES),
    lastScore: pick(SCORES),
    updatedAt: pickTime(),
  });

  function createEntry(sessionId: string, songId: string, position: number) {
    const score = pick(SCORES);
    return {
      sessionId,
      songId,
      position,
      title: pick(TITLES),
      outcome: score === null ? pick(['pending', 'skipped']) : 'scored',
      score,
      previousScore: pick(SCORES),
      hintShown: random() < 0.3,
      at: pickTime(),
    };
  }

  const setlists = Array.from({ length: 1 + pickCount(4) }, (_value, position) => ({
    id: createId(random),
    name: pick(['Friday', 'Friday (copy)', 'é'.repeat(60)]),
    color: getRotationColor(position),
    position,
    createdAt: pickTime(),
    updatedAt: pickTime(),
  }));
  const songs = setlists.flatMap(({ id }, index) =>
    Array.from({ length: pickCount(6) + Number(index === 0) }, (_value, position) =>
      createSong(id, position),
    ),
  );

  function createSession(status: string) {
    const { setlistId } = pick(songs);
    const songIds = songs.filter(song => song.setlistId === setlistId).map(song => song.id);
    const deletedIds = status === 'active' ? [] : [createId(random)];
    const songOrder = shuffleItems([...songIds, ...deletedIds], random);
    return {
      id: createId(random),
      setlistId,
      mode: pick(['inOrder', 'shuffle', 'hard', 'retry']),
      songOrder,
      currentIndex: pickCount(songOrder.length - 1),
      status,
      startedAt: pickTime(),
      endedAt: status === 'active' ? null : pickTime(),
    };
  }

  const statuses = Array.from({ length: pickCount(8) }, () => pick(['finished', 'abandoned']));
  const sessions = [...statuses, 'active'].map(createSession);
  const sessionEntries = sessions.flatMap(({ id, songOrder }) =>
    songOrder.filter(() => random() < 0.7).map((songId, index) => createEntry(id, songId, index)),
  );
  // The order in which both versions read them.
  songs.sort((a, b) => a.setlistId.localeCompare(b.setlistId));
  sessionEntries.sort((a, b) => a.sessionId.localeCompare(b.sessionId));
  return { setlists, songs, sessions, sessionEntries };
}
