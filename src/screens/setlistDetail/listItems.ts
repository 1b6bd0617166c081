import { type SetlistSection } from '../../model/section';
import type { SongListItem } from '../../model/song';
import { groupBySection } from '../../model/songGroups';
import { getRunningTime, type RunningTime } from '../../model/songLength';
import type { SetlistContent } from '../../queries/useSetlistContent';

export interface SongItem {
  type: 'song';
  id: string;
  song: SongListItem;
  /** Counts from 1 through the whole setlist. */
  number: number;
}

export interface SectionItem {
  type: 'section';
  id: string;
  section: SetlistSection;
  songCount: number;
  runningTime: RunningTime | null;
}

export type ListItem = SongItem | SectionItem;

export function createListItems({ songs, sections }: SetlistContent): ListItem[] {
  return groupBySection(songs, sections).flatMap(({ section, songs: sectionSongs }): ListItem[] => {
    const firstNumber = (section?.startPosition ?? 0) + 1;
    const songItems = sectionSongs.map((song, index): SongItem => ({
      type: 'song',
      id: song.id,
      song,
      number: firstNumber + index,
    }));
    if (!section) {
      return songItems;
    }
    const songCount = sectionSongs.length;
    const runningTime = getRunningTime(sectionSongs);
    return [{ type: 'section', id: section.id, section, songCount, runningTime }, ...songItems];
  });
}
