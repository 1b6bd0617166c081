import { buildTextSet, type TextSet } from '../../exchange/parse/text/buildTextSet';
import { MIN_REPEATED_SONG_COUNT } from '../../exchange/parse/text/repeatedLists';
import { groupBy } from '../../model/groupBy';
import type { PastedLine } from './readPastedList';

/** The user's correction of one line. */
export type LineChoice = Pick<PastedLine, 'role' | 'knownSong'>;

export interface ReviewedLine extends PastedLine {
  /** The role that the parser gave the line. */
  parsedRole: PastedLine['role'];
  /** The line may be a known song or no song, and the user has not said. It counts as a new song. */
  hasOpenQuestion: boolean;
}

export function applyChoices(
  lines: readonly PastedLine[],
  choices: ReadonlyMap<string, LineChoice>,
): ReviewedLine[] {
  return lines.map(line => {
    const choice = choices.get(line.id);
    const hasAlternative = line.candidates.length > 0 || line.isDoubtful === true;
    const isUncertain = line.role === 'song' && !line.knownSong && hasAlternative;
    return { ...line, ...choice, parsedRole: line.role, hasOpenQuestion: isUncertain && !choice };
  });
}

/** A known song takes the repertoire's spelling of its title and artist. */
export function buildReviewedSet(lines: readonly ReviewedLine[]): TextSet {
  return buildTextSet(
    lines.map(line => {
      const { title, artist } = line.knownSong ?? line.song;
      return { ...line, song: { ...line.song, title, artist } };
    }),
  );
}

/** Returns the number of songs that recur, or 0 when they are few enough to be reprises. */
export function countRecurringSongs(lines: readonly ReviewedLine[]): number {
  const groups = [
    ...groupBy(
      lines.filter(line => line.role === 'song'),
      line => line.identity,
    ).values(),
  ];
  const count = groups.filter(group => group.length > 1).length;
  return count >= Math.max(MIN_REPEATED_SONG_COUNT, groups.length / 4) ? count : 0;
}

/** Returns the number of songs below each heading and break, by the line's id. */
export function countSectionSongs(lines: readonly ReviewedLine[]): Map<string, number> {
  const counts = new Map<string, number>();
  let sectionId = '';
  for (const { id, role } of lines) {
    if (role === 'heading' || (role === 'break' && counts.get(sectionId) !== 0)) {
      sectionId = id;
      counts.set(id, 0);
    } else if (role === 'song') {
      counts.set(sectionId, (counts.get(sectionId) ?? 0) + 1);
    }
  }
  return counts;
}
