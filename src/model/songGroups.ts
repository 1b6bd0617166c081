import type { SectionFields, SetlistSection } from './section';

export interface SongGroup<Song, Section = SetlistSection> {
  /** Null for the songs above the first heading. */
  section: Section | null;
  songs: Song[];
}

/** Both arguments are in set order. Keeps empty sections, and omits an empty leading group. */
export function groupBySection<Song, Section extends SectionFields>(
  songs: readonly Song[],
  sections: readonly Section[],
): SongGroup<Song, Section>[] {
  return [null, ...sections]
    .map((section, index) => ({
      section,
      songs: songs.slice(section?.startPosition, sections[index]?.startPosition),
    }))
    .filter(group => group.section !== null || group.songs.length > 0);
}
