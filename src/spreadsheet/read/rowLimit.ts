import { SpreadsheetError } from '../errors';
import { MAX_ROW_COUNT } from '../limits';

/** `filledRowCounts` has one count per sheet. */
export function enforceRowLimit(filledRowCounts: readonly number[]): void {
  const bodyRowCount = filledRowCounts.reduce((sum, count) => sum + Math.max(count - 1, 0), 0);
  if (bodyRowCount > MAX_ROW_COUNT) {
    throw new SpreadsheetError('tooManyRows');
  }
}
