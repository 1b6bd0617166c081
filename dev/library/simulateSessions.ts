import type { Library } from '../../src/model/library';
import { formatLocalDate } from '../../src/model/localDate';
import { createPlayOrder, type SetlistMode } from '../../src/model/playOrder';
import type { Score } from '../../src/model/score';
import type { Song } from '../../src/model/song';
import { createId, type Random } from './seededRandom';

const MODE_CYCLE: SetlistMode[] = ['inOrder', 'retry', 'shuffle', 'inOrder', 'retry', 'hard'];
const DAY_MS = 24 * 60 * 60 * 1000;
const SONG_DURATION_MS = 4 * 60 * 1000;

/** Scores rise with `skill`, from 0 to 1. Null is a skipped song. */
function simulateScore(song: Song, skill: number, random: Random): Score | null {
  const difficulty = (song.title.length % 4) * 0.55;
  const score = Math.round(2.4 + 2 * skill - difficulty + random());
  return random() < 0.06 ? null : (Math.min(Math.max(score, 1), 5) as Score);
}

/** Adds finished sessions of one setlist's `songs` to `library`. Their times serve as sequences. */
export function simulateSessions(
  library: Library,
  songs: Song[],
  { sessionCount, historyDayCount }: { sessionCount: number; historyDayCount: number },
  random: Random,
): void {
  const songsById = new Map(songs.map(song => [song.id, song]));
  for (let index = 0; index < sessionCount; index += 1) {
    const skill = index / sessionCount;
    const plannedMode = MODE_CYCLE[index % MODE_CYCLE.length]!;
    const hasSongs = createPlayOrder(songs, plannedMode, random).length > 0;
    const mode = hasSongs ? plannedMode : 'inOrder';
    const songOrder = createPlayOrder(songs, mode, random);
    const startMs = Math.round(Date.now() - historyDayCount * DAY_MS * (1 - skill));
    const getTimeAfter = (songCount: number): Date =>
      new Date(startMs + songCount * SONG_DURATION_MS);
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
      startedAt: getTimeAfter(0).toISOString(),
      endedAt: getTimeAfter(songOrder.length).toISOString(),
    });
    library.playTimes.push({
      sessionId,
      date: formatLocalDate(getTimeAfter(0)),
      sectionId: '',
      durationMs: songOrder.length * SONG_DURATION_MS,
    });
    songOrder.forEach((songId, position) => {
      const song = songsById.get(songId)!;
      const score = simulateScore(song, skill, random);
      const time = getTimeAfter(position + 1);
      library.sessionEntries.push({
        sessionId,
        songId,
        identity: song.identity,
        position,
        title: song.title,
        outcome: score === null ? 'skipped' : 'scored',
        score,
        previousScore: song.lastScore,
        hintShown: song.hint !== '' && random() > skill,
        sectionId: '',
        sectionName: '',
        sequence: time.getTime(),
        at: time.toISOString(),
        date: formatLocalDate(time),
      });
      if (score !== null) {
        song.lastScore = score;
        song.scoreSequence = time.getTime();
      }
    });
  }
}
