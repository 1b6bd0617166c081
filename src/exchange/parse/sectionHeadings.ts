import { SECTION_NAME_MAX_LENGTH, type SectionFields } from '../../model/section';
import { foldText, normalizeText, truncateText } from '../../model/text';
import { createTrimmer, PICTOGRAPHS } from './text/trimming';

/** A break ("Pause", "-----") starts the next set without naming it. */
export type SectionMarker = { kind: 'heading'; name: string } | { kind: 'break' };

export type PositionedMarker = SectionMarker & Pick<SectionFields, 'startPosition'>;

/** Bounds the time that the patterns below can take. */
const MAX_MARKER_LENGTH = 120;

// English, Spanish, German, French and Portuguese, as `foldText` returns them.
const SET = '(?:set(?: ?list)?|pase|tanda|bloque|bloco|block|runde)';
const PART = `(?:${SET}|part|half|act|parte|entrada|acto|teil|halfte|akt|partie|bloc|acte|ato)`;
const CARDINAL =
  '(?:[ -]?(?:#|n[or°º]\\.? ?)?\\d{1,2}| (?:i{1,3}|iv|v|[a-d]|one|two|three|four|five|' +
  'uno|dos|tres|cuatro|eins|zwei|drei|vier|une?|deux|trois|quatre|um|dois|quatro))';
const ORDINAL =
  '(?:\\d(?:st|nd|rd|th|ere?|re|i?eme|nde|e|[rdt]?[oa]|\\.?[°ºª]|\\.)|' +
  'first|second|third|fourth|last|final|primer[oa]?|segund[oa]|tercer[oa]?|cuart[oa]|' +
  '(?:erst|zweit|dritt|viert|letzt)e[rs]?|premiere?|seconde|(?:deux|trois|quatr)ieme|' +
  'primeir[oa]|terceir[oa]|quart[oa]|ultim[oa])';
const ENCORE =
  '(?:encores?|bis(?:es)?|zugaben?|rappels?|extras?|spares?|back-?ups?|reserv[ea]s?|ersatz|' +
  'bonus|if (?:there.s )?time|if needed)(?: songs?| tunes?| tracks?)?';
const BREAK =
  '(?:(?:set|short|kurze|petite) ?)?' +
  '(?:break|interval|intermission|pause|pausa|descanso|intermedio|receso|entracte|intervalo)';
const MINUTES = "(?:ca\\. |~)?\\d{1,3}[ -]?(?:m|mn|mins?\\.?|minut(?:es?|os|en)|['’])";
const REMARK = ' ?[([].*';

const HEADING_PATTERN = new RegExp(
  `^(?:(?:${SET}${CARDINAL}|${ORDINAL} ?${SET})(?: ?[-–—:,|/@~].*| \\d.*)?|` +
    `${PART}${CARDINAL}|${ORDINAL} ?${PART}|(?:${ORDINAL} )?${ENCORE}${CARDINAL}?|` +
    `(?:acoustic|electric|dinner|dance|party|early|late|main) set)(?:${REMARK})?$`,
);
const BREAK_PATTERN = new RegExp(
  `^(?:${MINUTES} (?:de )?)?${BREAK}(?: ?[([]${MINUTES}[)\\]]|[ :,–—-]+(?:de )?${MINUTES})?$`,
);
const RULE_PATTERN = /^(?:[-–—_=*~•·─━═➖.] ?){3,}$|^[-–—]*—[-–—]+$/;
const ENCORE_PATTERN = new RegExp(`^${ENCORE}`);

const trimDecoration = createTrimmer(`-–—_=*~#<>:|/•·─━═\\s${PICTOGRAPHS}`);

/** Returns "SET 2" for "--- SET 2 ---", "*SET 2:*" and "[SET 2]". */
export function stripDecoration(text: string): string {
  return trimDecoration(text)
    .replace(/^[([]([^()[\]]*)[)\]]$/, '$1')
    .trim();
}

/** Recognises text that is only a heading ("Set 2", "Zugabe") or a break, in the five languages. */
export function parseSectionMarker(text: string): SectionMarker | null {
  if (text.length > MAX_MARKER_LENGTH) {
    return null;
  }
  const line = normalizeText(text).replace(/\s+/g, ' ');
  const name = stripDecoration(line.replace(/ ?[!?.]{1,3}$/, ''));
  const foldedName = foldText(name);
  if (HEADING_PATTERN.test(foldedName)) {
    return { kind: 'heading', name: truncateText(name, SECTION_NAME_MAX_LENGTH) };
  }
  return BREAK_PATTERN.test(foldedName) || RULE_PATTERN.test(line) ? { kind: 'break' } : null;
}

export function isEncoreHeading(name: string): boolean {
  return ENCORE_PATTERN.test(foldText(name));
}

/**
 * `markers` are in set order. A break between two songs starts "Set n", and songs above it that have
 * no heading become "Set 1". A break beside a heading, or at either end, has no effect.
 */
export function buildSections(
  markers: readonly PositionedMarker[],
  songCount: number,
): SectionFields[] {
  const headings = markers.filter(marker => marker.kind === 'heading');
  const boundaries = new Set([0, songCount, ...headings.map(heading => heading.startPosition)]);
  const sections: SectionFields[] = [];
  for (const marker of markers) {
    const { startPosition } = marker;
    if (marker.kind === 'heading') {
      sections.push({ name: marker.name, startPosition });
    } else if (!boundaries.has(startPosition)) {
      boundaries.add(startPosition);
      if (sections.length === 0) {
        sections.push({ name: 'Set 1', startPosition: 0 });
      }
      sections.push({ name: `Set ${sections.length + 1}`, startPosition });
    }
  }
  return sections;
}
