/** In points. */
export interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595.28, height: 841.89 };
const LETTER: PaperSize = { width: 612, height: 792 };
/** From CLDR's paper size data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
