export type RefusalCode =
  | 'unreadable'
  | 'unclosedQuote'
  | 'fileTooLarge'
  | 'unpackedTooLarge'
  | 'tooManyRows'
  | 'tooManyCells';

/** The refusal of a whole file. `formatRefusal` gives the text for the user. */
export class SpreadsheetError extends Error {
  readonly code: RefusalCode;
  /** Set when `code` is 'unclosedQuote'. */
  readonly rowNumber?: number;

  constructor(code: RefusalCode, options: { rowNumber?: number; cause?: unknown } = {}) {
    super(`Spreadsheet refused with code ${code}`, { cause: options.cause });
    this.code = code;
    this.rowNumber = options.rowNumber;
  }
}
