import { parseSectionMarker } from '../sectionHeadings';

const SET_NUMBER_PATTERN = /^[#s]?0?(\d{1,2}|i{1,3}|iv)(?:[.,]\d{0,2}|st|nd|rd|th|[ºª°])?$/i;

/** Expands "2" and "2.1" (its first song) to "Set 2" and "E" to "Encore". Returns other text unchanged. */
export function expandSectionName(text: string): string {
  return text.replace(SET_NUMBER_PATTERN, 'Set $1').replace(/^e(?:nc\.?)?(?= ?\d?$)/i, 'Encore');
}

export function isSectionName(text: string): boolean {
  return parseSectionMarker(expandSectionName(text)) !== null;
}
