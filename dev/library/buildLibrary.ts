import uuid from 'react-native-uuid';

import type { Library } from '../../src/model/library';
import { createPlayOrder } from '../../src/model/playOrder';
import type { Score } from '../../src/model/score';
import type { SessionMode } from '../../src/model/session';
import { getRotationColor, type SetlistColor } from '../../src/model/setlist';
import type { Song } from '../../src/model/song';
import { createSeededRandom, type Random } from './seededRandom';

export interface SetlistSpec {
  name: string;
  color?: SetlistColor;
  songs: (Pick<Song, 'title'> & Partial<Song>)[];
  /** The number of past sessions to simulate. They set the songs' scores. */
  sessionCount?: number;
}

const EMPTY_FIELDS = { artist: '', startChord: '', key: '', bpm: null, hint: '', notes: '' };
const MODE_CYCLE: SessionMode[] = ['inOrder', 'retry', 'shuffle', 'inOrder', 'retry', 'hard'];
const HISTORY_DURATION_MS = 24 * 24 * 60 * 60 * 1000;
const SONG_DURATION_MS = 4 * 60 * 1000;

function createId(random: Random): string {
  return uuid.v4({ random: Array.from({ length: 16 }, () => Math.floor(random() * 256)) });
}

/** Scores rise with `skill`, from 0 to 1. Null is a skipped song. */
function simulateScore(song: Song, skill: number, random: Random): Score | null {
  const difficulty = (song.title.length % 4) * 0.55;
  const score = Math.round(2.4 + 2 * skill - difficulty + random());
  return random() < 0.06 ? null : (Math.min(Math.max(score, 1), 5) as Score);
}

function simulateSessions(library: Library, songs: Song[], count: number, random: Random): void {
  const songsById = new Map(songs.map(song => [song.id, song]));
  for (let index = 0; index < count; index += 1) {
    const skill = index / count;
    const plannedMode = MODE_CYCLE[index % MODE_CYCLE.length]!;
    const hasSongs = createPlayOrder(songs, plannedMode, random).length > 0;
    const mode = hasSongs ? plannedMode : 'inOrder';
    const songOrder = createPlayOrder(songs, mode, random);
    const startMs = Date.now() - HISTORY_DURATION_MS * (1 - skill);
    const getTimeAfter = (songCount: number): string =>
      new Date(startMs + songCount * SONG_DURATION_MS).toISOString();
    const sessionId = createId(random);

    library.sessions.push({
      id: sessionId,
      setlistId: songs[0]!.setlistId,
      mode,
      songOrder,
      currentIndex: songOrder.length - 1,
      status: 'finished',
      startedAt: getTimeAfter(0),
      endedAt: getTimeAfter(songOrder.length),
    });
    songOrder.forEach((songId, position) => {
      const song = songsById.get(songId)!;
      const score = simulateScore(song, skill, random);
      library.sessionEntries.push({
        sessionId,
        songId,
        position,
        title: song.title,
        outcome: score === null ? 'skipped' : 'scored',
        score,
        previousScore: song.lastScore,
        hintShown: song.hint !== '' && random() > skill,
        at: getTimeAfter(position + 1),
      });
      song.lastScore = score ?? song.lastScore;
    });
  }
}

/** Builds a valid library. The same `seed` gives the same ids and scores. */
export function buildLibrary(specs: readonly SetlistSpec[], seed = 1): Library {
  const random = createSeededRandom(seed);
  const library: Library = { setlists: [], songs: [], sessions: [], sessionEntries: [] };
  const updatedAt = new Date(Date.now() - HISTORY_DURATION_MS).toISOString();

  specs.forEach((spec, setlistIndex) => {
    const setlistId = createId(random);
    library.setlists.push({
      id: setlistId,
      name: spec.name,
      color: spec.color ?? getRotationColor(setlistIndex),
      position: setlistIndex,
      createdAt: updatedAt,
      updatedAt,
    });
    const songs = spec.songs.map((fields, position): Song => {
      const id = createId(random);
      return { ...EMPTY_FIELDS, lastScore: null, ...fields, id, setlistId, position, updatedAt };
    });
    library.songs.push(...songs);
    simulateSessions(library, songs, spec.sessionCount ?? 0, random);
  });
  return library;
}
