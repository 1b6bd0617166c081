export interface SqlExpression {
  sql: string;
  parameters: string[];
}

const MIN_TYPO_WORD_LENGTH = 3;
/** In a shorter word, omitting a letter leaves too little to identify it. */
const MIN_EXTRA_LETTER_WORD_LENGTH = 5;

export function joinExpressions(
  operator: 'AND' | 'OR' | '+',
  operands: readonly SqlExpression[],
): SqlExpression {
  return {
    sql: `(${operands.map(operand => operand.sql).join(` ${operator} `)})`,
    parameters: operands.flatMap(operand => operand.parameters),
  };
}

function escapeGlob(text: string): string {
  return text.replace(/[*?[]/g, '[$&]');
}

function matchGlob(column: 'searchName' | 'searchNotes', pattern: string): SqlExpression {
  return { sql: `(${column} GLOB ?)`, parameters: [pattern] };
}

export function matchName(text: string): SqlExpression {
  return matchGlob('searchName', `*${escapeGlob(text)}*`);
}

export function matchTitleStart(text: string): SqlExpression {
  return matchGlob('searchName', `?${escapeGlob(text)}*`);
}

/** In notes, `word` must start a word: their length makes other matches mostly accidental. */
export function matchNameOrNotes(word: string): SqlExpression {
  return joinExpressions('OR', [
    matchName(word),
    joinExpressions('AND', [
      // SQLite rejects a row much faster with this pattern than with the character class.
      matchGlob('searchNotes', `*${escapeGlob(word)}*`),
      matchGlob('searchNotes', `*[^a-z]${escapeGlob(word)}*`),
    ]),
  ]);
}

/** Returns a GLOB pattern for each swapped pair and each wrong, missing or extra letter. */
function listTypoPatterns(letters: readonly string[]): string[] {
  return letters.flatMap((letter, index) => {
    const prefix = letters.slice(0, index).join('');
    const nextLetter = letters[index + 1] ?? '';
    const suffix = letters.slice(index + 2).join('');
    const replacements = [nextLetter + letter, `?${nextLetter}`, `?${letter}${nextLetter}`];
    if (letters.length >= MIN_EXTRA_LETTER_WORD_LENGTH) {
      replacements.push(nextLetter);
    }
    return replacements.map(replacement => prefix + replacement + suffix);
  });
}

/** Also matches text that is one typo away from `word`. With `isWordStart`, it must start a word. */
export function matchNameWithTypo(word: string, isWordStart: boolean): SqlExpression {
  const letters = Array.from(word);
  if (letters.length < MIN_TYPO_WORD_LENGTH || !/^\p{L}/u.test(word)) {
    return matchName(word);
  }
  const anchor = isWordStart ? ' ' : '';
  // One typo leaves one side of the middle letter intact, which rejects most rows in two tests.
  const middleIndex = Math.floor((letters.length - 1) / 2);
  const intactSides = [
    matchName(anchor + letters.slice(0, middleIndex).join('')),
    matchName(letters.slice(middleIndex + 1).join('')),
  ];
  const typos = listTypoPatterns(letters).map(pattern =>
    matchGlob('searchName', `*${anchor}${pattern}*`),
  );
  return joinExpressions('AND', [
    joinExpressions('OR', intactSides),
    joinExpressions('OR', [matchName(word), ...typos]),
  ]);
}
