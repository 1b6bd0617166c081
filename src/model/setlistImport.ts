import type { LocalDate } from './localDate';
import type { SectionFields } from './section';
import type { SongFields } from './song';

export interface SongUpdate {
  /**
   * The stored song that receives `fields`, or null to add a new song. A song of another setlist
   * is moved, and the same import must update that setlist too.
   */
  songId: string | null;
  fields: SongFields;
}

/** An absent or null property leaves the stored value. */
interface SetlistValues {
  date?: LocalDate | null;
  /** Their positions count from the first imported song. */
  sections?: SectionFields[];
}

/** The write that an import makes to one setlist. */
export type SetlistImport = SetlistValues &
  (
    | { kind: 'create'; name: string; songs: SongFields[] }
    | { kind: 'append'; setlistId: string; songs: SongFields[] }
    /** `updates` gives the new order. Stored songs that it omits follow, in their current order. */
    | { kind: 'update'; setlistId: string; name?: string; updates: SongUpdate[] }
    | { kind: 'createFromUpdates'; name: string; updates: SongUpdate[] }
  );
