import { z } from 'zod';

import { groupBy } from './groupBy';
import { sectionSchema } from './section';
import { playTimeSchema, type Session, sessionEntrySchema, sessionSchema } from './session';
import { setlistSchema } from './setlist';
import { songSchema } from './song';

const libraryTablesSchema = z.object({
  setlists: z.array(setlistSchema),
  sections: z.array(sectionSchema),
  songs: z.array(songSchema),
  sessions: z.array(sessionSchema),
  sessionEntries: z.array(sessionEntrySchema),
  playTimes: z.array(playTimeSchema),
  /** The songs that Today never lists. */
  excludedSongs: z.array(songSchema.pick({ identity: true })),
});

/** Every row of the database. */
export type Library = z.infer<typeof libraryTablesSchema>;

export function createEmptyLibrary(): Library {
  return {
    setlists: [],
    sections: [],
    songs: [],
    sessions: [],
    sessionEntries: [],
    playTimes: [],
    excludedSongs: [],
  };
}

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
  const activeSessions = sessions.filter(session => session.status === 'active');
  const isResumable = ({ songOrder, currentIndex, retraceCount }: Session): boolean =>
    currentIndex + retraceCount < songOrder.length &&
    hasUniqueValues(songOrder) &&
    songOrder.every(songId => songIds.has(songId));

  const invariants = {
    'setlist ids are unique': setlistIds.size === setlists.length,
    'song ids are unique': songIds.size === songs.length,
    'session ids are unique': sessionIds.size === sessions.length,
    'a session has one entry per song': hasUniqueValues(
      sessionEntries.map(entry => entry.sessionId + entry.songId),
    ),
    'every song has a setlist': songs.every(song => setlistIds.has(song.setlistId)),
    'section ids are unique': hasUniqueValues(sections.map(section => section.id)),
    'every section has a setlist': sections.every(section => setlistIds.has(section.setlistId)),
    'section positions are dense': hasDensePositions(sections, section => section.setlistId),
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
