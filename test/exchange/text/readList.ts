import { buildTextSet } from '../../../src/exchange/parse/text/buildTextSet';
import { parseTextList } from '../../../src/exchange/parse/text/parseTextList';

export const TODAY = '2027-01-08';

export function readList(text) {
  return buildTextSet(parseTextList(text, TODAY).lines);
}

/** Returns the filled fields as "Blue Road|Copper Lane|key G|bpm 96". */
export function summarizeSong({ title, artist, ...values }) {
  const filledValues = Object.entries(values).filter(([, value]) => value);
  return [title, artist, ...filledValues.map(entry => entry.join(' '))].filter(Boolean).join('|');
}

/** Returns the name as "=name", the date as "@date", headings as "#name", and the songs, in order. */
export function summarizeList(text) {
  const { name, date, sections, songs } = readList(text);
  const items = songs.map(summarizeSong);
  sections
    .toReversed()
    .forEach(section => items.splice(section.startPosition, 0, `#${section.name}`));
  return [name && `=${name}`, date && `@${date}`, ...items].filter(Boolean).join('; ');
}
