import type { LocalDate } from '../../model/localDate';
import type { SongCopy, SongHistory, SongReference } from '../../model/repertoire';
import type { SetlistItem } from '../../model/setlist';
import type { Song, SongFields } from '../../model/song';
import { getUsualValues } from '../../model/usualValues';
import { listCopies } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, selectCount } from '../sqlHelpers';
import { getSongScore } from './practiceState';

/** Returns the current form of `reference`, or null when the song has no copy left. */
export function resolveSongReference(
  db: SqlConnection,
  reference: SongReference,
): SongReference | null {
  const copies = db.execute<Pick<Song, 'id' | 'identity'>>(
    `SELECT id, identity FROM songs WHERE identity = coalesce(
      (SELECT identity FROM repertoire WHERE identity = ?),
      (SELECT identity FROM songs WHERE id ${IN_JSON_ARRAY})
    ) ORDER BY id`,
    [reference.identity, JSON.stringify(reference.songIds)],
  );
  return copies[0] ? { identity: copies[0].identity, songIds: copies.map(copy => copy.id) } : null;
}

export function getUsualSongValues(db: SqlConnection, identity: string): SongFields | null {
  const copies = listCopies(db, [identity]);
  return copies.length > 0 ? getUsualValues(copies) : null;
}

/** In the order of the home screen: coming gigs, undated setlists, then past gigs, latest first. */
export function listSongCopies(db: SqlConnection, identity: string, today: LocalDate): SongCopy[] {
  return db
    .execute<Song & Omit<SetlistItem, 'id'>>(
      `SELECT songs.*, name, color, date FROM songs JOIN setlists ON setlists.id = setlistId
      WHERE identity = ?
      ORDER BY iif(date >= ?, date, NULL) NULLS LAST, date DESC NULLS FIRST,
        setlists.position, songs.position`,
      [identity, today],
    )
    .map(({ name, color, date, ...song }) => ({
      ...song,
      setlist: { id: song.setlistId, name, color, date },
    }));
}

export function getSongHistory(
  db: SqlConnection,
  identity: string,
  maxScoreCount: number,
): SongHistory {
  const entries = 'sessionEntries WHERE identity = ? AND outcome = ?';
  const listLatestEntries = (outcome: string, limit: number): SongHistory['recentScores'] =>
    db.execute(`SELECT score, date FROM ${entries} ORDER BY sequence DESC LIMIT ?`, [
      identity,
      outcome,
      limit,
    ]);
  return {
    lastScore: getSongScore(db, identity).lastScore,
    recentScores: listLatestEntries('scored', maxScoreCount).reverse(),
    performanceCount: selectCount(db, entries, [identity, 'performed']),
    lastPerformanceDate: listLatestEntries('performed', 1)[0]?.date ?? null,
  };
}
