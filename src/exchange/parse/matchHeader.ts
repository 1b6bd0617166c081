import { type ColumnField, EXPORT_HEADERS, isExportField } from '../fields';
import { parseUnitWord } from './cells/lengthCell';
import { getShortText } from './cells/textCell';
import { COLUMN_NAMES } from './columnNames';
import { getHeaderKey, parseNameList, splitHeaderWords } from './headerKey';
import { EXCLUDING_KEYS, FILLER_KEYS, getPreference } from './headerWords';

/** How certainly a header names a field. All but `partial` match the whole header. */
export const MATCH_RANKS = { partial: 1, ambiguous: 2, common: 3, exported: 4 } as const;

export interface HeaderMatch {
  field: ColumnField;
  rank: number;
}

const MAX_HEADER_LENGTH = 60;
const MAX_PARTIAL_WORD_COUNT = 4;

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
    if (isExportField(field)) {
      matches.set(getHeaderKey(EXPORT_HEADERS[field]), { field, rank: MATCH_RANKS.exported });
    }
  }
  return matches;
}

const MATCHES_BY_KEY = indexColumnNames();

/** Matches a length with its unit, as in "Duration (ms)", "Time m:ss" and "tempo_min". */
function matchLengthWithUnit(words: readonly string[]): HeaderMatch | undefined {
  const name = words
    .filter(word => !parseUnitWord(word) && !/^(?:hh?|in|e[nm])$/.test(word))
    .join('');
  if (name === 'tempo' || name === 'tiempo') {
    return { field: 'lengthSeconds', rank: MATCH_RANKS.ambiguous };
  }
  const match = MATCHES_BY_KEY.get(name);
  return match?.field === 'lengthSeconds' ? match : undefined;
}

/** Matches "Tom original" and "Nosso tom", whose noun is too ambiguous for a partial match. */
function matchQualifiedKey(words: readonly string[]): HeaderMatch | undefined {
  const match = MATCHES_BY_KEY.get(words.filter(word => getPreference('key', word) === 0).join(''));
  return match?.field === 'key' ? { field: 'key', rank: MATCH_RANKS.partial } : undefined;
}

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
  if (getShortText(text).length > MAX_HEADER_LENGTH) {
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
    : (matchLengthWithUnit(significantWords) ??
        matchPartially(significantWords) ??
        matchQualifiedKey(significantWords));
}

/** True when the whole of `text` is a name in the table. Cheaper than `matchHeader`. */
export function isColumnName(text: string): boolean {
  return MATCHES_BY_KEY.has(getHeaderKey(text));
}
