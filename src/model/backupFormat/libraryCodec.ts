import { z } from 'zod';

import { type Library, libraryTablesSchema } from '../library';
import type { Session, SessionEntry } from '../session';
import type { Song } from '../song';
import { mapInSteps, type Steps } from '../steps';
import { decodeEntries, type EncodedEntry, encodeEntries } from './entryCodec';
import { createSongResolver, type SongReference } from './songResolver';
import type { UnvalidatedTables } from './validateLibrary';

/**
 * A table is a row of column names, followed by rows of values. The exception is `sessionEntries`,
 * which holds a list of encoded entries for each session.
 */
export const encodedLibrarySchema = z.record(
  libraryTablesSchema.keyof(),
  z.array(z.custom<unknown[]>(Array.isArray)),
);

export type EncodedLibrary = z.infer<typeof encodedLibrarySchema>;

export interface LibrarySource {
  readLibraryWithoutEntries(): Omit<Library, 'sessionEntries'>;
  /** Ordered by position. */
  readSessionEntries(sessionId: string): SessionEntry[];
}

type EncodedSession = Omit<Session, 'songOrder'> & { songOrder: SongReference[] };

function encodeTable(rows: readonly Record<string, unknown>[]): unknown[][] {
  const columns = Object.keys(rows[0] ?? {});
  return [columns, ...rows.map(row => columns.map(column => row[column]))];
}

function decodeTable<Row>([columns = [], ...rows]: unknown[][]): Row[] {
  return rows.map(values =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]])),
  );
}

export function countEncodedRows({ sessionEntries, ...tables }: EncodedLibrary): number {
  const counts = [
    ...Object.values(tables).map(table => table.length - 1),
    ...sessionEntries.map(entries => entries.length),
  ];
  return counts.reduce((sum, count) => sum + count, 0);
}

export function* encodeLibrary(source: LibrarySource): Steps<EncodedLibrary> {
  const library = source.readLibraryWithoutEntries();
  yield;
  const songResolver = createSongResolver(library.songs);
  const sessions = library.sessions.map(session => ({
    ...session,
    songOrder: session.songOrder.map(songResolver.getReference),
  }));
  return {
    setlists: encodeTable(library.setlists),
    sections: encodeTable(library.sections),
    songs: encodeTable(library.songs),
    sessions: encodeTable(sessions),
    sessionEntries: yield* mapInSteps(library.sessions, session =>
      encodeEntries(source.readSessionEntries(session.id), session, songResolver),
    ),
    playTimes: encodeTable(library.playTimes),
    excludedSongs: encodeTable(library.excludedSongs),
  };
}

/** Does not validate the rows. Malformed input throws, or gives rows that fail validation. */
export function* decodeLibrary(encoded: EncodedLibrary): Steps<UnvalidatedTables> {
  const songs = decodeTable<Song>(encoded.songs);
  const songResolver = createSongResolver(songs);
  const sessions = decodeTable<EncodedSession>(encoded.sessions).map(session => ({
    ...session,
    songOrder: session.songOrder.map(songResolver.getSongId),
  }));
  const entryLists = yield* mapInSteps(encoded.sessionEntries, (entries, index) =>
    decodeEntries(entries as EncodedEntry[], sessions[index]!, songResolver),
  );
  return {
    setlists: decodeTable(encoded.setlists),
    sections: decodeTable(encoded.sections),
    songs,
    sessions,
    sessionEntries: entryLists.flat(),
    playTimes: decodeTable(encoded.playTimes),
    excludedSongs: decodeTable(encoded.excludedSongs),
  };
}
