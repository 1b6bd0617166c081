import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { zipSync } from 'fflate';
import { read } from 'xlsx';

import type { Table } from '../table';
import { enforceRowLimit } from './rowLimit';
import { readSheetRows } from './sheetRows';
import { unzipWorkbook } from './unzipWorkbook';
import { countFilledXmlRows, rewriteUnsupportedXml } from './workbookXml';

/**
 * Returns an uncompressed copy of the workbook that is within the limits. SheetJS must not get the
 * original: its inflater has no size limit, and can loop forever on damaged data.
 */
function repackWorkbook(bytes: Uint8Array): Uint8Array {
  const parts: Record<string, Uint8Array> = {};
  const filledRowCounts: number[] = [];
  for (const [path, content] of unzipWorkbook(bytes)) {
    const xml = isomorphicDecode(content);
    const rewrittenXml = rewriteUnsupportedXml(xml);
    parts[path] = rewrittenXml === xml ? content : isomorphicEncode(rewrittenXml);
    filledRowCounts.push(countFilledXmlRows(xml));
  }
  enforceRowLimit(filledRowCounts);
  return zipSync(parts, { level: 0 });
}

export function readWorkbook(bytes: Uint8Array): Table[] {
  const workbook = read(repackWorkbook(bytes), {
    type: 'array',
    dense: true,
    cellFormula: false,
    cellHTML: false,
    // Replaces the short date format, which depends on the locale of whoever opens the file.
    dateNF: 'yyyy-mm-dd',
  });
  return workbook.SheetNames.map((sheetName, index) => {
    const sheet = workbook.Sheets[sheetName];
    // SheetJS omits a sheet that it fails to parse.
    if (!sheet) {
      throw new Error(`Sheet ${sheetName} could not be parsed`);
    }
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    // The cells of a chart sheet are a copy of the values that it plots.
    return { sheetName, isHidden, rows: sheet['!type'] === 'chart' ? [] : readSheetRows(sheet) };
  });
}
