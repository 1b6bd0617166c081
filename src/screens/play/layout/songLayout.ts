import type { SongFields } from '../../../model/song';
import { getLineHeight, PAGE_PADDING } from '../../../theme/metrics';
import { computeFactsLayout, type FactLabelWidths, type FactsLayout } from './factsLayout';
import { GAP, type PlayFrame } from './playFrame';
import { computeScrollingTextLayout, computeTextLayout, type TextLayout } from './textLayout';
import { computeTitleLayout, type TitleLayout } from './titleLayout';

/** Keeps a heading that spans both columns clear of the second column's taller controls. */
const SPANNING_HEIGHT_RATIO = 0.6;

export interface SongContent extends Pick<
  SongFields,
  'title' | 'artist' | 'startChord' | 'key' | 'bpm' | 'notes'
> {
  /** Empty while the hint is hidden. */
  hint: string;
  hasUpNext: boolean;
}

interface SongParts {
  title: TitleLayout;
  facts: FactsLayout | null;
  text: TextLayout;
  upNext: { height: number } | null;
}

type PartName = keyof SongParts;

/** What a song gives up for height, in order. The last two occur only on the smallest screens. */
export type Reduction =
  'factLabels' | 'titleSize' | 'upNext' | 'textSize' | 'wholeHint' | 'secondTitleLine' | 'factRows';

export interface SongLayout extends SongParts {
  /** Without notes, the facts fill the second column. */
  hasFactsInSecondColumn: boolean;
  /** A song with only a title and an artist uses both columns for them. */
  headingWidth: number;
  reductions: Reduction[];
  /** For each column, the height that no part claims. */
  spareHeights: number[];
}

export function computeSongLayout(
  frame: PlayFrame,
  factLabelWidths: FactLabelWidths,
  song: SongContent,
): SongLayout {
  const { hasTwoColumns } = frame;
  const hasFactsInSecondColumn = hasTwoColumns && song.notes === '';
  const columnIndexes = {
    title: 0,
    upNext: 0,
    facts: Number(hasFactsInSecondColumn),
    text: Number(hasTwoColumns),
  };
  const heading = { title: song.title, subtitle: song.artist, isProminent: song.notes === '' };
  const facts = computeFactsLayout(frame, song, factLabelWidths, true);
  const spansColumns = hasFactsInSecondColumn && facts === null && song.hint === '';
  const headingFrame = spansColumns
    ? { ...frame, columnWidth: 2 * frame.columnWidth + PAGE_PADDING }
    : frame;
  const maxHeadingHeight = spansColumns
    ? frame.columnHeights[0]! * SPANNING_HEIGHT_RATIO
    : Infinity;
  const parts: SongParts = {
    title: computeTitleLayout(headingFrame, heading, maxHeadingHeight),
    facts,
    text: computeTextLayout(frame, song),
    upNext: song.hasUpNext
      ? { height: getLineHeight(frame.labelSize) + (hasTwoColumns ? 0 : GAP) }
      : null,
  };
  const reductions: Reduction[] = [];
  // Each part claims a gap with its height, and a column needs one gap less than it has parts.
  const spareHeights = frame.columnHeights.map(height => height + GAP);
  const getClaimedHeight = (name: PartName): number =>
    parts[name]?.height ? parts[name].height + GAP : 0;
  for (const name of ['title', 'facts', 'text', 'upNext'] as const) {
    spareHeights[columnIndexes[name]]! -= getClaimedHeight(name);
  }

  /** Replaces the part if its column overflows. */
  function reducePart<Name extends PartName>(
    reduction: Reduction,
    name: Name,
    computePart: (maxHeight: number) => SongParts[Name],
  ): void {
    const spareHeight = spareHeights[columnIndexes[name]]!;
    if (spareHeight < 0) {
      const availableHeight = spareHeight + getClaimedHeight(name);
      parts[name] = computePart(availableHeight - GAP);
      spareHeights[columnIndexes[name]] = availableHeight - getClaimedHeight(name);
      reductions.push(reduction);
    }
  }

  reducePart('factLabels', 'facts', () => computeFactsLayout(frame, song, null, true));
  reducePart('titleSize', 'title', maxHeight =>
    computeTitleLayout(headingFrame, heading, maxHeight),
  );
  reducePart('upNext', 'upNext', () => null);
  reducePart('textSize', 'text', maxHeight => computeTextLayout(frame, song, maxHeight));
  reducePart('wholeHint', 'text', () => computeScrollingTextLayout(song));
  reducePart('secondTitleLine', 'title', () => computeTitleLayout(headingFrame, heading, 0, 1));
  reducePart('factRows', 'facts', () => computeFactsLayout(frame, song, null, false));

  const headingWidth = headingFrame.columnWidth;
  return { ...parts, hasFactsInSecondColumn, headingWidth, reductions, spareHeights };
}
