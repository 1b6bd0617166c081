import { z } from 'zod';

import { groupBy } from './groupBy';
import { type Session, sessionEntrySchema, sessionSchema } from './session';
import { setlistSchema } from './setlist';
import { songSchema } from './song';

const libraryTablesSchema = z.object({
  setlists: z.array(setlistSchema),
  songs: z.array(songSchema),
  sessions: z.array(sessionSchema),
  sessionEntries: z.array(sessionEntrySchema),
});

/** Every row of the database. */
export type Library = z.infer<typeof libraryTablesSchema>;

/** Checks that the positions within each group are 0 to n - 1. */
function hasDensePositions<Row extends { position: number }>(
  rows: readonly Row[],
  getGroupId: (row: Row) => string,
): boolean {
  return [...groupBy(rows, getGroupId).values()].every(group =>
    group.sort((a, b) => a.position - b.position).every((row, index) => row.position === index),
  );
}

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

/** Returns a description of each invariant between rows that `library` violates. */
export function findIntegrityViolations(library: Library): string[] {
  const { setlists, songs, sessions, sessionEntries } = library;
  const setlistIds = new Set(setlists.map(setlist => setlist.id));
  const sessionIds = new Set(sessions.map(session => session.id));
  const setlistIdBySongId = new Map(songs.map(song => [song.id, song.setlistId]));
  const activeSessions = sessions.filter(session => session.status === 'active');

  const isResumable = ({ songOrder, currentIndex, setlistId }: Session): boolean =>
    currentIndex < songOrder.length &&
    hasUniqueValues(songOrder) &&
    songOrder.every(songId => setlistIdBySongId.get(songId) === setlistId);

  const invariants = {
    'setlist ids are unique': setlistIds.size === setlists.length,
    'song ids are unique': setlistIdBySongId.size === songs.length,
    'session ids are unique': sessionIds.size === sessions.length,
    'a session has one entry per song': hasUniqueValues(
      sessionEntries.map(entry => entry.sessionId + entry.songId),
    ),
    'every song has a setlist': songs.every(song => setlistIds.has(song.setlistId)),
    'every session has a setlist': sessions.every(session => setlistIds.has(session.setlistId)),
    'every entry has a session': sessionEntries.every(entry => sessionIds.has(entry.sessionId)),
    'setlist positions are dense': hasDensePositions(setlists, () => ''),
    'song positions are dense': hasDensePositions(songs, song => song.setlistId),
    'entry positions are dense': hasDensePositions(sessionEntries, entry => entry.sessionId),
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

export const librarySchema = libraryTablesSchema.superRefine((library, context) => {
  for (const description of findIntegrityViolations(library)) {
    context.addIssue(`Invariant violated: ${description}`);
  }
});
