// The times of simulated events also serve as their sequences.
import type { Library } from '../../src/model/library';
import { formatLocalDate, type LocalDate } from '../../src/model/localDate';
import { createPlayOrder, type SetlistMode } from '../../src/model/playOrder';
import type { Score } from '../../src/model/score';
import type { SessionEntry } from '../../src/model/session';
import type { Song } from '../../src/model/song';
import { createId, type Random } from './seededRandom';

const MODE_CYCLE: SetlistMode[] = ['inOrder', 'retry', 'shuffle', 'inOrder', 'retry', 'hard'];
const DAY_MS = 24 * 60 * 60 * 1000;
const SONG_DURATION_MS = 4 * 60 * 1000;

type Outcome = Pick<SessionEntry, 'outcome' | 'score' | 'hintShown'>;

interface SessionSpec {
  mode: SetlistMode;
  startMs: number;
  createOutcome(song: Song): Outcome;
}

/** Scores rise with `skill`, from 0 to 1. */
function simulateOutcome(song: Song, skill: number, random: Random): Outcome {
  const difficulty = (song.title.length % 4) * 0.55;
  const score = Math.round(2.4 + 2 * skill - difficulty + random());
  const isSkipped = random() < 0.06;
  return {
    outcome: isSkipped ? 'skipped' : 'scored',
    score: isSkipped ? null : (Math.min(Math.max(score, 1), 5) as Score),
    hintShown: song.hint !== '' && random() > skill,
  };
}

function addSession(
  library: Library,
  songs: Song[],
  { mode, startMs, createOutcome }: SessionSpec,
  random: Random,
): void {
  const songsById = new Map(songs.map(song => [song.id, song]));
  const songOrder = createPlayOrder(songs, mode, random);
  const durationMs = songOrder.length * SONG_DURATION_MS;
  const sessionId = createId(random);

  library.sessions.push({
    id: sessionId,
    setlistId: songs[0]!.setlistId,
    mode,
    songOrder,
    currentIndex: songOrder.length - 1,
    retraceCount: 0,
    requestedSongIds: [],
    status: 'finished',
    sequence: startMs,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationMs).toISOString(),
  });
  library.playTimes.push({
    sessionId,
    date: formatLocalDate(new Date(startMs)),
    sectionId: '',
    durationMs,
  });
  songOrder.forEach((songId, position) => {
    const song = songsById.get(songId)!;
    const outcome = createOutcome(song);
    const time = new Date(startMs + (position + 1) * SONG_DURATION_MS);
    library.sessionEntries.push({
      ...outcome,
      sessionId,
      songId,
      identity: song.identity,
      position,
      title: song.title,
      previousScore: song.lastScore,
      sectionId: '',
      sectionName: '',
      sequence: time.getTime(),
      at: time.toISOString(),
      date: formatLocalDate(time),
    });
    if (outcome.score !== null) {
      song.lastScore = outcome.score;
      song.scoreSequence = time.getTime();
    }
  });
}

/** Adds finished practice sessions of one setlist's `songs` to `library`. */
export function simulateSessions(
  library: Library,
  songs: Song[],
  { sessionCount, historyDayCount }: { sessionCount: number; historyDayCount: number },
  random: Random,
): void {
  for (let index = 0; index < sessionCount; index += 1) {
    const skill = index / sessionCount;
    const plannedMode = MODE_CYCLE[index % MODE_CYCLE.length]!;
    const spec: SessionSpec = {
      mode: createPlayOrder(songs, plannedMode, random).length > 0 ? plannedMode : 'inOrder',
      startMs: Math.round(Date.now() - historyDayCount * DAY_MS * (1 - skill)),
      createOutcome: song => simulateOutcome(song, skill, random),
    };
    addSession(library, songs, spec, random);
  }
}

export function simulatePerformance(
  library: Library,
  songs: Song[],
  date: LocalDate,
  random: Random,
): void {
  const spec: SessionSpec = {
    mode: 'perform',
    startMs: new Date(`${date}T20:30`).getTime(),
    createOutcome: () => ({ outcome: 'performed', score: null, hintShown: false }),
  };
  addSession(library, songs, spec, random);
}
