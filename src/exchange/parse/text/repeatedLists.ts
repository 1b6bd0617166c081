import { isEmptyValue, SONG_FIELDS } from '../../../model/song';
import { getComparisonKey } from '../../../model/songIdentity';
import { mapInSteps, type Steps } from '../../../model/steps';
import { mergeWithUsualValues } from './buildTextSet';
import { NAME_LABEL_PATTERN } from './setlistName';
import type { ListLine, TextList } from './textList';

/** A song with the lines that go with it. */
interface ListItem {
  songLine: ListLine;
  titleKey: string;
  /** The headings and other lines since the previous song, then the song and its notes. */
  lines: ListLine[];
}

/** Fewer songs that recur are a reprise or a medley. */
export const MIN_REPEATED_SONG_COUNT = 3;

/** Keeps the search linear when hundreds of sections have the same songs. */
const MAX_REPEATED_SONG_COUNT = 500;

const COMPARED_FIELDS = SONG_FIELDS.filter(field => field !== 'title' && field !== 'notes');

function* listItems(lines: readonly ListLine[]): Steps<ListItem[]> {
  const firstSongIndex = lines.findIndex(line => line.role === 'song');
  // Between two copies of a list, its name and date are read as songs.
  const preambleTexts = new Set(lines.slice(0, firstSongIndex).map(line => line.text));
  const items: ListItem[] = [];
  let pendingLines: ListLine[] = [];
  yield* mapInSteps(lines, line => {
    const previous = items.at(-1);
    const isPreamble =
      line.number === null && preambleTexts.has(line.text.replace(NAME_LABEL_PATTERN, ''));
    if (line.role === 'song' && !isPreamble) {
      const titleKey = getComparisonKey(line.song.title);
      items.push({ songLine: line, titleKey, lines: [...pendingLines, line] });
      pendingLines = [];
    } else if (line.role === 'note' && previous) {
      previous.lines.push(line);
    } else {
      pendingLines.push(line);
    }
  });
  return items;
}

/** A copy may lack or add a number or a value, but not change it. */
function isSameSong(item: ListItem, copy: ListItem | undefined): boolean {
  const isCompatible = (first: string | number | null, second: string | number | null): boolean =>
    first === second || isEmptyValue(first) || isEmptyValue(second);
  return (
    item.titleKey === copy?.titleKey &&
    isCompatible(item.songLine.number, copy.songLine.number) &&
    COMPARED_FIELDS.every(field =>
      isCompatible(item.songLine.song[field], copy.songLine.song[field]),
    )
  );
}

function listHeadingKeys(items: readonly ListItem[]): string[] {
  const headings = items.flatMap(item => item.lines).filter(line => line.role === 'heading');
  return headings.map(line => getComparisonKey(line.text));
}

/** True for the same songs below "Early show" and "Late show". */
function isPlayedTwice(items: readonly ListItem[], copies: readonly ListItem[]): boolean {
  const [keys, copyKeys] = [listHeadingKeys(items), listHeadingKeys(copies)];
  return keys.length === copyKeys.length && keys[0] !== copyKeys[0];
}

function isRepeat(items: readonly ListItem[], copies: readonly ListItem[]): boolean {
  return (
    items.length >= MIN_REPEATED_SONG_COUNT &&
    items.every((item, index) => isSameSong(item, copies[index])) &&
    !isPlayedTwice(items, copies)
  );
}

function omitCopy({ songLine }: ListItem, copy: ListItem): void {
  songLine.song = {
    ...mergeWithUsualValues(copy.songLine.song, songLine.song),
    title: songLine.song.title,
  };
  copy.lines.forEach(line => Object.assign(line, { role: 'omitted' }));
}

/**
 * Leaves out each run of songs that repeats the whole list, or the whole sections, directly above
 * it. The first run takes the values and notes that only the repeat has.
 */
export function* omitRepeatedLists(
  originalLines: readonly ListLine[],
): Steps<Pick<TextList, 'lines' | 'repeatedSongCount'>> {
  const lines = originalLines.map(line => ({ ...line }));
  const items = yield* listItems(lines);
  const keptItems: ListItem[] = [];
  /** The index in `keptItems` at which a list or section starts, by its first title. */
  const startsByTitle = new Map<string, number>();
  for (let index = 0; index < items.length;) {
    const item = items[index]!;
    const start = startsByTitle.get(item.titleKey) ?? keptItems.length;
    const run = keptItems.length - start > MAX_REPEATED_SONG_COUNT ? [] : keptItems.slice(start);
    const copies = items.slice(index, index + run.length);
    if (isRepeat(run, copies)) {
      run.forEach((original, offset) => omitCopy(original, copies[offset]!));
      index += run.length;
    } else {
      const startsRun = index === 0 || item.lines[0] !== item.songLine;
      if (startsRun) {
        startsByTitle.set(item.titleKey, start);
      }
      keptItems.push(item);
      index += 1;
    }
  }
  return { lines, repeatedSongCount: items.length - keptItems.length };
}
