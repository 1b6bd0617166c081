const ROW_TAG_PATTERN = /(<(?:\w+:)?row\b)([^<>]*)/g;
// SheetJS reports hidden rows only with `cellStyles`, which also makes it parse every blank cell.
const HIDDEN_ATTRIBUTE_PATTERN = /\shidden=["'](?:1|true)["']/;
const NUMBER_ATTRIBUTE_PATTERN = /\sr=["'](\d+)/;

export interface NumberedRows {
  /** Every <row> element has its number. */
  xml: string;
  lastRowNumber: number;
  hiddenRowNumbers: Set<number>;
}

/** A row with no number follows the previous one, which can be in the previous batch. */
export function numberRows(rowBatch: string, previousRowNumber: number): NumberedRows {
  const hiddenRowNumbers = new Set<number>();
  let rowNumber = previousRowNumber;
  const xml = rowBatch.replace(ROW_TAG_PATTERN, (tag, name: string, attributes: string) => {
    const digits = NUMBER_ATTRIBUTE_PATTERN.exec(attributes)?.[1];
    rowNumber = digits ? Number(digits) : rowNumber + 1;
    if (HIDDEN_ATTRIBUTE_PATTERN.test(attributes)) {
      hiddenRowNumbers.add(rowNumber);
    }
    return digits ? tag : `${name} r="${rowNumber}"${attributes}`;
  });
  return { xml, lastRowNumber: rowNumber, hiddenRowNumbers };
}
