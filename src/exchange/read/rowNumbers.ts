// SheetJS reports hidden rows only with `cellStyles`, which also makes it parse every blank cell.
const HIDDEN_ROW_PATTERN = /<(?:\w+:)?row [^<>]*hidden="(?:1|true)"[^<>]*/g;
const RELATIONSHIP_PATTERN = /<(?:\w+:)?Relationship [^<>]*/g;
const SHEET_PATTERN = /<(?:\w+:)?sheet [^<>]*/g;

function readAttribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** Returns the numbers of the hidden rows of each sheet, in sheet order. */
export function readHiddenRowNumbers(xmlByPath: ReadonlyMap<string, string>): Set<number>[] {
  const listTags = (path: string, pattern: RegExp): string[] =>
    xmlByPath.get(path)?.match(pattern) ?? [];
  const pathsById = new Map(
    listTags('xl/_rels/workbook.xml.rels', RELATIONSHIP_PATTERN).map(tag => [
      readAttribute(tag, 'Id'),
      readAttribute(tag, 'Target').replace(/^(?:\/?xl\/)?/, 'xl/'),
    ]),
  );
  return listTags('xl/workbook.xml', SHEET_PATTERN).map(sheetTag => {
    const path = pathsById.get(readAttribute(sheetTag, 'id')) ?? '';
    return new Set(listTags(path, HIDDEN_ROW_PATTERN).map(tag => Number(readAttribute(tag, 'r'))));
  });
}
