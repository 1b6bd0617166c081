import { parseSectionMarker } from '../sectionHeadings';
import { createTrimmer, PICTOGRAPHS } from './trimming';

interface ListItem {
  text: string;
  marker: 'number' | 'bullet' | null;
  number: number | null;
}

const BULLET_PATTERN = new RegExp(
  `^(?:[a-z]\\)\\s+|\\d\\.\\d{1,2}\\.?\\s+(?=\\p{L})|(?:-{1,2}>|[-–—*+•·‣⁃∙→\\uF0A7\\uF0B7${PICTOGRAPHS}]{1,8})\\s*(?:\\[[ xX✓/-]?\\]\\s*)?|\\[[ xX✓/-]?\\]\\s*)`,
  'u',
);
const NUMBER_PATTERN =
  /^(?:(\d{1,5})\.\s|(\d{1,3})(?: ?\.?\)|\.-|\.?[ºª°](?:[.)]| -)?\s|\.(?![\d.]))|[([](\d{1,3})[)\]]|#(\d{1,3})[.:)]\s)\s*(?:[-–]\s|\[[ xX]\]\s)?/;
const KEYCAPS_PATTERN = /^(?:\d\uFE0F?\u20E3){1,3}|^[①-⑳]|^🔟/u;

const trimPictographs = createTrimmer(`\\s${PICTOGRAPHS}`);

/** Rewrites "1️⃣", "①" and "🔟" as "1)" and "10)". */
function expandKeycaps(text: string): string {
  return text.replace(
    KEYCAPS_PATTERN,
    keycaps => `${keycaps.normalize('NFKC').replace(/\D/g, '') || 10})`,
  );
}

/** Tests only for the commonest markers, which no row of a table starts with. */
export function isListItem(line: string): boolean {
  return /^\s*(?:\d+[.)]|[-*•]) /.test(line);
}

export function splitListMarker(text: string): ListItem {
  const expandedText = expandKeycaps(text);
  const item = expandedText.replace(BULLET_PATTERN, '');
  const match = NUMBER_PATTERN.exec(item);
  const content = trimPictographs(item.slice(match?.[0].length));
  // "1. Set" is German for "Set 1", and "--- Pause ---" has no bullet.
  if (content === '' || (content !== text && parseSectionMarker(text))) {
    return { text, marker: null, number: null };
  }
  if (match) {
    return { text: content, marker: 'number', number: Number(match.slice(1).find(Boolean)) };
  }
  return { text: content, marker: item === text ? null : 'bullet', number: null };
}
