import { groupBy } from '../../model/groupBy';
import { processBatches, type Steps } from '../../model/steps';
import { findRepresentativeCopy, getUsualValues } from '../../model/usualValues';
import { deferIndexes } from '../bulkWrites';
import { listCopies } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { IN_JSON_ARRAY, insertRows, selectCount } from '../sqlHelpers';
import { computeLookupColumns } from './lookupColumns';
import { computePracticeStates } from './practiceState';

/**
 * Recomputes the rows of `identities` in the repertoire table, which holds one row per song so that
 * lists and due dates need no aggregation. Every write to a song's fields must call it.
 */
export function refreshRepertoire(db: SqlConnection, identities: readonly string[]): void {
  const copiesByIdentity = groupBy(listCopies(db, identities), copy => copy.identity);
  const practiceStates = computePracticeStates(db, [...copiesByIdentity.keys()]);
  const rows = [...copiesByIdentity].map(([identity, copies], index) => {
    const usualValues = getUsualValues(copies);
    const { title, artist, key, bpm, lengthSeconds } = usualValues;
    const songId = findRepresentativeCopy(copies, usualValues).id;
    return {
      identity,
      songId,
      title,
      artist,
      key,
      bpm,
      lengthSeconds,
      ...practiceStates[index]!,
      ...computeLookupColumns(copies, usualValues),
    };
  });
  const removedIdentities = identities.filter(identity => !copiesByIdentity.has(identity));

  db.execute(`DELETE FROM repertoire WHERE identity ${IN_JSON_ARRAY}`, [
    JSON.stringify(identities),
  ]);
  db.execute(`DELETE FROM excludedSongs WHERE identity ${IN_JSON_ARRAY}`, [
    JSON.stringify(removedIdentities),
  ]);
  insertRows(db, 'repertoire', rows);
}

/** Like `refreshRepertoire`, for any number of songs. */
export function refreshRepertoireInSteps(
  db: SqlConnection,
  identities: readonly string[],
): Steps<void> {
  // In key order, each batch reads and writes adjacent index pages.
  const sortedIdentities = [...new Set(identities)].sort();
  const steps = processBatches(sortedIdentities, batch => refreshRepertoire(db, batch));
  const rewritesMostRows = sortedIdentities.length > selectCount(db, 'repertoire') / 2;
  return rewritesMostRows ? deferIndexes(db, 'repertoire', steps) : steps;
}
