import { createTrimmer } from './trimming';
import { type SongValues, VALUE_RULES } from './valueRules';

export interface Extraction {
  /** The text without the values. */
  rest: string;
  values: SongValues;
}

interface TrailingValue extends Extraction {
  /** The value is no part of a title: it has a label or a unit, or punctuation precedes it. */
  isCertain: boolean;
}

/** Titles that end in their key ("Canon in D"), or in what resembles one. */
const TITLE_ENDING_PATTERN = new RegExp(
  '^(?:blues|jam|boogie|shuffle|air|waltz|study) (?:in|en|em) |' +
    '\\b(?:m[ie]nuet[ot]?|pr[eéä]l[uú]d\\w{1,3}|[ck]anon|sonat\\w{1,3}|fug[ae]|concerto|symphon\\w{1,2}|' +
    'nocturne|toccata|adagio|no\\. ?\\d{1,2}) (?:in|en|em) |\\b(?:plan|side|vitamin|i) (?=[a-z]{1,2}$)',
  'i',
);
const KEY_BEFORE_VALUE_PATTERN = / [A-G]m? (?:\d{2,3} ?(?:bpm|BPM)|@|[CcKk]apo)/;
const BRACKET_PATTERN = / ?[([{]([^()[\]{}]*)[)\]}]/g;
const MAX_VALUE_COUNT = 8;

const trimSeparators = createTrimmer('\\s,;:/-');

/** `first` wins a field that both have. Notes are concatenated. */
export function mergeValues(first: SongValues, second: SongValues): SongValues {
  const notes = [first.notes, second.notes].filter(Boolean).join('\n');
  return { ...second, ...first, ...(notes !== '' && { notes }) };
}

function findTrailingValue(text: string): TrailingValue | null {
  for (const { pattern, isAmbiguous, readValues } of VALUE_RULES) {
    const match = pattern.exec(text);
    if (match) {
      const values = readValues(match);
      const prefix = text.slice(0, match.index);
      const isSeparated = /(?:^|[,;:] ?|\s\/ ?|\s\s)$/.test(prefix);
      if (!values || (values.key && !isSeparated && TITLE_ENDING_PATTERN.test(text))) {
        return null;
      }
      return { rest: trimSeparators(prefix), values, isCertain: isSeparated || !isAmbiguous };
    }
  }
  return null;
}

/** Returns the values at the end of `text`, last first, up to a repeated field. */
function listTrailingValues(text: string): TrailingValue[] {
  const found: TrailingValue[] = [];
  let next = findTrailingValue(text);
  while (next && found.length < MAX_VALUE_COUNT) {
    const [field] = Object.keys(next.values);
    if (field !== 'notes' && found.some(({ values }) => field! in values)) {
      // "Do, Re, Mi" is a title, while "Plan B, G" has a key.
      return next.isCertain && found.length === 1 ? [] : found;
    }
    found.push(next);
    next = findTrailingValue(next.rest);
  }
  return found;
}

/**
 * Removes the values from the end of `text`. With `acceptsAmbiguous`, a key, meter or length needs
 * only a space before it. A bare number then still needs another value before it.
 */
export function extractTrailingValues(text: string, acceptsAmbiguous: boolean): Extraction {
  const found = listTrailingValues(text);
  const isAccepted = ({ isCertain, values }: TrailingValue): boolean =>
    isCertain ||
    (acceptsAmbiguous && !('bpm' in values)) ||
    ('key' in values && KEY_BEFORE_VALUE_PATTERN.test(text));
  const lastIndex = found.map(isAccepted).lastIndexOf(true);
  const accepted = found.slice(0, lastIndex + 1);
  return {
    rest: accepted.at(-1)?.rest ?? text,
    values: accepted.reduce((merged, { values }) => mergeValues(values, merged), {}),
  };
}

/** Returns null unless `text` consists only of values, as "Am, 96, capo 2" does. */
export function parseValues(text: string): SongValues | null {
  const { rest, values } = extractTrailingValues(text.trim().replace(/ [|·–-] /g, ', '), false);
  return rest === '' && text.trim() !== '' ? values : null;
}

/** Reads "G, slow intro" and "Fen cover". Returns null when no part of `content` is a value. */
function parseBracket(content: string): SongValues | null {
  const [, coveredArtist, namedArtist] = /^(?:(\p{Lu}.*) cover|by (.+))$/u.exec(content) ?? [];
  if (coveredArtist ?? namedArtist) {
    return { artist: coveredArtist ?? namedArtist };
  }
  const parts = content.split(/[,;|·] | [-–/] /).map(part => part.trim());
  const partValues = parts.map(parseValues);
  const keyCount = partValues.filter(values => values?.key).length;
  if (partValues.every(values => values === null)) {
    return null;
  }
  // Several keys are a chord sequence.
  return keyCount > 1
    ? { notes: content }
    : parts.map((notes, index) => partValues[index] ?? { notes }).reduce(mergeValues);
}

/** Adds `added`, which was read from `text`. Keeps `text` as a note if a field is already set. */
export function addValues(values: SongValues, added: SongValues, text: string): SongValues {
  const hasConflict = Object.keys(added).some(field => field !== 'notes' && field in values);
  return mergeValues(values, hasConflict ? { ...added, notes: trimSeparators(text) } : added);
}

/** Removes the brackets that hold values. Others stay, as in "Home (Is a Long Road)". */
export function extractBracketedValues(text: string): Extraction {
  let values: SongValues = {};
  const rest = text.replace(BRACKET_PATTERN, (bracket, content: string, index: number) => {
    const added = parseBracket(content);
    if (!added) {
      return bracket;
    }
    values = addValues(values, added, content);
    // In "Blue Road (G) 3:40", the bracket separates the values after it from the title.
    return index > 0 && parseValues(text.slice(index + bracket.length)) ? ',' : '';
  });
  return { rest: rest.trim(), values };
}
