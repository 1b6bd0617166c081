const TITLE_FONT_SIZES = [56, 48, 40, 34];
const MIN_TITLE_FONT_SIZE = 28;

/** The average advance of a Barlow SemiBold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.49;

interface TitleArea {
  width: number;
  maxHeight: number;
  maxLineCount: number;
}

/** Simulates word wrapping. Returns Infinity if a word would have to be broken. */
function countLines(title: string, charactersPerLine: number): number {
  let lineCount = 0;
  let remainingCount = 0;
  for (const word of title.split(' ')) {
    if (word.length > charactersPerLine) {
      return Infinity;
    }
    if (word.length > remainingCount) {
      lineCount += 1;
      remainingCount = charactersPerLine;
    }
    remainingCount -= word.length + 1;
  }
  return lineCount;
}

/**
 * Returns the largest font size at which `title` is estimated to fit the given area. Measuring
 * instead would need a second render, which shows as a flicker.
 */
export function fitTitleFontSize(
  title: string,
  { width, maxHeight, maxLineCount }: TitleArea,
): number {
  const fittingSize = TITLE_FONT_SIZES.find(fontSize => {
    const charactersPerLine = Math.floor(width / (fontSize * CHARACTER_WIDTH_RATIO));
    return countLines(title, charactersPerLine) <= Math.min(maxHeight / fontSize, maxLineCount);
  });
  return fittingSize ?? MIN_TITLE_FONT_SIZE;
}
