import { SONG_TEXT_MAX_LENGTHS } from '../../../model/song';
import { mapInSteps, type Steps } from '../../../model/steps';
import { stripDecoration } from '../sectionHeadings';
import { isRemarksHeading } from './evidentRoles';
import { hasHeadingMarks, type ListShape, startsMarkedList } from './listShape';
import { PLAIN_STYLE } from './listStyle';
import { parseSongLine } from './parseSongLine';
import { countWords, hasSentenceEnding } from './prose';
import { isGroupLabel } from './remarks';
import type { SourceLine } from './sourceLine';
import type { LineRole } from './textList';

const MAX_HEADING_WORD_COUNT = 5;
const MIN_NESTING_INDENT = 2;

export function hasSongValues({ text }: SourceLine): boolean {
  const { key, bpm } = parseSongLine(text, PLAIN_STYLE);
  return key !== undefined || bpm !== undefined;
}

export function isNested(line: SourceLine | undefined, parent: SourceLine): boolean {
  return line !== undefined && line.indent >= parent.indent + MIN_NESTING_INDENT;
}

/** Decides for a line with no marker in a list whose songs have numbers or bullets. */
function getUnmarkedRole(lines: readonly SourceLine[], index: number): LineRole {
  const [previous, line, next] = [lines[index - 1], lines[index]!, lines[index + 1]];
  if (hasSongValues(line)) {
    return 'song';
  }
  const startsList = startsMarkedList(line, next);
  if (previous?.role === 'heading') {
    return startsList || line.text.endsWith('.') ? 'omitted' : 'song';
  }
  const isShort = countWords(line.text) <= MAX_HEADING_WORD_COUNT;
  if (hasSentenceEnding(line.text) || (!isShort && /^\p{Ll}/u.test(line.text))) {
    return 'omitted';
  }
  if (startsList) {
    return isShort ? 'heading' : 'omitted';
  }
  const continuesList = !line.startsParagraph && previous?.role !== 'omitted';
  const startsBareList = [next, lines[index + 2]].every(
    other => other?.role === null && !other.marker && !other.startsParagraph,
  );
  return continuesList || startsBareList ? 'song' : 'omitted';
}

function getContextRole(lines: readonly SourceLine[], index: number, shape: ListShape): LineRole {
  const [line, next, afterNext] = lines.slice(index, index + 3) as [SourceLine, ...SourceLine[]];
  if (next?.role === 'note') {
    return 'song';
  }
  if (!line.marker && next && next.role !== 'heading' && isGroupLabel(line.text)) {
    return 'heading';
  }
  const hasNestedSongs = [next, afterNext].every(
    child =>
      isNested(child, line) && child!.role !== 'note' && /^[\p{Lu}\d][^:]*$/u.test(child!.text),
  );
  if (hasHeadingMarks(line, shape) || hasNestedSongs) {
    return !line.text.endsWith(':') && !next?.marker && hasSongValues(line) ? 'song' : 'heading';
  }
  return shape.isMarked && !line.marker ? getUnmarkedRole(lines, index) : 'song';
}

/** Decides every role that is still null, from the lines around it. */
export function* assignContextRoles(lines: readonly SourceLine[], shape: ListShape): Steps<void> {
  let songAbove: SourceLine | null = null;
  let isInRemarks = false;
  let notesLength = 0;
  yield* mapInSteps(lines, (line, index) => {
    const isUndecided = line.role === null;
    if (songAbove && isNested(line, songAbove) && (isUndecided || line.role === 'omitted')) {
      line.role = 'note';
    }
    line.role ??= getContextRole(lines, index, shape);

    if (line.role === 'heading') {
      isInRemarks = isUndecided && isRemarksHeading(line.text);
      songAbove = null;
    }
    if (isUndecided && (line.role === 'heading' || line.isEmphasized)) {
      line.text = stripDecoration(line.text) || line.text;
    }
    notesLength = line.text.length + 1 + (line.role === 'song' ? 0 : notesLength);
    const canHoldNote = songAbove && notesLength <= SONG_TEXT_MAX_LENGTHS.notes;
    if ((isInRemarks && line.marker !== 'tableRow') || (line.role === 'note' && !canHoldNote)) {
      line.role = 'omitted';
    }
    songAbove = line.role === 'song' ? line : songAbove;
  });
}
