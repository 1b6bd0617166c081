import { mapInSteps, type Steps } from '../../../model/steps';
import { hasSongValues, isNested } from './contextRoles';
import { SEPARATOR_PATTERN } from './listStyle';
import { REMARK_PATTERN } from './parseSongLine';
import type { SourceLine } from './sourceLine';

interface OutlineItem {
  parent: SourceLine;
  children: SourceLine[];
}

const TASK_PATTERN =
  /\b(?:learn|practi[cs]e|memori[sz]e|print(?:ed)?|lyrics|chords|chart|harmonies|letra|acordes|akkorde|paroles|accords)\b/;
/** More lines than this below "Friday - The Anchor" are its songs. */
const MAX_NOTE_COUNT = 3;

/** Groups the undecided lines by indent. A line that is marked as a heading is no parent. */
function listOutlineItems(lines: readonly SourceLine[]): OutlineItem[] {
  const items: OutlineItem[] = [];
  let item: OutlineItem | null = null;
  for (const line of lines) {
    if (item && isNested(line, item.parent)) {
      item.children.push(...(line.role ? [] : [line]));
    } else if (line.role || line.headingLevel > 0 || line.text.endsWith(':')) {
      item = null;
    } else {
      item = { parent: line, children: [] };
      items.push(item);
    }
  }
  return items;
}

function isRemark({ text }: SourceLine): boolean {
  return [REMARK_PATTERN, TASK_PATTERN].some(pattern => pattern.test(text.toLowerCase()));
}

function hasSeparator({ text }: SourceLine): boolean {
  return SEPARATOR_PATTERN.test(text);
}

function isSongWithNotes({ parent, children }: OutlineItem): boolean {
  const hasOnlyArtist =
    parent.marker === 'bullet' && hasSeparator(parent) && !children.some(hasSeparator);
  return (
    children.filter(isRemark).length > children.length / 2 ||
    (children.length <= MAX_NOTE_COUNT && (hasOnlyArtist || hasSongValues(parent)))
  );
}

/** True for "Spares" above songs that each have an artist or a key. */
function isHeadingWithSongs({ parent, children }: OutlineItem): boolean {
  const hasDetails = (line: SourceLine): boolean => hasSeparator(line) || hasSongValues(line);
  return !hasDetails(parent) && children.every(child => hasDetails(child) && !isRemark(child));
}

/** Tells a song with indented notes or a checklist from a heading with indented songs. */
export function* assignNestedNotes(lines: readonly SourceLine[]): Steps<void> {
  const items = listOutlineItems(lines);
  const branches = items.filter(item => item.children.length > 0);
  const leaves = items.filter(item => item.children.length === 0 && item.parent.marker);
  const nestedTexts = branches.flatMap(item => item.children.map(child => child.text));
  const repeatsChecklist = new Set(nestedTexts).size < branches.length;
  const hasMostlyOuterSongs = leaves.length >= nestedTexts.length;
  yield* mapInSteps(branches, item => {
    const isAmongSongs = hasMostlyOuterSongs && item.parent.marker && !isHeadingWithSongs(item);
    if (repeatsChecklist || isAmongSongs || isSongWithNotes(item)) {
      item.parent.role = 'song';
      item.children.forEach(child => Object.assign(child, { role: 'note' }));
    }
  });
}
