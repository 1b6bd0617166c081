import { splitElement } from '../splitElement';

const CELL_STYLE_TAG_PATTERN = /<(?:\w+:)?xf\b[^<>]*/g;
const FORMAT_ATTRIBUTE_PATTERN = /\snumFmtId=["']\d+["']/;

function findElementContent(xmlByPath: ReadonlyMap<string, string>, name: string): string {
  const [element] = [...xmlByPath.values()].flatMap(xml => splitElement(xml, name) ?? []);
  return element?.content ?? '';
}

/**
 * Returns the workbook's styles with nothing but their number formats. SheetJS parses them with
 * every batch, and a much-edited workbook has thousands of styles.
 */
export function extractNumberFormats(xmlByPath: ReadonlyMap<string, string>): string {
  const formats = findElementContent(xmlByPath, 'numFmts');
  const styles = (findElementContent(xmlByPath, 'cellXfs').match(CELL_STYLE_TAG_PATTERN) ?? [])
    .map(tag => `<xf${FORMAT_ATTRIBUTE_PATTERN.exec(tag)?.[0] ?? ''}/>`)
    .join('');
  return `<styleSheet><numFmts>${formats}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`;
}
