import { foldText } from '../../../model/text';
import { parseSectionMarker, stripDecoration } from '../sectionHeadings';
import { isProse, isSentence, isSignOff } from './prose';
import { isRemarkLine } from './remarks';
import { parseValues } from './songValues';
import type { SourceLine } from './sourceLine';

/** "Key: G" and "capo 2", but not "A" or "99", which can be titles. */
function isValueLine({ text, marker }: SourceLine): boolean {
  return marker !== 'number' && /[:,] |[ck]apo|bpm|^key /i.test(text) && parseValues(text) !== null;
}

/** Moves the sentence of "Blue Road: a quiet start that lets the room settle." to the notes. */
function extractDescription(line: SourceLine): void {
  const [, title, description = ''] = /^([^:]{1,80}): (.+)$/.exec(line.text) ?? [];
  if (title && !/[([][^)\]]*$/.test(title) && isSentence(description)) {
    line.text = title;
    line.notes.unshift(description);
  }
}

/** Decides the role of a line that shows it without its context. */
export function assignEvidentRole(line: SourceLine): void {
  if (line.role) {
    return;
  }
  const marker = parseSectionMarker(line.text);
  if (marker) {
    line.role = marker.kind;
    line.text = marker.kind === 'heading' ? marker.name : line.text;
  } else if (line.marker === 'number') {
    line.role = 'song';
    extractDescription(line);
  } else if (isProse(line.text) || isRemarkLine(line.text)) {
    line.role = 'omitted';
  } else if (isValueLine(line)) {
    line.role = 'note';
  }
}

/** Removes "Ana: " from every line when one of her lines shows that she is a sender, not an artist. */
export function stripSenders(lines: readonly SourceLine[]): void {
  const messages = lines.flatMap(line => {
    const [, sender, text] =
      (!line.role && !line.marker && /^(\p{Lu}\p{Ll}{1,20}): (.+)$/u.exec(line.text)) || [];
    return sender && text && !parseSectionMarker(sender) ? { line, sender, text } : [];
  });
  const senders = new Set(messages.filter(({ text }) => isProse(text)).map(({ sender }) => sender));
  for (const { line, sender, text } of messages) {
    line.text = senders.has(sender) ? text : line.text;
  }
}

/** Where one chat message holds a list, leaves out the one-line messages around it. */
export function omitReplies(lines: readonly SourceLine[]): void {
  if (lines.filter(line => !line.startsMessage).length < 2) {
    return;
  }
  lines.forEach((line, index) => {
    if (line.startsMessage && !line.marker && lines[index + 1]?.startsMessage !== false) {
      line.role ??= 'omitted';
    }
  });
}

/** Leaves out the "Ana" below "Cheers," at the end of a message. */
export function omitSignature(lines: readonly SourceLine[]): void {
  const [signOff, signature] = lines.slice(-2);
  if (signature?.marker === null && !signature.text.includes(' ') && isSignOff(signOff!.text)) {
    signature.role ??= 'omitted';
  }
}

const REMARKS_HEADING_PATTERN =
  /^(?:note|(?:.+ )?notes|(?:legend[ae]?|leyenda)(?: \S+)?|gear|equipment|to ?do|reminders?|schedule|logistics|line-?up|infos?|details|summary|resumen|resumo|zusammenfassung|notas|notizen|hinweise|besetzung|remarques|materiel|observacoes|avisos)$/;

/** True for a heading such as "Notes" or "Gear", whose items are not songs. */
export function isRemarksHeading(text: string): boolean {
  return REMARKS_HEADING_PATTERN.test(foldText(stripDecoration(text)));
}
