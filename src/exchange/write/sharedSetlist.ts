import type { SectionFields } from '../../model/section';
import type { SetlistFields } from '../../model/setlist';
import type { SongFields } from '../../model/song';

export type SharedSong = Pick<
  SongFields,
  'title' | 'artist' | 'key' | 'bpm' | 'meter' | 'lengthSeconds'
>;

/** What a chat message and a floor sheet show of a setlist. */
export interface SharedSetlist extends Pick<SetlistFields, 'name' | 'date'> {
  sections: readonly SectionFields[];
  songs: readonly SharedSong[];
}
