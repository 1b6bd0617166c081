const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
/** Across all sheets. Empty rows and one header row per sheet do not count. */
export const MAX_ROW_COUNT = 20_000;
/** Filled cells. Within the other limits, a file could hold enough to exhaust a phone's memory. */
export const MAX_CELL_COUNT = 1_000_000;

/** The limits as interpolation values for translated text. */
export const LIMIT_VALUES = {
  maxRowCount: MAX_ROW_COUNT,
  maxCellCount: MAX_CELL_COUNT,
  maxFileMegabytes: MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE,
  maxUnpackedMegabytes: MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE,
};
