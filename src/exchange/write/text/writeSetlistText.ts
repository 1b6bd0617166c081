import { groupBySection } from '../../../model/section';
import { formatLength } from '../../../model/songLength';
import type { SharedSetlist, SharedSong } from '../sharedSetlist';

function formatSong({ title, artist, key, bpm, meter, lengthSeconds }: SharedSong): string {
  const values = [key, bpm && `${bpm} bpm`, meter, lengthSeconds && formatLength(lengthSeconds)]
    .filter(Boolean)
    .join(', ');
  return title + (artist && ` – ${artist}`) + (values && ` (${values})`);
}

/** Returns the setlist as a chat message. */
export function writeSetlistText({ name, date, sections, songs }: SharedSetlist): string {
  const paragraphs = groupBySection(songs, sections).map(group => [
    ...(group.section ? [`${group.section.name}:`] : []),
    ...group.songs.map((song, index) => `${index + 1}. ${formatSong(song)}`),
  ]);
  return [date ? [name, date] : [name], ...paragraphs].map(lines => lines.join('\n')).join('\n\n');
}
