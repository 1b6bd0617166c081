export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;
/** Across all sheets. Empty rows and one header row per sheet do not count. */
export const MAX_ROW_COUNT = 20_000;
