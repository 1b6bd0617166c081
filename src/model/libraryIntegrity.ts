import { groupBy } from './groupBy';
import type { Library } from './library';
import type { Session } from './session';

/** Checks that the positions are 0 to n - 1, in any order. */
function hasDensePositions(rows: readonly { position: number }[]): boolean {
  const positions = new Set(rows.map(row => row.position));
  return rows.every((_row, index) => positions.has(index));
}

function listGroups<Row>(rows: readonly Row[], getGroupId: (row: Row) => string): Row[][] {
  return [...groupBy(rows, getGroupId).values()];
}

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function hasOrderedSections({ sections, songs }: Library): boolean {
  const songsBySetlist = groupBy(songs, song => song.setlistId);
  return [...groupBy(sections, section => section.setlistId)].every(([setlistId, group]) => {
    const songCount = songsBySetlist.get(setlistId)?.length ?? 0;
    return group
      .sort((a, b) => a.position - b.position)
      .every(
        (section, index) => section.startPosition <= (group[index + 1]?.startPosition ?? songCount),
      );
  });
}

/** Returns a description of each invariant between rows that `library` violates. */
export function findIntegrityViolations(library: Library): string[] {
  const { setlists, sections, songs, sessions, sessionEntries, playTimes, excludedSongs } = library;
  const setlistIds = new Set(setlists.map(setlist => setlist.id));
  const sessionIds = new Set(sessions.map(session => session.id));
  const songIds = new Set(songs.map(song => song.id));
  const entryGroups = listGroups(sessionEntries, entry => entry.sessionId);
  const activeSessions = sessions.filter(session => session.status === 'active');
  const isResumable = ({ songOrder, currentIndex, retraceCount }: Session): boolean =>
    currentIndex + retraceCount < songOrder.length &&
    hasUniqueValues(songOrder) &&
    songOrder.every(songId => songIds.has(songId));

  const invariants = {
    'setlist ids are unique': setlistIds.size === setlists.length,
    'song ids are unique': songIds.size === songs.length,
    'session ids are unique': sessionIds.size === sessions.length,
    'a session has one entry per song': entryGroups.every(entries =>
      hasUniqueValues(entries.map(entry => entry.songId)),
    ),
    'every song has a setlist': songs.every(song => setlistIds.has(song.setlistId)),
    'section ids are unique': hasUniqueValues(sections.map(section => section.id)),
    'every section has a setlist': sections.every(section => setlistIds.has(section.setlistId)),
    'section positions are dense': listGroups(sections, section => section.setlistId).every(
      hasDensePositions,
    ),
    'sections start in order within their setlist': hasOrderedSections(library),
    'every play time has a session': playTimes.every(time => sessionIds.has(time.sessionId)),
    'play times are unique': hasUniqueValues(
      playTimes.map(time => time.sessionId + time.date + time.sectionId),
    ),
    'excluded songs are unique': hasUniqueValues(excludedSongs.map(song => song.identity)),
    "a session's setlist exists": sessions.every(
      ({ setlistId }) => setlistId === null || setlistIds.has(setlistId),
    ),
    'every entry has a session': sessionEntries.every(entry => sessionIds.has(entry.sessionId)),
    'setlist positions are dense': hasDensePositions(setlists),
    'song positions are dense': listGroups(songs, song => song.setlistId).every(hasDensePositions),
    'entry positions are dense': entryGroups.every(hasDensePositions),
    'at most one session is active': activeSessions.length <= 1,
    'the active session is resumable': activeSessions.every(isResumable),
    'endedAt is null exactly for an active session': sessions.every(
      session => (session.status === 'active') === (session.endedAt === null),
    ),
    'score is set exactly for a scored entry': sessionEntries.every(
      entry => (entry.outcome === 'scored') === (entry.score !== null),
    ),
  };
  return Object.entries(invariants)
    .filter(([, isSatisfied]) => !isSatisfied)
    .map(([description]) => description);
}
