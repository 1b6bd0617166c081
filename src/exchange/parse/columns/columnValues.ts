import { foldText } from '../../../model/text';
import { listIndexes, type TableRow } from '../../table';
import { getShortText } from '../cells/textCell';

// As `foldText` returns them.
const TICK_PATTERN = new RegExp(
  '^(?:true|false|wahr|falsch|verdade(?:i)?ro|falso|vrai|faux|vero|(?:on)?waar|prawda|falsz|' +
    '(?:un)?checked|\\[[ x]?\\]|\\(x\\)|[^\\p{L}\\p{N}]{1,3})$',
  'u',
);
const ANSWER_PATTERN = /^(?:yes|no|ja|nein|si|oui|non|sim|nao|ok|done|maybe|n\/a|[xyn01])[?!.]?$/;
/** "J", "S" and "O" mean yes only in a column that also has "N". */
const INITIAL_PATTERN = /^[jsov]$/;
const TOTALS_PATTERN = new RegExp(
  '^(?:(?:approx\\.? |est\\.? |estimated )?(?:grand |sub[ -]?|sous[ -]|set (?:\\d )?|(?:duracion|duracao|duree|tiempo|tempo|temps) )?' +
    'tota(?:l|le|ls|les|is|ux)' +
    '(?: (?:d[eou]l? )?(?:set|run|running|playing|runtime|time|length|duration|songs?|tracks|' +
    'min(?:s|utes)?|canciones|temas|musicas|morceaux|titres))*|' +
    'sum|summe|zwischensumme|suma|somme|soma|(?:ins)?gesamt(?: ?(?:dauer|zeit|lange|summe|spielzeit))?|' +
    'average|durchschnitt|promedio|moyenne|(?:song )?count|number of songs|anzahl|run(?:ning)? ?time|set (?:length|time)|' +
    '\\d+ (?:songs|tunes|tracks|titel|lieder|canciones|temas|morceaux|titres|musicas))' +
    '(?:[\\s:=(),.~]|\\d|h|m|mins?|songs)*$',
);

function getValue({ cells, dateTimeCells }: TableRow, columnIndex: number): string {
  return dateTimeCells?.[columnIndex] ?? getShortText(cells[columnIndex]);
}

/** Returns the trimmed start of each filled cell of a column, from top to bottom. */
export function listValues(rows: readonly TableRow[], columnIndex: number | undefined): string[] {
  return columnIndex === undefined
    ? []
    : rows.map(row => getValue(row, columnIndex)).filter(Boolean);
}

/** Returns the first `maxCount` values of every filled column, by column index. */
export function sampleColumns(rows: readonly TableRow[], maxCount: number): string[][] {
  const columns: string[][] = [];
  for (const row of rows) {
    for (const columnIndex of listIndexes(row.cells)) {
      const values = (columns[columnIndex] ??= []);
      if (values.length < maxCount) {
        values.push(getValue(row, columnIndex));
      }
    }
  }
  return columns;
}

export function isMajority(values: readonly string[], test: (value: string) => unknown): boolean {
  return values.filter(value => test(value)).length > values.length / 2;
}

export function isOrdinal(text: string): boolean {
  return /^#?\d{1,3}[.)]?$/.test(text);
}

/** True for the value of a tick box, such as FALSE or ✓. */
export function isTickMark(text: string): boolean {
  return TICK_PATTERN.test(foldText(text));
}

/** Also counts "x", "yes" and the like, which on their own could be names. */
export function holdsTickMarks(values: readonly string[]): boolean {
  const words = values.map(foldText);
  const hasInitials = words.includes('n');
  return isMajority(
    words,
    word =>
      TICK_PATTERN.test(word) ||
      ANSWER_PATTERN.test(word) ||
      (hasInitials && INITIAL_PATTERN.test(word)),
  );
}

/** True for "Total", "Gesamtdauer: 45 min" or "12 songs". */
export function isTotalsLabel(text: string): boolean {
  return text.length <= 40 && TOTALS_PATTERN.test(foldText(text));
}
