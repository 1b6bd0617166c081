import { getLineHeight } from '../../../theme/metrics';
import { GAP, type PlayFrame } from './playFrame';
import { computeTitleLayout, type TitleContent, type TitleLayout } from './titleLayout';

export const BREAK_CARD_PADDING = 12;

type Heading = Omit<TitleContent, 'isProminent'>;

/** The next section's name, and a card with a label over its first song. */
export function computeBreakLayout(
  frame: PlayFrame,
  section: Heading,
  song: Heading,
): { section: TitleLayout; song: TitleLayout } {
  const { columnWidth, columnHeights, hasTwoColumns } = frame;
  const cardInset = 2 * BREAK_CARD_PADDING + getLineHeight(frame.labelSize);
  const maxCardHeight = hasTwoColumns ? columnHeights[1]! : columnHeights[0]! / 2;
  const songLayout = computeTitleLayout(
    { ...frame, columnWidth: columnWidth - 2 * BREAK_CARD_PADDING },
    { ...song, isProminent: false },
    maxCardHeight - cardInset,
  );
  const maxSectionHeight =
    columnHeights[0]! - (hasTwoColumns ? 0 : songLayout.height + cardInset + GAP);
  return {
    section: computeTitleLayout(frame, { ...section, isProminent: true }, maxSectionHeight),
    song: songLayout,
  };
}
