import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { zipSync } from 'fflate';
import { read } from 'xlsx';

import type { Steps } from '../../model/steps';
import type { Table } from '../table';
import { readHiddenRowNumbers } from './hiddenRows';
import { readSheetRows } from './sheetRows';
import { enforceCellLimit, enforceRowLimit } from './sizeLimits';
import { unzipWorkbook } from './unzipWorkbook';
import { countFilledXmlRows, rewriteUnsupportedXml } from './workbookXml';

/**
 * Returns an uncompressed copy of the workbook that is within the limits. SheetJS must not get the
 * original: its inflater has no size limit, and can loop forever on damaged data.
 */
function repackWorkbook(bytes: Uint8Array): {
  archive: Uint8Array;
  xmlByPath: Map<string, string>;
} {
  const parts = unzipWorkbook(bytes);
  const xmlByPath = new Map<string, string>();
  for (const [path, content] of parts) {
    const xml = isomorphicDecode(content);
    const rewrittenXml = rewriteUnsupportedXml(xml);
    if (rewrittenXml !== xml) {
      parts.set(path, isomorphicEncode(rewrittenXml));
    }
    xmlByPath.set(path, xml);
  }
  const xmlTexts = [...xmlByPath.values()];
  enforceRowLimit(xmlTexts.map(countFilledXmlRows));
  enforceCellLimit(xmlTexts, /<\/(?:\w+:)?(?:v|is)>/g);
  return { archive: zipSync(Object.fromEntries(parts), { level: 0 }), xmlByPath };
}

/** SheetJS parses the whole workbook in one call, which is the longest step. */
export function* readWorkbook(bytes: Uint8Array): Steps<Table[]> {
  const { archive, xmlByPath } = repackWorkbook(bytes);
  const hiddenRowNumbers = readHiddenRowNumbers(xmlByPath);
  yield 0.25;
  const workbook = read(archive, {
    type: 'array',
    dense: true,
    cellFormula: false,
    cellHTML: false,
    // Most cells are text, so `readSheetRows` formats only the others.
    cellText: false,
    cellNF: true,
  });
  yield 0.8;
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return workbook.SheetNames.map((sheetName, index) => {
    const sheet = workbook.Sheets[sheetName];
    // SheetJS omits a sheet that it fails to parse.
    if (!sheet) {
      throw new Error(`Sheet ${sheetName} could not be parsed`);
    }
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    // The cells of a chart sheet are a copy of the values that it plots.
    const rows = sheet['!type'] === 'chart' ? [] : readSheetRows(sheet, date1904);
    for (const row of rows.filter(({ rowNumber }) => hiddenRowNumbers[index]?.has(rowNumber))) {
      row.isHidden = true;
    }
    return { sheetName, isHidden, rows };
  });
}
