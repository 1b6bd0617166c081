import { SECTION_NAME_MAX_LENGTH } from '../../model/section';
import { normalizeText, truncateText } from '../../model/text';
import { listIndexes, type TableRow } from '../table';
import { isBareNumber, parseDuration } from './cells/lengthCell';
import { getShortText } from './cells/textCell';
import { listReadIndexes } from './columns/blocks';
import { isOrdinal, isTickMark, isTotalsLabel } from './columns/columnValues';
import type { Layout } from './layout';
import { parseSectionMarker, type SectionMarker, stripDecoration } from './sectionHeadings';

/** 'blank' has only a running number or tick boxes, as the unused rows of a template do. */
export type RowKind = SectionMarker | { kind: 'song' | 'blank' | 'totals' };

const SONG: RowKind = { kind: 'song' };
/** A longer time beside "Encore" or "Break" is that of the whole section. */
const MAX_SONG_SECONDS = 10 * 60;
/** Ends a table that was copied from a chat. */
const CODE_FENCE = '```';
const TITLE_LIKE_LABEL_PATTERN = /^(?:suma?|soma|somme|count)$/i;
/** "45 mins" or "12 songs" beside a heading is no artist or key. */
const AMOUNT_PATTERN =
  /^[(~]?\d+ ?(?:min\w*|songs|titel|lieder|canciones|temas|morceaux|músicas|:\d\d)[.)]?$/i;
/** "== Ballads ==" or "Ballads:". */
const MARKED_HEADING_PATTERN = /^([-–—=*~#_])\1.*[\p{L}\p{N}].*\1\1$|\p{L} ?:$/u;

/** Returns a heading with any name, such as "Ballads". */
export function createHeading(text: string): SectionMarker {
  const name = truncateText(stripDecoration(normalizeText(text)), SECTION_NAME_MAX_LENGTH);
  return name ? { kind: 'heading', name } : { kind: 'break' };
}

export function createRowClassifier(
  headerRow: TableRow | undefined,
  layout: Layout,
): (row: TableRow) => RowKind {
  const { title = -1, setlist = -1, section, date, lengthSeconds = -1 } = layout.columnIndexes;
  const { artist, startChord, key, bpm, meter } = layout.columnIndexes;
  const songIndexes = [artist, startChord, key, bpm, meter].filter(index => index !== undefined);
  const readIndexes = listReadIndexes(layout);

  return function classifyRow({ cells, mergeEndIndex = -1 }) {
    if (layout.isExport && cells[setlist] !== undefined) {
      return SONG;
    }
    // In "Set 2, Key, BPM", the heading repeats the other headers.
    const isFilled = (index: number): boolean =>
      cells[index] !== undefined && (index === title || cells[index] !== headerRow?.cells[index]);
    const songValues = songIndexes
      .filter(isFilled)
      .map(index => getShortText(cells[index]))
      .filter(text => !AMOUNT_PATTERN.test(text));
    if (cells[title] !== undefined && songValues.some(text => /\p{L}/u.test(text))) {
      return SONG;
    }

    const indexes = listIndexes(cells).filter(index => {
      const text = getShortText(cells[index]);
      const isPrefilled = isTickMark(text) || (isOrdinal(text) && !readIndexes.includes(index));
      return index === title || (isFilled(index) && !isPrefilled);
    });
    const labelIndex = cells[title] === undefined ? indexes[0] : title;
    if (labelIndex === undefined || cells[labelIndex] === CODE_FENCE) {
      return { kind: 'blank' };
    }
    const label = getShortText(cells[labelIndex]);
    const seconds = parseDuration(getShortText(cells[lengthSeconds]), true);
    const hasSongLength = seconds < MAX_SONG_SECONDS;
    const isSum = labelIndex === lengthSeconds && seconds >= MAX_SONG_SECONDS;
    const hasSongValue = songValues.some(text => text !== label && !isTickMark(text));
    // "Soma" with a BPM or a length is a song. A totals row can have counts in any column.
    const mayBeSong = (hasSongValue || hasSongLength) && TITLE_LIKE_LABEL_PATTERN.test(label);
    if (isSum || (isTotalsLabel(label) && !mayBeSong)) {
      return { kind: 'totals' };
    }
    if (hasSongValue || [setlist, date].includes(labelIndex)) {
      return SONG;
    }

    const marker = parseSectionMarker(label);
    if (marker && !(hasSongLength && labelIndex === title && !/\d/.test(label))) {
      return marker;
    }
    const isAlone = indexes.length === 1 && labelIndex !== section && !isBareNumber(label);
    const isMergedAcross = readIndexes.some(index => index > labelIndex && index <= mergeEndIndex);
    return isAlone && (isMergedAcross || MARKED_HEADING_PATTERN.test(label))
      ? createHeading(label)
      : SONG;
  };
}
