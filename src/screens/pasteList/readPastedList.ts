import {
  type MatchedLine,
  matchLine,
  swapTitleAndArtist,
} from '../../exchange/parse/text/matchLine';
import {
  parseTextListInSteps,
  type TextListOptions,
} from '../../exchange/parse/text/parseTextList';
import {
  createRepertoireMatcher,
  type KnownSong,
} from '../../exchange/parse/text/repertoireMatcher';
import type { TextList } from '../../exchange/parse/text/textList';
import { getToday } from '../../model/localDate';
import { getSongIdentity } from '../../model/songIdentity';
import { mapInSteps, type Steps } from '../../model/steps';

export interface PastedLine extends MatchedLine {
  /** Stays the same while other lines are edited. */
  id: string;
  /** Of the song as the line spells it. */
  identity: string;
}

export interface PastedList extends TextList {
  lines: PastedLine[];
}

export interface ReadingOptions extends Required<TextListOptions> {
  isSwapped: boolean;
}

export type ListReader = (text: string, options: ReadingOptions) => Steps<PastedList>;

export function createListReader(knownSongs: readonly KnownSong[]): ListReader {
  const matcher = createRepertoireMatcher(knownSongs);

  return function* readPastedList(text, { isSwapped, ...options }) {
    const list = yield* parseTextListInSteps(text, getToday(), options);
    const countByText = new Map<string, number>();
    const lines = yield* mapInSteps(list.lines, line => {
      const count = (countByText.get(line.text) ?? 0) + 1;
      countByText.set(line.text, count);
      const song = isSwapped ? swapTitleAndArtist(line.song) : line.song;
      return {
        ...matchLine({ ...line, song }, matcher),
        id: `${count} ${line.text}`,
        identity: getSongIdentity(song),
      };
    });
    return { ...list, lines };
  };
}
