import type { LocalDate } from '../../../model/localDate';
import type { SongFields } from '../../../model/song';
import type { Problem } from '../problems';

/** A 'note' adds its values and text to the song above. 'name' and 'date' are the setlist's. */
export type LineRole = 'song' | 'heading' | 'break' | 'note' | 'name' | 'date' | 'omitted';

export interface ListLine {
  role: LineRole;
  /** The line without its chat prefix, markup and list marker. */
  text: string;
  /** The line read as a song. Set for every role, because the user can change the role. */
  song: SongFields;
  /** The value of the line's numeric list marker. */
  number: number | null;
  /** Set when `role` is 'date'. */
  date?: LocalDate;
  /** Part of the line exceeded a length limit and is not in `song`. */
  isTruncated: boolean;
  /** The line is read as a song, but may be a remark or a label. */
  isDoubtful?: boolean;
}

export interface TextList {
  /** In text order. A line such as "Encore: Kite Season" yields several. */
  lines: ListLine[];
  /** From the tables in the text. `rowNumber` counts from the table's first line. */
  problems: Problem[];
  /** The headers of the table columns that were not read. */
  ignoredColumns: string[];
  /** The BPM cells that are valid only when rounded. */
  decimalBpmCount: number;
  /** The songs in the second and later copies of a list. */
  repeatedSongCount: number;
}
