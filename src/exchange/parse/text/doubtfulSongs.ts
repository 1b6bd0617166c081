// "Bring snacks" and "Stay with me" have the same form, so such a line stays a song and is queried.
import { hasSentenceEnding } from './prose';
import type { SourceLine } from './sourceLine';
import type { ListLine } from './textList';

interface SongContext {
  line: ListLine;
  source: SourceLine;
  /** The line is a paragraph of its own. */
  standsAlone: boolean;
}

/** In title case, even a short last word has a capital. */
function endsInLowerCase(title: string): boolean {
  return /^[^([]* \p{Ll}\S*$/u.test(title);
}

/** The traits of remarks and labels. Each counts only in a list in which few songs have it. */
const REMARK_TRAITS: readonly ((song: SongContext) => boolean)[] = [
  ({ line }) => /^\p{L}[\p{L} -]{1,24}: /u.test(line.song.title),
  ({ line }) => endsInLowerCase(line.song.title),
  ({ line }) => endsInLowerCase(line.song.title) && hasSentenceEnding(line.song.title),
  ({ line, standsAlone }) => standsAlone && endsInLowerCase(line.song.title),
  ({ line, source }) => source.marker === null && endsInLowerCase(line.song.title),
];

function isRare(count: number, songCount: number): boolean {
  return count <= Math.min(songCount / 3, 2 + songCount / 20);
}

function hasSongEvidence({ line: { song }, source }: SongContext): boolean {
  const isListed = source.marker === 'number' || source.marker === 'tableRow';
  return isListed || Boolean(song.artist || song.key || song.bpm || song.lengthSeconds);
}

/** Sets `isDoubtful`. `lines` has one element for each of `sourceLines`. */
export function markDoubtfulSongs(
  lines: readonly ListLine[],
  sourceLines: readonly SourceLine[],
): void {
  const songs = lines.flatMap((line, index): SongContext[] => {
    const source = sourceLines[index]!;
    const standsAlone = source.startsParagraph && sourceLines[index + 1]?.startsParagraph !== false;
    return line.role === 'song' ? [{ line, source, standsAlone }] : [];
  });
  for (const hasTrait of REMARK_TRAITS) {
    const songsWithTrait = songs.filter(hasTrait);
    if (isRare(songsWithTrait.length, songs.length)) {
      for (const song of songsWithTrait) {
        song.line.isDoubtful = !hasSongEvidence(song);
      }
    }
  }
}
