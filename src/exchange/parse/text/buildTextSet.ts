import type { LocalDate } from '../../../model/localDate';
import { SECTION_NAME_MAX_LENGTH, type SectionFields } from '../../../model/section';
import { isEmptyValue, SONG_TEXT_MAX_LENGTHS, type SongFields } from '../../../model/song';
import { truncateText } from '../../../model/text';
import { buildSections, type PositionedMarker } from '../sectionHeadings';
import { addValues, parseValues } from './songValues';
import type { ListLine } from './textList';
import type { SongValues } from './valueRules';

export interface TextSet {
  /** Empty when the text names no setlist. */
  name: string;
  date: LocalDate | null;
  sections: SectionFields[];
  songs: SongFields[];
}

function pickFilledValues(song: SongFields): SongValues {
  return Object.fromEntries(Object.entries(song).filter(([, value]) => !isEmptyValue(value)));
}

function appendNote(song: SongFields, text: string): SongFields {
  return {
    ...song,
    ...addValues(pickFilledValues(song), parseValues(text) ?? { notes: text }, text),
  };
}

function truncateNotes(song: SongFields): SongFields {
  return { ...song, notes: truncateText(song.notes, SONG_TEXT_MAX_LENGTHS.notes) };
}

/** The line's values win. Its notes follow the usual notes, which are never replaced. */
export function mergeWithUsualValues(song: SongFields, usualValues: SongFields): SongFields {
  const usualNotes = usualValues.notes.toLowerCase().split('\n');
  const addedNotes = song.notes
    .split('\n')
    .filter(note => !usualNotes.includes(note.toLowerCase()));
  const notes = [usualValues.notes, ...addedNotes].filter(Boolean).join('\n');
  return truncateNotes({ ...usualValues, ...pickFilledValues(song), notes });
}

export function buildTextSet(lines: readonly ListLine[]): TextSet {
  const songs: SongFields[] = [];
  const markers: PositionedMarker[] = [];
  for (const { role, text, song } of lines) {
    if (role === 'song') {
      songs.push(song);
    } else if (role === 'note' && songs.length > 0) {
      songs.push(appendNote(songs.pop()!, text));
    } else if (role === 'heading' || role === 'break') {
      const name = truncateText(text, SECTION_NAME_MAX_LENGTH) || '…';
      markers.push({ kind: role, name, startPosition: songs.length });
    }
  }
  return {
    name: lines.find(line => line.role === 'name')?.text ?? '',
    date: lines.find(line => line.role === 'date')?.date ?? null,
    sections: buildSections(markers, songs.length),
    songs: songs.map(truncateNotes),
  };
}
