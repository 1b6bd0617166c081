import { groupBy } from '../../model/groupBy';
import type { LocalDate } from '../../model/localDate';
import { type SectionFields } from '../../model/section';
import { groupBySection } from '../../model/songGroups';
import { getNameKey } from '../names';
import type { TableItem } from './parseRows';
import type { ParsedSong } from './parseSong';
import { buildSections, type PositionedMarker } from './sectionHeadings';

export interface SetContents {
  sections: SectionFields[];
  songs: ParsedSong[];
}

/** Returns the date that most of `songs` have. The earliest row wins a tie. */
export function findCommonDate(songs: readonly ParsedSong[]): LocalDate | null {
  const dates = songs.flatMap(song => song.date ?? []);
  const groups = [...groupBy(dates, date => date).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0] ?? null;
}

/** A heading row always starts a section. A Section cell starts one when its name is another. */
export function buildSetContents(items: readonly TableItem[]): SetContents {
  const songs: ParsedSong[] = [];
  const markers: PositionedMarker[] = [];
  let currentName = '';
  for (const { content } of items) {
    const startPosition = songs.length;
    if ('kind' in content) {
      markers.push({ ...content, startPosition });
      currentName = content.kind === 'heading' ? content.name : currentName;
      continue;
    }
    const name = content.sectionName;
    if (name !== '' && name !== currentName && getNameKey(name) !== getNameKey(currentName)) {
      markers.push({ kind: 'heading', name, startPosition });
      currentName = name;
    }
    songs.push(content);
  }
  return { songs, sections: buildSections(markers, songs.length) };
}

/** Joins equally named sections, for a list in title order whose Set column reads 2, 1, 2, 1. */
export function joinSections(contents: SetContents): SetContents {
  const groups = groupBySection(contents.songs, contents.sections);
  const groupsByName = [...groupBy(groups, group => getNameKey(group.section?.name ?? ''))];
  if (groupsByName.length === groups.length) {
    return contents;
  }
  const getOrder = (name: string): number =>
    name === '' ? -1 : Number(/^set ?(\d+)$/.exec(name)?.[1] ?? Number.MAX_SAFE_INTEGER);
  const joined: SetContents = { sections: [], songs: [] };
  for (const [, parts] of groupsByName.sort(([a], [b]) => getOrder(a) - getOrder(b))) {
    const { section } = parts[0]!;
    if (section) {
      joined.sections.push({ name: section.name, startPosition: joined.songs.length });
    }
    parts.flatMap(part => part.songs).forEach(song => joined.songs.push(song));
  }
  return joined;
}
