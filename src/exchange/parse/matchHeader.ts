import { foldText } from '../../model/text';
import { type ColumnField, EXPORT_HEADERS } from '../fields';
import { COLUMN_NAMES, EXCLUDING_WORDS, FILLER_WORDS } from './columnNames';

/** How certainly a header names a field. All but `partial` match the whole header. */
export const MATCH_RANKS = { partial: 1, ambiguous: 2, common: 3, exported: 4 } as const;

export interface HeaderMatch {
  field: ColumnField;
  rank: number;
}

const MAX_HEADER_LENGTH = 60;
const MAX_PARTIAL_WORD_COUNT = 4;

function splitHeaderWords(text: string): string[] {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[#№º]/g, ' number ');
  return foldText(spacedText).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns `text` without case, accents, spaces and punctuation. */
export function getHeaderKey(text: string): string {
  return splitHeaderWords(text).join('');
}

function parseNameList(names: string): string[] {
  return names.split(',').map(getHeaderKey);
}

/** Adds the form with "name" appended, because "ARTISTNAME" cannot be split into words. */
function listNameKeys(names: string): string[] {
  return parseNameList(names).flatMap(key => [key, `${key}name`]);
}

function indexColumnNames(): Map<string, HeaderMatch> {
  const matches = new Map<string, HeaderMatch>();
  for (const { field, common, ambiguous } of COLUMN_NAMES) {
    for (const key of listNameKeys(ambiguous)) {
      matches.set(key, { field, rank: MATCH_RANKS.ambiguous });
    }
    for (const key of listNameKeys(common)) {
      matches.set(key, { field, rank: MATCH_RANKS.common });
    }
    matches.set(getHeaderKey(EXPORT_HEADERS[field]), { field, rank: MATCH_RANKS.exported });
  }
  return matches;
}

const MATCHES_BY_KEY = indexColumnNames();
const FILLER_KEYS = new Set(parseNameList(FILLER_WORDS));
const EXCLUDING_KEYS = new Set(parseNameList(EXCLUDING_WORDS));

function matchPartially(words: readonly string[]): HeaderMatch | undefined {
  if (words.length > MAX_PARTIAL_WORD_COUNT || words.some(word => EXCLUDING_KEYS.has(word))) {
    return undefined;
  }
  const namedFields = words.flatMap((word, index) => {
    const nextWord = words[index + 1] ?? '';
    const match = MATCHES_BY_KEY.get(word + nextWord) ?? MATCHES_BY_KEY.get(word);
    // "Set 1" is the name of one set, not the header of a column of set names.
    const isSetName = match?.field === 'setlist' && /^\d/.test(nextWord);
    return match && match.rank >= MATCH_RANKS.common && !isSetName ? [match.field] : [];
  });
  const names = COLUMN_NAMES.find(({ field }) => namedFields.includes(field));
  return names && { field: names.field, rank: MATCH_RANKS.partial };
}

/** Returns the field that a header cell with `text` names, if any. */
export function matchHeader(text: string): HeaderMatch | undefined {
  if (text.trim().length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const words = splitHeaderWords(text);
  const significantWords = words.filter(word => !FILLER_KEYS.has(word));
  const wholeMatch = MATCHES_BY_KEY.get(words.join(''));
  if (wholeMatch) {
    return wholeMatch;
  }
  const match = MATCHES_BY_KEY.get(significantWords.join(''));
  return match
    ? { field: match.field, rank: Math.min(match.rank, MATCH_RANKS.common) }
    : matchPartially(significantWords);
}

/** True when the whole of `text` is a name in the table. Cheaper than `matchHeader`. */
export function isColumnName(text: string): boolean {
  return MATCHES_BY_KEY.has(getHeaderKey(text));
}
