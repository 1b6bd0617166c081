import { mapInSteps, type Steps } from '../../../model/steps';
import { hasSongValues } from './contextRoles';
import { SEPARATOR_PATTERN } from './listStyle';
import { countWords, isEnumeration, isSentence } from './prose';
import type { SourceLine } from './sourceLine';

/** Some lists end every title with a full stop. Most titles have fewer words than this. */
const MIN_STATEMENT_WORD_COUNT = 5;

/** Splits `lines` into paragraphs and runs of bullets, without the headings. */
function listBlocks(lines: readonly SourceLine[]): SourceLine[][] {
  const blocks: SourceLine[][] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const continuesBlock =
      previous?.marker === line.marker &&
      previous.indent === line.indent &&
      previous.headingLevel === line.headingLevel &&
      (line.marker !== null || !line.startsParagraph);
    if (continuesBlock) {
      blocks.at(-1)!.push(line);
    } else {
      blocks.push([line]);
    }
  });
  return blocks.filter(([line]) => line!.headingLevel === 0);
}

/** Judges the text before a dash, because a song's description can follow it. */
function isStatement({ text }: SourceLine): boolean {
  const lead = text.split(SEPARATOR_PATTERN, 1)[0]!;
  const isShortSentence = / \p{Ll}\S*\.$/u.test(lead) && !isEnumeration(lead);
  const hasSeveralSentences = /\p{Ll}{4}\. \p{Lu}.*\.$/u.test(lead);
  return (
    isSentence(lead) ||
    (countWords(lead) >= MIN_STATEMENT_WORD_COUNT && (isShortSentence || hasSeveralSentences))
  );
}

/** In a document with headings, leaves out each paragraph or run of bullets that is mostly prose. */
export function* omitProseBlocks(lines: readonly SourceLine[]): Steps<void> {
  const blocks = lines.some(line => line.headingLevel > 0) ? listBlocks(lines) : [];
  const proseBlocks = blocks.filter(block => block.filter(isStatement).length > block.length / 2);
  yield* mapInSteps(proseBlocks.flat(), line => {
    if (line.role === null && !hasSongValues(line)) {
      line.role = 'omitted';
    }
  });
}
