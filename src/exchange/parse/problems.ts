import type { ColumnField } from '../fields';

export type ProblemDetail =
  | { code: 'missingTitle' }
  | { code: 'tooManyCells' }
  | { code: 'inferredColumns' }
  | { code: 'hiddenRows'; count: number }
  | { code: 'conflictingDate' }
  | { code: 'possiblySplitCell' }
  | { code: 'possibleHeader' }
  | { code: 'assumedHeading' | 'possibleHeading' | 'repeatedTitles'; text: string }
  | { code: 'duplicateColumn'; letter: string; text: string }
  | { code: 'invalidCell' | 'ambiguousDate'; field: ColumnField; text: string }
  | { code: 'undecodableText' }
  | { code: 'truncated'; field: ColumnField; maxLength: number };

export type Problem = ProblemDetail & {
  /** Null unless the file has several sheets with content. */
  sheetName: string | null;
  rowNumber: number;
  /** A row with an error is skipped. A row with warnings is imported. */
  level: 'error' | 'warning';
};

export type ProblemReporter = (rowNumber: number, detail: ProblemDetail) => void;

const ERROR_CODES: readonly ProblemDetail['code'][] = ['missingTitle', 'tooManyCells'];

export function createProblem(
  sheetName: string | null,
  rowNumber: number,
  detail: ProblemDetail,
): Problem {
  const isError = ERROR_CODES.includes(detail.code);
  return { ...detail, sheetName, rowNumber, level: isError ? 'error' : 'warning' };
}
