import { type ListStyle, SEPARATOR_PATTERN } from './listStyle';
import {
  addValues,
  extractBracketedValues,
  extractTrailingValues,
  mergeValues,
} from './songValues';
import { createTrimmer, hasLetterOrDigit, PICTOGRAPHS } from './trimming';
import type { SongValues } from './valueRules';

/** Captures a quoted title, and consumes the word or comma that introduces its artist. */
const QUOTED_TITLE_PATTERN =
  /^(?:["“„«]([^"“”„«»]+)["“”»]|['‘]([^‘]{1,120}?)['’])(?:(,? (?:by|von|de|par|por) |, )|(?=$| [^\p{L}]| (?:in|en|em) ))/u;
/** "Blue Road by Copper Lane", but not "Stand by Your Man" or "Down by the River". */
const EVIDENT_ARTIST_PATTERN = /^(\S+ .+) by (?!(?:Me|You|Your|My|An?) )(\p{Lu}\S* \p{Lu}.*)$/u;
const VERSION_PATTERN =
  /^(?:(?:\d{4} )?remaster(?:ed)?\b.*|(?:part|pt\.?|teil|partie|parte) [\div]+|live (?:at|in|from) .*|reprise|medley|instrumental|acoustic|unplugged|ao vivo|en vivo|.{1,20} (?:version|edit|remix)|\([^()]*\))$/i;
/** Lower case only, because "Solo Dancing" can be a title that follows its artist. */
export const REMARK_PATTERN =
  /\b(?:intro|outro|ending|solo|sings?|leads?|singt|canta|chante|starts|count[ -]in|vocals?|vox|tacet|segue|chorus|verse|tuning)\b|^(?:slow|fast|new|maybe|optional|langsam|schnell|lent[oa]?|r[aá]pid[oae])\??$/;
/** "Fen (simple and easy)", but not "Fen (UK)" or "Fen (feat. Copper Lane)". */
const ANNOTATED_ARTIST_PATTERN = /^(.+) \(([^()]+ \p{Ll}+[.!?]?)\)$/u;

const trimSegment = createTrimmer(`\\s${PICTOGRAPHS}`);

/** Distributes the segments that are not values to the title, the artist and the notes. */
function assignSegments([first = '', ...others]: string[], expectsArtist: boolean): SongValues {
  let fields: SongValues = { title: first };
  for (const segment of others) {
    if (!expectsArtist || fields.artist !== undefined || REMARK_PATTERN.test(segment)) {
      fields = mergeValues(fields, { notes: segment });
    } else if (VERSION_PATTERN.test(segment)) {
      fields.title += segment.startsWith('(') ? ` ${segment}` : ` - ${segment}`;
    } else {
      const [, artist = segment, notes = ''] = ANNOTATED_ARTIST_PATTERN.exec(segment) ?? [];
      fields = mergeValues(fields, { artist: artist.replace(/^by /, ''), notes });
    }
  }
  return fields;
}

/** Reads a title and what follows it. Text that is not clearly something else stays in the title. */
export function parseSongLine(text: string, style: ListStyle): SongValues {
  const quotation = QUOTED_TITLE_PATTERN.exec(text);
  const bracketed = extractBracketedValues(text.slice(quotation?.[0].length));
  const segments = bracketed.rest
    .replace(/ [-–]$|[,;]$/, '')
    .split(SEPARATOR_PATTERN)
    .map(trimSegment)
    .filter(hasLetterOrDigit);
  // In "G - Blue Road" the key comes first.
  if (!quotation && /^[A-G][#♯b♭]?m?$/.test(segments[0] ?? '') && segments.length > 1) {
    segments.push(segments.shift()!);
  }

  let { values } = bracketed;
  const texts = quotation ? [(quotation[1] ?? quotation[2]!).trim()] : [];
  for (const segment of segments) {
    const trailing = extractTrailingValues(segment, style.hasBareValues && !values.key);
    if (texts.length === 0 && trailing.rest === '') {
      texts.push(segment);
    } else {
      values = addValues(values, trailing.values, segment.slice(trailing.rest.length));
      texts.push(...(trailing.rest === '' ? [] : [trailing.rest]));
    }
  }

  const [title = ''] = texts;
  const canSplitTitle = texts.length === 1 && !quotation && !values.artist;
  const match =
    canSplitTitle && (style.artistPattern?.exec(title) ?? EVIDENT_ARTIST_PATTERN.exec(title));
  const expectsArtist = Boolean(match) || !(values.artist || style.hasDescriptions);
  return title === ''
    ? { title: text }
    : mergeValues(values, assignSegments(match ? match.slice(1) : texts, expectsArtist));
}
