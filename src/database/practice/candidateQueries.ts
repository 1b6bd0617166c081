import type { PracticeCalendar } from '../../model/dueDate';
import { groupBy } from '../../model/groupBy';
import { countSongsToFill } from '../../model/practicePlan';
import { type GigCopy, type PracticeCandidate, UNSCORED_RANK } from '../../model/practiceRanking';
import type { RepertoireSong } from '../../model/repertoire';
import { MAX_WEAK_SCORE, SCORES } from '../../model/score';
import { REPERTOIRE_COLUMNS } from '../repertoire/repertoireQueries';
import type { SqlConnection } from '../sqlDriver';
import { createDueCondition } from './dueQueries';

// In every statement, ?1 is today, ?2 is tomorrow and ?3 is maxGigDate.
const GIG_SONGS = `setlists CROSS JOIN songs
  ON songs.setlistId = setlists.id AND setlists.date BETWEEN ?1 AND ?3`;
const IS_INCLUDED = 'identity NOT IN excludedSongs';
const IS_ELIGIBLE = `${IS_INCLUDED} AND practiceDate IS NOT ?1 AND practiceDate IS NOT ?2`;

/**
 * Each query reads one index range, in the relative order that `planPractice` gives its songs. Only
 * the first rows of a query can therefore be in the plan.
 */
const CANDIDATE_QUERIES = [
  `FROM ${GIG_SONGS} CROSS JOIN repertoire USING (identity)
  WHERE (repertoire.lastScore <= ${MAX_WEAK_SCORE} OR ${createDueCondition('setlists.date')})
    AND ${IS_ELIGIBLE}
  ORDER BY setlists.date, coalesce(repertoire.lastScore, ${UNSCORED_RANK}), songs.position, identity`,

  ...['NULL', ...SCORES].map(
    score =>
      `FROM repertoire WHERE lastScore IS ${score} AND ${IS_ELIGIBLE} ORDER BY dueDate, identity`,
  ),

  // History from a wrong clock makes a song due, wherever its dueDate sorts it.
  ...['practiceDate', 'playDate'].map(
    column => `FROM repertoire WHERE ${column} > ?2 AND dueDate NOT NULL AND ${IS_ELIGIBLE}
    ORDER BY min(lastScore, ${MAX_WEAK_SCORE + 1}), identity`,
  ),

  // When nothing is due, a song that was scored today can be the next one.
  `FROM repertoire WHERE practiceDate IN (?1, ?2) AND ${IS_INCLUDED}
  ORDER BY iif(dueDate IS NULL OR playDate > ?2, ?2, dueDate), identity`,
];

/** Determines the first LIMIT. A list of shorter songs takes further statements. */
const SHORT_SONG_MINUTES = 3;

function deduplicateSongs(songs: readonly RepertoireSong[]): RepertoireSong[] {
  return [...new Map(songs.map(song => [song.identity, song])).values()];
}

/**
 * Returns a subset of the repertoire for which `planPractice` gives the same plan as for all songs.
 * Its size depends on `minutes`, not on the size of the library.
 */
export function listPracticeCandidates(
  db: SqlConnection,
  { today, tomorrow, maxGigDate }: PracticeCalendar,
  minutes: number,
): PracticeCandidate[] {
  const dates = [today, tomorrow, maxGigDate];

  function readFirstSongs(query: string, limit: number): RepertoireSong[] {
    const rows = db.execute<RepertoireSong>(`SELECT ${REPERTOIRE_COLUMNS} ${query} LIMIT ?4`, [
      ...dates,
      limit,
    ]);
    const isSufficient =
      rows.length < limit || countSongsToFill(deduplicateSongs(rows), minutes) <= limit;
    return isSufficient ? rows : readFirstSongs(query, 2 * limit);
  }

  const initialLimit = Math.ceil(minutes / SHORT_SONG_MINUTES);
  const songs = deduplicateSongs(
    CANDIDATE_QUERIES.flatMap(query => readFirstSongs(query, initialLimit)),
  );
  // The unary plus keeps SQLite from reading the songs' copies in every other setlist.
  const gigCopies = db.execute<GigCopy & { identity: string }>(
    `SELECT identity, songs.id AS songId, songs.position, name AS setlistName, date
    FROM ${GIG_SONGS} WHERE +identity IN (SELECT value FROM json_each(?4))
    ORDER BY date, songs.position, setlists.position`,
    [...dates, JSON.stringify(songs.map(song => song.identity))],
  );
  const copiesByIdentity = groupBy(gigCopies, copy => copy.identity);
  return songs.map(song => ({ ...song, gigCopies: copiesByIdentity.get(song.identity) ?? [] }));
}
