import { parseSectionMarker } from '../sectionHeadings';
import { readName } from './setlistName';
import type { SourceLine } from './sourceLine';
import { hasLetterOrDigit } from './trimming';

/** Leaves out the settings between two "---" at the top of a file, except for its title. */
export function omitFrontMatter(lines: readonly SourceLine[]): void {
  if (lines[0]?.text !== '---' || !/^[a-z][\w-]*:/.test(lines[1]?.text ?? '')) {
    return;
  }
  const endIndex = lines.findIndex((line, index) => index > 0 && line.text === '---');
  for (const line of lines.slice(0, endIndex + 1)) {
    const text = /^title: ["']?(.*?)["']?$/.exec(line.text)?.[1];
    const name = text && readName({ ...line, text });
    Object.assign(line, name ? { role: 'name', text: name } : { role: 'omitted' });
  }
}

/** Turns a line that starts a paragraph and is underlined with "===" or "---" into a heading. */
export function applyUnderlines(lines: readonly SourceLine[]): SourceLine[] {
  return lines.filter((line, index) => {
    const previous = lines[index - 1];
    const isUnderline =
      /^(?:={3,}|-{3,})$/.test(line.text) &&
      !line.startsParagraph &&
      previous?.startsParagraph &&
      previous.marker === null &&
      hasLetterOrDigit(previous.text);
    if (isUnderline) {
      previous.headingLevel = line.text.startsWith('=') ? 1 : 2;
    }
    return !isUnderline;
  });
}

/** Leaves out each Markdown heading that has no song before the next, such as "## Directions". */
export function omitEmptyHeadings(lines: readonly SourceLine[]): void {
  const outline = lines.filter(line => line.role === 'song' || line.role === 'heading');
  outline.forEach((line, index) => {
    const isEmpty = line.role === 'heading' && outline[index + 1]?.role !== 'song';
    if (isEmpty && line.headingLevel > 0 && !parseSectionMarker(line.text)) {
      line.role = 'omitted';
    }
  });
}
