// Shared text puts “ ” around a name that would otherwise be misread. Such text is read verbatim.
import { parseValues } from './songValues';
import type { SongValues } from './valueRules';

const QUOTED = '“(?:[^”]|””)+”';
const QUOTED_TEXT_PATTERN = new RegExp(`^${QUOTED}$`);
const QUOTED_SONG_PATTERN = new RegExp(
  `^(${QUOTED})(?: – (${QUOTED}))?(?: \\((?:key: (${QUOTED})(?:, )?)?([^()]*)\\))?$`,
);

export function quoteText(text: string): string {
  return `“${text.replaceAll('”', '””')}”`;
}

/** Returns null unless `text` is one quotation that is not blank. */
export function unquoteText(text: string): string | null {
  const isQuoted = QUOTED_TEXT_PATTERN.test(text);
  return (isQuoted && text.slice(1, -1).replaceAll('””', '”').trim()) || null;
}

/** Reads `“Title” – “Artist” (key: “Key”, 96 bpm)`, in which only the title is required. */
export function parseQuotedSong(text: string): SongValues | null {
  const [, quotedTitle = '', quotedArtist = '', quotedKey = '', valueText] =
    QUOTED_SONG_PATTERN.exec(text) ?? [];
  const title = unquoteText(quotedTitle);
  const values = valueText ? parseValues(valueText) : {};
  if (title === null || values === null) {
    return null;
  }
  const artist = unquoteText(quotedArtist) ?? values.artist ?? '';
  return { ...values, title, artist, key: unquoteText(quotedKey) ?? values.key ?? '' };
}
