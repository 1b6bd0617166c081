import type { LocalDate } from '../../model/localDate';
import type { SectionFields } from '../../model/section';
import type { SongFields } from '../../model/song';

export interface StoredSetlist {
  id: string;
  name: string;
  date: LocalDate | null;
}

export type StoredSong = SongFields & { id: string };

/** What planning an import needs to know. Every list is in its stored order. */
export interface StoredLibrary<T extends StoredSetlist = StoredSetlist> {
  setlists: readonly T[];
  listSongs(setlistId: string): readonly StoredSong[];
  listSections(setlistId: string): readonly SectionFields[];
}
