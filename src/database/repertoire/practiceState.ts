import { getDueDate, type LastPractice } from '../../model/dueDate';
import type { PracticeState } from '../../model/repertoire';
import type { Song } from '../../model/song';
import type { SqlConnection } from '../sqlDriver';

interface HistoryRow
  extends
    Pick<
      PracticeState,
      'lastScore' | 'practiceScore' | 'practiceDate' | 'neededHint' | 'playSequence'
    >,
    Pick<LastPractice, 'previousDate' | 'performanceDate'> {}

const LATEST_SCORED_COPY =
  'lastScore NOT NULL ORDER BY scoreSequence DESC, editSequence DESC, id DESC LIMIT 1';

// Every subquery seeks to the end of an index range, so the cost does not grow with the history.
const FROM_ENTRIES = 'FROM sessionEntries WHERE identity = song.value';
const SELECT_HISTORIES = `SELECT
    (SELECT lastScore FROM songs WHERE identity = song.value AND ${LATEST_SCORED_COPY}) AS lastScore,
    practice.score AS practiceScore,
    practice.date AS practiceDate,
    (SELECT date ${FROM_ENTRIES} AND outcome = 'scored' AND date < practice.date
      ORDER BY sequence DESC LIMIT 1) AS previousDate,
    EXISTS (SELECT 1 ${FROM_ENTRIES} AND outcome IN ('scored', 'skipped')
      AND sequence >= practice.sequence AND hintShown) AS neededHint,
    performance.date AS performanceDate,
    coalesce(performance.sequence, practice.sequence) AS playSequence
  FROM json_each(?) AS song
  LEFT JOIN sessionEntries AS practice
    ON practice.identity = song.value AND practice.outcome = 'scored'
    AND practice.sequence = (SELECT max(sequence) ${FROM_ENTRIES} AND outcome = 'scored')
  LEFT JOIN sessionEntries AS performance
    ON performance.identity = song.value AND performance.outcome = 'performed'
    AND performance.sequence = (SELECT max(sequence) ${FROM_ENTRIES} AND outcome = 'performed')
    AND performance.sequence > coalesce(practice.sequence, -1)
  GROUP BY song.key ORDER BY song.key`;

function createPracticeState(row: HistoryRow): PracticeState {
  const {
    lastScore,
    practiceScore,
    practiceDate,
    neededHint,
    playSequence,
    previousDate,
    performanceDate,
  } = row;
  const dueDate =
    lastScore !== null && practiceScore !== null && practiceDate !== null
      ? getDueDate({
          score: practiceScore,
          date: practiceDate,
          neededHint: neededHint === 1,
          previousDate,
          performanceDate,
        })
      : null;
  const playDate = performanceDate ?? practiceDate;
  return { lastScore, practiceScore, practiceDate, neededHint, playDate, playSequence, dueDate };
}

/** Computes a state for each of `identities`, in the same order. */
export function computePracticeStates(
  db: SqlConnection,
  identities: readonly string[],
): PracticeState[] {
  return db
    .execute<HistoryRow>(SELECT_HISTORIES, [JSON.stringify(identities)])
    .map(createPracticeState);
}

/** Updates the repertoire after a write that changed only scores or history. */
export function refreshPracticeStates(db: SqlConnection, identities: readonly string[]): void {
  computePracticeStates(db, identities).forEach((state, index) => {
    const assignments = Object.keys(state).map(column => `${column} = ?`);
    db.execute(`UPDATE repertoire SET ${assignments.join()} WHERE identity = ?`, [
      ...Object.values(state),
      identities[index]!,
    ]);
  });
}

/** Returns the most recently given score among a song's copies. */
export function getSongScore(
  db: SqlConnection,
  identity: string,
): Pick<Song, 'lastScore' | 'scoreSequence'> {
  const [copy] = db.execute<Song>(
    `SELECT lastScore, scoreSequence FROM songs WHERE identity = ? AND ${LATEST_SCORED_COPY}`,
    [identity],
  );
  return copy ?? { lastScore: null, scoreSequence: 0 };
}
