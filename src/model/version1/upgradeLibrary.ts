import { groupBy } from '../groupBy';
import { createEmptyLibrary, type Library } from '../library';
import { formatLocalDate } from '../localDate';
import type { Session, SessionEntry } from '../session';
import type { Song } from '../song';
import { getSongIdentity } from '../songIdentity';
import { mapInSteps, scaleSteps, type Steps } from '../steps';
import type { Version1Entry, Version1Library } from './librarySchema';
import { resolveIdentities } from './resolveIdentities';

function upgradeSongs({ songs }: Version1Library): Steps<Song[]> {
  const timestamps = [...new Set(songs.map(song => song.updatedAt))].sort();
  const timestampRanks = new Map(timestamps.map((timestamp, rank) => [timestamp, rank]));
  const upgradeSong = (song: Version1Library['songs'][number]): Song => ({
    ...song,
    meter: '',
    lengthSeconds: null,
    identity: getSongIdentity(song),
    scoreSequence: 0,
    editSequence: timestampRanks.get(song.updatedAt)!,
  });
  return mapInSteps(songs, upgradeSong);
}

/**
 * Only one session is active at a time, so their order of creation orders all events without the
 * clock. Each session's sequence is followed by a gap for its entries.
 */
function upgradeSessions({ sessions, sessionEntries }: Version1Library): Session[] {
  const entriesBySession = groupBy(sessionEntries, entry => entry.sessionId);
  let nextSequence = 1;
  return sessions.map(session => {
    const sequence = nextSequence;
    nextSequence += 1 + (entriesBySession.get(session.id)?.length ?? 0);
    return { ...session, sequence, retraceCount: 0, requestedSongIds: [] };
  });
}

function upgradeEntries(
  entries: readonly Version1Entry[],
  { songs, sessions }: Pick<Library, 'songs' | 'sessions'>,
): Steps<SessionEntry[]> {
  const sessionSequences = new Map(sessions.map(session => [session.id, session.sequence]));
  // An entry without a session fails the validation that follows the upgrade.
  const getSequence = (entry: Version1Entry): number =>
    (sessionSequences.get(entry.sessionId) ?? 0) + 1 + entry.position;
  const identitiesBySongId = resolveIdentities(songs, entries, getSequence);
  const upgradeEntry = (entry: Version1Entry): SessionEntry => ({
    ...entry,
    identity: identitiesBySongId.get(entry.songId)!,
    sectionId: '',
    sectionName: '',
    sequence: getSequence(entry),
    date: formatLocalDate(new Date(entry.at)),
  });
  return mapInSteps(entries, upgradeEntry);
}

/** A copied score has no entry, and keeps the sequence 0. */
function assignScoreSequences(songs: readonly Song[], entries: readonly SessionEntry[]): void {
  const songsById = new Map(songs.map(song => [song.id, song]));
  for (const { songId, score, sequence } of entries) {
    const song = songsById.get(songId);
    if (song && score !== null) {
      song.scoreSequence = Math.max(song.scoreSequence, sequence);
    }
  }
}

/**
 * Upgrades the rows of a version 1 database or backup. Its sessions get no play times: their start
 * and end times include pauses.
 */
export function* upgradeVersion1Library(library: Version1Library): Steps<Library> {
  const setlists = library.setlists.map(setlist => ({ ...setlist, date: null }));
  const songs = yield* scaleSteps(upgradeSongs(library), 0, 0.2);
  const sessions = upgradeSessions(library);
  const entrySteps = upgradeEntries(library.sessionEntries, { songs, sessions });
  const sessionEntries = yield* scaleSteps(entrySteps, 0.2, 1);
  assignScoreSequences(songs, sessionEntries);
  return { ...createEmptyLibrary(), setlists, songs, sessions, sessionEntries };
}
