// Entries are most of a library, so a backup stores only what cannot be derived from their context.
import type { Score } from '../score';
import type { Session, SessionEntry } from '../session';
import type { SongReference, SongResolver } from './songResolver';

/** The first two default to the song's values, and the others to the previous entry's. */
const INHERITED_FIELDS = ['identity', 'title', 'date', 'sectionId', 'sectionName'] as const;

type InheritedValues = Pick<SessionEntry, (typeof INHERITED_FIELDS)[number]>;
type Predecessor = Pick<SessionEntry, 'sequence' | 'at' | 'date' | 'sectionId' | 'sectionName'>;

export type EncodedEntry = [
  song: SongReference,
  scoreOrOutcome: Score | SessionEntry['outcome'],
  previousScoreOrZero: Score | 0,
  hintShown: number,
  sequenceDelta: number,
  timeDeltaMs: number,
  overrides?: Partial<InheritedValues>,
];

function createFirstPredecessor({ sequence, startedAt }: Session): Predecessor {
  return { sequence, at: startedAt, date: '', sectionId: '', sectionName: '' };
}

function getInheritedValues(
  song: Pick<SessionEntry, 'identity' | 'title'> | undefined,
  { date, sectionId, sectionName }: Predecessor,
): InheritedValues {
  return { identity: song?.identity ?? '', title: song?.title ?? '', date, sectionId, sectionName };
}

/** `entries` are those of `session`, ordered by position. */
export function encodeEntries(
  entries: readonly SessionEntry[],
  session: Session,
  songs: SongResolver,
): EncodedEntry[] {
  return entries.map((entry, position) => {
    const previous = entries[position - 1] ?? createFirstPredecessor(session);
    const reference = songs.getReference(entry.songId);
    const encoded: EncodedEntry = [
      reference,
      entry.score ?? entry.outcome,
      entry.previousScore ?? 0,
      Number(entry.hintShown),
      entry.sequence - previous.sequence,
      Date.parse(entry.at) - Date.parse(previous.at),
    ];
    const inherited = getInheritedValues(songs.findSong(reference), previous);
    const changedFields = INHERITED_FIELDS.filter(field => entry[field] !== inherited[field]);
    if (changedFields.length > 0) {
      encoded.push(Object.fromEntries(changedFields.map(field => [field, entry[field]])));
    }
    return encoded;
  });
}

export function decodeEntries(
  encodedEntries: readonly EncodedEntry[],
  session: Session,
  songs: SongResolver,
): SessionEntry[] {
  let previous = createFirstPredecessor(session);
  return encodedEntries.map((encoded, position) => {
    const [reference, result, previousScore, hintShown, sequenceDelta, timeDeltaMs, overrides] =
      encoded;
    const isScored = typeof result === 'number';
    const entry: SessionEntry = {
      sessionId: session.id,
      songId: songs.getSongId(reference),
      position,
      outcome: isScored ? 'scored' : result,
      score: isScored ? result : null,
      previousScore: previousScore || null,
      hintShown: hintShown === 1,
      sequence: previous.sequence + sequenceDelta,
      at: new Date(Date.parse(previous.at) + timeDeltaMs).toISOString(),
      ...getInheritedValues(songs.findSong(reference), previous),
      ...overrides,
    };
    previous = entry;
    return entry;
  });
}
