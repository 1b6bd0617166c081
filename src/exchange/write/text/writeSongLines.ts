import isEqual from 'fast-deep-equal/es6';

import { formatLength } from '../../../model/songLength';
import { mapInSteps, scaleSteps, type Steps } from '../../../model/steps';
import { detectListStyle, type ListStyle, PLAIN_STYLE } from '../../parse/text/listStyle';
import { parseNumberedLine } from '../../parse/text/parseLines';
import { quoteText } from '../../parse/text/quotedText';
import { joinLines, type SharedSong } from '../sharedSetlist';

const SHARED_FIELDS = ['title', 'artist', 'key', 'bpm', 'meter', 'lengthSeconds'] as const;

/** Returns "Blue Road – Copper Lane (G, 96 bpm, 6/8, 3:40)". */
function formatSong({ title, artist, key, bpm, meter, lengthSeconds }: SharedSong): string {
  const values = [key, bpm && `${bpm} bpm`, meter, lengthSeconds && formatLength(lengthSeconds)]
    .filter(Boolean)
    .join(', ');
  return title + (artist && ` – ${artist}`) + (values && ` (${values})`);
}

function isReadBack(text: string, song: SharedSong, style: ListStyle): boolean {
  const parsedSong = parseNumberedLine(`1. ${text}`, style);
  return SHARED_FIELDS.every(field => parsedSong?.[field] === song[field]);
}

function writeSong(song: SharedSong, styles: readonly ListStyle[]): string {
  const { title, artist, key } = song;
  const quotedSong = { ...song, title: quoteText(title), artist: artist && quoteText(artist) };
  return (
    [song, { ...song, key: key && `key: ${key}` }, quotedSong]
      .map(formatSong)
      .find(text => styles.every(style => isReadBack(text, song, style))) ??
    formatSong({ ...quotedSong, key: key && `key: ${quoteText(key)}` })
  );
}

/** Returns one numbered line for each song. */
export function* writeSongLines(storedSongs: readonly SharedSong[]): Steps<string[]> {
  const songs = storedSongs.map(song => ({
    ...song,
    title: joinLines(song.title),
    artist: joinLines(song.artist),
    key: joinLines(song.key),
  }));
  const writeSongs = (styles: readonly ListStyle[]): Steps<string[]> =>
    mapInSteps(songs, song => writeSong(song, styles));
  let texts = yield* scaleSteps(writeSongs([PLAIN_STYLE]), 0, 0.9);
  // Together, titles such as "Hello, Dolly" and "Oh, Boy" can resemble "Title, Artist".
  const styles = [PLAIN_STYLE];
  let style = detectListStyle(texts);
  while (!styles.some(known => isEqual(known, style))) {
    styles.push(style);
    texts = yield* scaleSteps(writeSongs(styles), 0.9, 1);
    style = detectListStyle(texts);
  }
  return texts.map((text, index) => `${index + 1}. ${text}`);
}
