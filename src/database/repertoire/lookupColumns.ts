import { getKeyOrder } from '../../model/musicalKey';
import { normalizeSearchText, normalizeSearchWords } from '../../model/searchText';
import type { Song, SongFields } from '../../model/song';

/** The columns of the repertoire table that only ORDER BY and WHERE clauses read. */
interface LookupColumns {
  titleOrder: string;
  artistOrder: string | null;
  keyOrder: number | null;
  /** The words of the title and the artist, then each of the two as one word, between spaces. */
  searchName: string;
  /** The hints and notes of every copy, after a space. */
  searchNotes: string;
}

const PADDED_NUMBER_LENGTH = 6;

/** Makes "Reel 2" sort before "Reel 10". */
function padNumbers(text: string): string {
  return text.replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0'));
}

function joinDistinct(texts: readonly string[]): string {
  return ` ${[...new Set(texts)].join(' ')} `;
}

export function computeLookupColumns(
  copies: readonly Song[],
  usualValues: SongFields,
): LookupColumns {
  const title = normalizeSearchWords(usualValues.title);
  const artist = normalizeSearchWords(usualValues.artist);
  const artistOrder = padNumbers(artist);
  return {
    // LF sorts before a space, so a title precedes the longer titles that start with it.
    titleOrder: `${padNumbers(title)}\n${artistOrder}`,
    artistOrder: artistOrder || null,
    keyOrder: getKeyOrder(usualValues.key),
    searchName: joinDistinct([
      title,
      artist,
      title.replaceAll(' ', ''),
      artist.replaceAll(' ', ''),
      // Unlike the words above, the identity keeps the "n" of "Guns N' Roses".
      ...copies[0]!.identity.split('\r'),
    ]),
    searchNotes: normalizeSearchText(
      joinDistinct(copies.map(copy => `${copy.hint} ${copy.notes}`)),
    ),
  };
}
