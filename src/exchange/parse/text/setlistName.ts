import { SETLIST_NAME_MAX_LENGTH } from '../../../model/setlist';
import { isWithinLength } from '../../../model/text';
import { stripDecoration } from '../sectionHeadings';
import { hasSentenceEnding } from './prose';
import type { SourceLine } from './sourceLine';

const LIST_WORD = '(?:set ?-?list[ea]?|r[eé]pert[oó](?:ire|rio)|running order|playlist)';
export const LIST_WORD_PATTERN = new RegExp(`\\b${LIST_WORD}\\b`, 'i');
export const NAME_LABEL_PATTERN = new RegExp(
  `^(?:${LIST_WORD}|title|gig|name)(?: ?:| [-–—]) `,
  'i',
);
export const GENERIC_NAME_PATTERN = new RegExp(
  `^(?:${LIST_WORD}|songs?(?: list)?|title|titel|titre|t[ií]tulo|lieder|canci[oó]n(?:es)?|temas|morceaux|m[uú]sicas?)$`,
  'i',
);

/** Returns null when `line` is a sentence, too long, or only a word such as "Setlist". */
export function readName(line: SourceLine): string | null {
  const name = stripDecoration(line.text.replace(NAME_LABEL_PATTERN, ''));
  const isSentence = line.headingLevel === 0 && !line.isEmphasized && hasSentenceEnding(line.text);
  const isUsable = !isSentence && !GENERIC_NAME_PATTERN.test(name) && name !== '';
  return isUsable && isWithinLength(name, SETLIST_NAME_MAX_LENGTH) ? name : null;
}
