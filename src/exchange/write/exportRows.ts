import type { LocalDate } from '../../model/localDate';
import { type SectionFields } from '../../model/section';
import { EMPTY_SONG_FIELDS, type SongFields } from '../../model/song';
import { groupBySection } from '../../model/songGroups';
import { formatLength } from '../../model/songLength';
import type { ExportField } from '../fields';
import { deduplicateNames, getNameKey } from '../names';

export interface ExportSet {
  name: string;
  date: LocalDate | null;
  sections: readonly SectionFields[];
  songs: readonly SongFields[];
}

/** An empty cell is '' or null. */
export type ExportRow = Record<ExportField, string | number | null>;

function listSetRows({ name, date, sections, songs }: ExportSet): ExportRow[] {
  return groupBySection(songs, sections).flatMap((group, index, groups) => {
    const section = group.section?.name ?? '';
    const previousSection = groups[index - 1]?.section;
    // A row with no title starts a section that the songs' Section cells cannot show.
    const needsHeading =
      group.songs.length === 0 ||
      (previousSection && getNameKey(previousSection.name) === getNameKey(section));
    return (needsHeading ? [EMPTY_SONG_FIELDS, ...group.songs] : group.songs).map(song => ({
      ...song,
      setlist: name,
      section,
      date,
      lengthSeconds: song.lengthSeconds && formatLength(song.lengthSeconds),
    }));
  });
}

/** `sets` is in library order, which decides the numbers of sets that share a name. */
export function listExportRows(sets: readonly ExportSet[]): ExportRow[] {
  return deduplicateNames(sets.filter(set => set.songs.length > 0)).flatMap(listSetRows);
}
