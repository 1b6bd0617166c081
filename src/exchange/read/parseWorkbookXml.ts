// Elements may have a namespace prefix, as in <x:row>.
const VALUE_START_PATTERN = /<(?:\w+:)?[vt](?: [^<>]*)?>[^<]/;
const ROW_END_PATTERN = /<\/(?:\w+:)?row>/;
const HYPERLINK_PATTERN = /<(?:\w+:)?hyperlink [^<>]*>/g;
const LONG_CHARACTER_REFERENCE_PATTERN = /&#(x[\da-f]{5,6}|\d{5,7});/gi;

/** Counts the rows that have a value, without parsing their cells. Formatted blank rows have none. */
export function countFilledXmlRows(xml: string): number {
  if (!xml.includes('sheetData')) {
    return 0;
  }
  const rows = xml.split(ROW_END_PATTERN).slice(0, -1);
  return rows.filter(row => VALUE_START_PATTERN.test(row)).length;
}

function splitCharacterReference(_: string, digits: string): string {
  const codeUnits = String.fromCodePoint(Number(`0${digits}`)).split('');
  return codeUnits.map(codeUnit => `&#${codeUnit.charCodeAt(0)};`).join('');
}

/** Rewrites the valid XML that SheetJS 0.20.3 handles wrongly. */
export function rewriteUnsupportedXml(xml: string): string {
  let result = xml;
  // SheetJS truncates a character reference to 16 bits, which turns an emoji into another symbol.
  if (result.includes('&#')) {
    result = result.replace(LONG_CHARACTER_REFERENCE_PATTERN, splitCharacterReference);
  }
  // SheetJS creates every cell in a hyperlink's range, which can be whole columns.
  if (result.includes('hyperlink ')) {
    result = result.replace(HYPERLINK_PATTERN, '');
  }
  return result;
}
