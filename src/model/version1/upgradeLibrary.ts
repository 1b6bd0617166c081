import { groupBy } from '../groupBy';
import { createEmptyLibrary, type Library } from '../library';
import { formatLocalDate } from '../localDate';
import type { SessionEntry } from '../session';
import type { Song } from '../song';
import { getComparisonKey, getSongIdentity } from '../songIdentity';
import type { Version1Library } from './librarySchema';

type Version1Entry = Version1Library['sessionEntries'][number];

function upgradeSongs({ songs }: Version1Library): Song[] {
  const timestamps = [...new Set(songs.map(song => song.updatedAt))].sort();
  const timestampRanks = new Map(timestamps.map((timestamp, rank) => [timestamp, rank]));
  return songs.map(song => ({
    ...song,
    meter: '',
    lengthSeconds: null,
    identity: getSongIdentity(song),
    scoreSequence: 0,
    editSequence: timestampRanks.get(song.updatedAt)!,
  }));
}

/** An entry of a deleted copy has no artist. It joins a song if only one has its title. */
function createIdentityResolver(songs: readonly Song[]): (entry: Version1Entry) => string {
  const identitiesBySongId = new Map(songs.map(song => [song.id, song.identity]));
  const songsByTitle = groupBy(songs, song => getComparisonKey(song.title));
  return ({ songId, title }) => {
    if (!identitiesBySongId.has(songId)) {
      const candidates = [
        ...new Set(songsByTitle.get(getComparisonKey(title))?.map(song => song.identity)),
      ];
      identitiesBySongId.set(
        songId,
        candidates.length === 1 ? candidates[0]! : getSongIdentity({ title, artist: '' }),
      );
    }
    return identitiesBySongId.get(songId)!;
  };
}

/** Only one session is active at a time, so the order of sessions also orders their entries. */
function upgradeEntries(
  { sessions, sessionEntries }: Version1Library,
  songs: readonly Song[],
): SessionEntry[] {
  const resolveIdentity = createIdentityResolver(songs);
  const entriesBySession = groupBy(sessionEntries, entry => entry.sessionId);
  const firstSequences = new Map<string, number>();
  let nextSequence = 1;
  for (const session of sessions) {
    firstSequences.set(session.id, nextSequence);
    nextSequence += entriesBySession.get(session.id)?.length ?? 0;
  }
  return sessionEntries.map(entry => ({
    ...entry,
    identity: resolveIdentity(entry),
    sectionId: '',
    sectionName: '',
    sequence: (firstSequences.get(entry.sessionId) ?? 0) + entry.position,
    date: formatLocalDate(new Date(entry.at)),
  }));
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
export function upgradeVersion1Library(library: Version1Library): Library {
  const songs = upgradeSongs(library);
  const sessionEntries = upgradeEntries(library, songs);
  assignScoreSequences(songs, sessionEntries);
  return {
    ...createEmptyLibrary(),
    setlists: library.setlists.map(setlist => ({ ...setlist, date: null })),
    songs,
    sessions: library.sessions.map((session, sequence) => ({
      ...session,
      sequence,
      retraceCount: 0,
      requestedSongIds: [],
    })),
    sessionEntries,
  };
}
