export const FONT_FAMILIES = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type Spacing = 0 | 4 | 8 | 12 | 16 | 32;

export const CORNER_RADIUS = 6;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
export const PAGE_PADDING = 16;

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * 1.22);
}
