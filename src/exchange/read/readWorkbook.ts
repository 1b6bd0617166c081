import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { read } from 'xlsx';

import type { Table } from '../table';
import { readSheetRows } from './sheetRows';
import { enforceCellLimit, enforceRowLimit } from './sizeLimits';
import { unzipWorkbook } from './unzipWorkbook';
import { countFilledXmlRows, rewriteUnsupportedXml } from './workbookXml';
import { zipUncompressed } from './zipUncompressed';

/**
 * Returns an uncompressed copy of the workbook that is within the limits. SheetJS must not get the
 * original: its inflater has no size limit, and can loop forever on damaged data.
 */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  const parts = unzipWorkbook(bytes);
  const xmlTexts: string[] = [];
  for (const [path, content] of parts) {
    const xml = isomorphicDecode(content);
    const rewrittenXml = rewriteUnsupportedXml(xml);
    if (rewrittenXml !== xml) {
      parts.set(path, isomorphicEncode(rewrittenXml));
    }
    xmlTexts.push(xml);
  }
  enforceRowLimit(xmlTexts.map(countFilledXmlRows));
  enforceCellLimit(xmlTexts, /<\/(?:\w+:)?(?:v|is)>/g);
  return zipUncompressed(parts);
}

export function readWorkbook(bytes: Uint8Array): Table[] {
  const workbook = read(repackWorkbook(bytes), {
    type: 'array',
    dense: true,
    cellFormula: false,
    cellHTML: false,
    // Most cells are text, so `readSheetRows` formats only the others.
    cellText: false,
    cellNF: true,
  });
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return workbook.SheetNames.map((sheetName, index) => {
    const sheet = workbook.Sheets[sheetName];
    // SheetJS omits a sheet that it fails to parse.
    if (!sheet) {
      throw new Error(`Sheet ${sheetName} could not be parsed`);
    }
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    // The cells of a chart sheet are a copy of the values that it plots.
    return {
      sheetName,
      isHidden,
      rows: sheet['!type'] === 'chart' ? [] : readSheetRows(sheet, date1904),
    };
  });
}
