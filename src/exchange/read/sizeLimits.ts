import type { Steps } from '../../model/steps';
import { SpreadsheetError } from '../errors';
import { MAX_CELL_COUNT, MAX_ROW_COUNT } from '../limits';

/** `filledRowCounts` has one count per sheet. */
export function enforceRowLimit(filledRowCounts: readonly number[]): void {
  const bodyRowCount = filledRowCounts.reduce((sum, count) => sum + Math.max(count - 1, 0), 0);
  if (bodyRowCount > MAX_ROW_COUNT) {
    throw new SpreadsheetError('tooManyRows');
  }
}

/** `filledCellPattern` matches once per filled cell in `texts`. */
export function* enforceCellLimit(
  texts: readonly string[],
  filledCellPattern: RegExp,
): Steps<void> {
  const pattern = new RegExp(filledCellPattern, 'g');
  let cellCount = 0;
  for (const text of texts) {
    while (pattern.test(text)) {
      cellCount += 1;
      if (cellCount > MAX_CELL_COUNT) {
        throw new SpreadsheetError('tooManyCells');
      }
    }
    yield;
  }
}
