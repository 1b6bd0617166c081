export const FONT_FAMILIES = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type Spacing = 0 | 4 | 8 | 12 | 16 | 32;

export const CORNER_RADIUS = 10;
export const PANEL_RADIUS = 12;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
export const PAGE_PADDING = 16;

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.22);
}

/** Returns the height of a list row that has a title over a caption. */
export function getRowHeight(fontScale: number): number {
  return getLineHeight(22 * fontScale) + getLineHeight(17 * fontScale) + 18;
}

/** A list keeps three rows, or half the screen if that is less. */
export function getMinListHeight(screenHeight: number, fontScale: number): number {
  return Math.min(3 * getRowHeight(fontScale), screenHeight / 2);
}
