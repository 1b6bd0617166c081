import { z } from 'zod';

import { idSchema, indexSchema } from './commonSchemas';
import { createRequiredTextSchema } from './text';

export const SECTION_NAME_MAX_LENGTH = 60;

export const sectionFieldsSchema = z.object({
  name: createRequiredTextSchema(SECTION_NAME_MAX_LENGTH),
  /** The number of songs above the heading. A section ends where the next one starts. */
  startPosition: indexSchema,
});

export const sectionSchema = sectionFieldsSchema.extend({
  id: idSchema,
  setlistId: idSchema,
  /** The index among the setlist's sections. Orders empty sections, which share a start. */
  position: indexSchema,
});

export type SectionFields = z.infer<typeof sectionFieldsSchema>;
export type SetlistSection = z.infer<typeof sectionSchema>;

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
