import { isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { zipSync } from 'fflate';
import { read, type WorkBook, type WorkSheet } from 'xlsx';

import { extractNumberFormats } from './extractNumberFormats';

/** Parses a run of <row> elements that refer to no shared string. The sheet is dense. */
export type RowParser = (rowsXml: string) => WorkSheet;

const HYPERLINK_PATTERN = /<(?:\w+:)?hyperlink [^<>]*>/g;
const LONG_CHARACTER_REFERENCE_PATTERN = /&#(x[\da-f]{5,6}|\d{5,7});/gi;

const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS_URL}/spreadsheetml/2006/main`;
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const CONTENT_TYPES_XML = `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
  <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
  <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
</Types>`;
const RELATIONSHIPS_XML = `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">
  <Relationship Id="rows" Type="${RELATIONSHIPS_NAMESPACE}/worksheet" Target="rows.xml"/>
</Relationships>`;

function splitCharacterReference(_: string, digits: string): string {
  const codeUnits = String.fromCodePoint(Number(`0${digits}`)).split('');
  return codeUnits.map(codeUnit => `&#${codeUnit.charCodeAt(0)};`).join('');
}

/** Rewrites the valid XML that SheetJS 0.20.3 handles wrongly. */
function rewriteUnsupportedXml(xml: string): string {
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

/** Has SheetJS read the workbook that consists of these parts, which have one character per byte. */
export function parseWorkbookXml(xmlByPath: ReadonlyMap<string, string>): WorkBook {
  const parts = [...xmlByPath].map(([path, xml]) => [
    path,
    isomorphicEncode(rewriteUnsupportedXml(xml)),
  ]);
  return read(zipSync(Object.fromEntries(parts), { level: 0 }), {
    type: 'array',
    dense: true,
    cellFormula: false,
    cellHTML: false,
    // Most cells are text, so `readSheetRows` formats only the others.
    cellText: false,
    cellNF: true,
  });
}

/** The parser puts its rows in a workbook of one sheet, with the number formats of `xmlByPath`. */
export function createRowParser(
  xmlByPath: ReadonlyMap<string, string>,
  date1904: boolean,
): RowParser {
  const stylesXml = extractNumberFormats(xmlByPath);
  const workbookXml = `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">
    <workbookPr date1904="${date1904}"/>
    <sheets><sheet name="Rows" sheetId="1" r:id="rows"/></sheets>
  </workbook>`;

  return function parseRows(rowsXml) {
    const { Sheets } = parseWorkbookXml(
      new Map([
        ['[Content_Types].xml', CONTENT_TYPES_XML],
        ['xl/_rels/workbook.xml.rels', RELATIONSHIPS_XML],
        ['xl/workbook.xml', workbookXml],
        ['xl/styles.xml', stylesXml],
        ['xl/rows.xml', `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`],
      ]),
    );
    // SheetJS omits a sheet that it fails to parse.
    if (!Sheets.Rows) {
      throw new Error(`A batch of rows with length ${rowsXml.length} could not be parsed`);
    }
    return Sheets.Rows;
  };
}
