import { parseSectionMarker } from '../sectionHeadings';
import type { SourceLine } from './sourceLine';

const BARE_NUMBER_PATTERN = /^#?(\d{1,3})(?:\s?[-–—:/|,]\s?(?!\d{1,3}\b)|\s[-–—]\s|\s+)(?=\S)/;
/** "20:15", or "12.3" for the third song of the twelfth group. */
const POSITION_PATTERN = /^[([]?\d{1,2}(?:[:h]\d\d(?::\d\d)?|\.\d{1,2})[)\]]?\s+(?:[-–—]\s)?(?=\S)/;
const MIN_NUMBERED_SHARE = 0.4;

function matchBareNumber({ text, number, role }: SourceLine): RegExpExecArray | null {
  const match = number === null && !role ? BARE_NUMBER_PATTERN.exec(text) : null;
  // "15 min break" can follow song 14.
  return match && !text.endsWith(':') && !parseSectionMarker(text) ? match : null;
}

/**
 * Removes numbers such as "1 " and "2 - " where they count up through the list, and start times
 * where most lines have one. "9 to 5" and "99 Luftballons" keep theirs.
 */
export function stripBareNumbers(lines: readonly SourceLine[]): void {
  const numberedLines = lines.flatMap(line => {
    const match = matchBareNumber(line);
    const number = match ? Number(match[1]) : line.number;
    return number === null ? [] : { line, number, prefix: match?.[0] ?? '' };
  });
  const sequence = numberedLines.filter(
    ({ number }, index) =>
      numberedLines[index - 1]?.number === number - 1 ||
      numberedLines[index + 1]?.number === number + 1 ||
      (number === 1 && index > 0),
  );
  const isNumbered = sequence.length >= Math.max(2, lines.length * MIN_NUMBERED_SHARE);
  // A list with a deleted or moved line skips numbers. A dash or a leading zero still marks them.
  const evidentLines = numberedLines.filter(
    ({ prefix }) => /^0\d\D/.test(prefix) || (isNumbered && /[-–—\t]/.test(prefix)),
  );
  for (const { line, number, prefix } of new Set([
    ...(isNumbered ? sequence : []),
    ...evidentLines,
  ])) {
    Object.assign(line, { text: line.text.slice(prefix.length), marker: 'number', number });
  }

  const timedLines = lines.filter(
    line => !line.role && !line.marker && POSITION_PATTERN.test(line.text),
  );
  if (timedLines.length > Math.max(2, lines.length / 2)) {
    for (const line of timedLines) {
      Object.assign(line, { text: line.text.replace(POSITION_PATTERN, ''), marker: 'bullet' });
    }
  }
}
