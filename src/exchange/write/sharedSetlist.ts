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

/** A title that came from a spreadsheet can contain line breaks and tabs. */
export function joinLines(text: string): string {
  return text.replace(/[\t-\r\u2028\u2029]+/g, ' ');
}
