import type { RepertoireListItem } from '../../model/repertoire';
import { getRequiredWords, normalizeSearchWords } from '../../model/searchText';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, selectCount } from '../sqlHelpers';
import { selectListItems } from './repertoireQueries';
import {
  joinExpressions,
  matchName,
  matchNameOrNotes,
  matchNameWithTypo,
  matchTitleStart,
  type SqlExpression,
} from './searchConditions';

const MIN_TWO_TYPO_WORD_LENGTH = 8;

/** Ranks the start of a title first, then whole words, then the starts of words. */
function createRelevance(query: string): SqlExpression {
  const titleStart = matchTitleStart(normalizeSearchWords(query));
  const wordMatches = getRequiredWords(query).flatMap(word => [` ${word}`, ` ${word} `]);
  const wordScore = joinExpressions('+', wordMatches.map(matchName));
  return {
    sql: `${titleStart.sql} DESC, ${wordScore.sql} DESC, titleOrder`,
    parameters: [...titleStart.parameters, ...wordScore.parameters],
  };
}

/** Returns the rowids of the songs that meet every condition, the most relevant first. */
function findRowIds(
  db: SqlConnection,
  query: string,
  conditions: readonly SqlExpression[],
  limit: number,
): number[] {
  if (conditions.length === 0) {
    return [];
  }
  const condition = joinExpressions('AND', conditions);
  const relevance = createRelevance(query);
  const sql = `SELECT rowid FROM repertoire WHERE ${condition.sql} ORDER BY ${relevance.sql} LIMIT ?`;
  return db
    .execute<{ rowid: number }>(sql, [...condition.parameters, ...relevance.parameters, limit])
    .map(row => row.rowid);
}

function readListItems(db: SqlConnection, rowIds: readonly number[]): RepertoireListItem[] {
  return selectListItems(
    db,
    'json_each(?) AS result JOIN repertoire ON repertoire.rowid = result.value ORDER BY result.key',
    [JSON.stringify(rowIds)],
  );
}

function countSongsOutside(
  db: SqlConnection,
  rowIds: readonly number[],
  setlistId: string | null,
): number {
  return selectCount(
    db,
    `repertoire WHERE rowid ${IN_JSON_ARRAY}
    AND identity NOT IN (SELECT identity FROM songs WHERE setlistId = ?)`,
    [JSON.stringify(rowIds), setlistId],
  );
}

function halveLongWord(word: string): string[] {
  const letters = Array.from(word);
  const middleIndex = Math.floor(letters.length / 2);
  return letters.length < MIN_TWO_TYPO_WORD_LENGTH
    ? [word]
    : [letters.slice(0, middleIndex).join(''), letters.slice(middleIndex).join('')];
}

/** Allows one typo per word. If that finds nothing, allows one in each half of a long word. */
function findTypoRowIds(db: SqlConnection, query: string, limit: number): number[] {
  const words = getRequiredWords(query);
  const wordConditions = words.map(word => matchNameWithTypo(word, true));
  const rowIds = findRowIds(db, query, wordConditions, limit);
  const halfConditions = words.flatMap(word =>
    halveLongWord(word).map((half, index) => matchNameWithTypo(half, index === 0)),
  );
  return rowIds.length === 0 && halfConditions.length > words.length
    ? findRowIds(db, query, halfConditions, limit)
    : rowIds;
}

/** Returns the songs in whose title or artist each word of `query` starts a word. */
export function searchSongNames(
  db: SqlConnection,
  query: string,
  limit: number,
): RepertoireListItem[] {
  const conditions = getRequiredWords(query).map(word => matchName(` ${word}`));
  return readListItems(db, findRowIds(db, query, conditions, limit));
}

/**
 * Returns the matches in titles and artists, then those that need notes or hints. When no title or
 * artist matches as typed, the ones that match with typos follow. A match that is already in
 * `targetSetlistId` does not suppress them.
 */
export function searchRepertoire(
  db: SqlConnection,
  query: string,
  limit: number,
  targetSetlistId: string | null = null,
): RepertoireListItem[] {
  const words = getRequiredWords(query);
  const nameRowIds = findRowIds(db, query, words.map(matchName), limit);
  const notesRowIds =
    nameRowIds.length < limit ? findRowIds(db, query, words.map(matchNameOrNotes), limit) : [];
  const exactRowIds = new Set([...nameRowIds, ...notesRowIds]);
  const sourceMatchCount = countSongsOutside(db, nameRowIds, targetSetlistId);
  const typoRowIds = sourceMatchCount === 0 ? findTypoRowIds(db, query, limit) : [];
  const rowIds = [...new Set([...exactRowIds, ...typoRowIds])].slice(0, limit);
  return readListItems(db, rowIds).map((item, index) => ({
    ...item,
    isNotesMatch: index >= nameRowIds.length && index < exactRowIds.size,
  }));
}
