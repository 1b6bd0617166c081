import { parseMeter } from '../../../model/meter';
import { formatKey, parseKey } from '../../../model/musicalKey';
import { SONG_TEXT_MAX_LENGTHS, type SongFields } from '../../../model/song';
import { MAX_LENGTH_SECONDS } from '../../../model/songLength';
import { parseBpmCell } from '../cells/bpmCell';

export type SongValues = Partial<SongFields>;

export interface ValueRule {
  /** Matches at the end of a text, from the start of a word. */
  pattern: RegExp;
  /** The match could also be the end of a title, as in "Plan B", "Route 66" and "John 3:16". */
  isAmbiguous: boolean;
  readValues(match: RegExpExecArray): SongValues | null;
}

const LETTER_KEY =
  '(?:[a-h](?:[#♯b♭]|[ -]?(?:flat|sharp))?|[cdfg]is|[dg]es)' +
  '(?:m|-|[ -]?(?:maj(?:or)?|min(?:or)?|dur|moll|dor(?:ian)?|mix(?:olydian)?))?7?|' +
  '[ae]s(?:[ -]?(?:dur|moll))?';
const SOLFEGE_KEY =
  '(?:d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si)(?: ?[#♯b♭]| (?:b[eé]mol|s[ou]stenido|di[eè]se))?' +
  '(?: ?m| (?:ma[yi]or|menor|maj(?:eur)?|min(?:eur)?))?';
const KEY = `(?:${LETTER_KEY}|${SOLFEGE_KEY})`;
const KEY_JOINER = '(?:/| or | ?(?:-?>|→) ?)';
const KEY_CHANGE = `${KEY}(?:${KEY_JOINER}${KEY})?`;
const KEY_LABEL = '(?:key|tonart|tono|tonalidade?|tonalit[eé]|tom|ton)';
const NUMBER = '(?:~|ca?\\. ?)?(\\d{1,4}(?:[.,]\\d{1,2})?)';
const CAPO = '(?:capo|kapo|cejilla|capotraste|capodastre)';

function readKey([text, key = text]: RegExpExecArray): SongValues | null {
  if (key === 'REM') {
    return null;
  }
  if (key.length <= SONG_TEXT_MAX_LENGTHS.key) {
    return { key };
  }
  const parsedKey = parseKey(key);
  return parsedKey ? { key: formatKey(parsedKey) } : { notes: text };
}

/** An invalid BPM is kept as a note. */
function readBpm([text, ...numbers]: RegExpExecArray): SongValues {
  const bpm = parseBpmCell(numbers.find(Boolean)!, false);
  return bpm === null ? { notes: text } : { bpm };
}

function readLength([, hours, minutes, seconds]: RegExpExecArray): SongValues | null {
  const lengthSeconds = Number(hours ?? 0) * 3600 + Number(minutes) * 60 + Number(seconds ?? 0);
  return lengthSeconds > 0 && lengthSeconds <= MAX_LENGTH_SECONDS ? { lengthSeconds } : null;
}

function readMeter([, text]: RegExpExecArray): SongValues | null {
  const meter = parseMeter(text!);
  return meter ? { meter } : null;
}

function createRule(source: string, readValues: ValueRule['readValues'], flags = 'i'): ValueRule {
  const pattern = new RegExp(`(?<=^|[\\s,;]|\\D[/:-])(?:${source})$`, flags);
  return { pattern, isAmbiguous: false, readValues };
}

function createAmbiguousRule(source: string, readValues: ValueRule['readValues']): ValueRule {
  return { ...createRule(source, readValues), isAmbiguous: true };
}

const LENGTH = `~?(?:(\\d):)?(\\d{1,3})(?:[:'’′]|m ?|min ?)([0-5]\\d)(?:["”″s]|''| ?min)?`;
const METER = '(\\d{1,2}/\\d{1,2}(?: in \\d)?|¾)(?: time|[ -]takt)?';

/** The first rule that matches decides. */
export const VALUE_RULES: readonly ValueRule[] = [
  createRule(
    `(?:tempo:? ?|@ ?)?${NUMBER} ?bpm|(?:(?:bpm|tempo) ?[:=]?|[♩q] ?=|♩|@) ?${NUMBER}`,
    readBpm,
  ),
  createRule(
    `${CAPO} ?:? ?(?:on |en |na |fret )?(?:\\d{1,2}(?:st|nd|rd|th|[.ºª])?|[iv]{1,3})` +
      `(?: (?:fret|bund|casa|traste))?|(?:no|sin|ohne|sans|sem) ${CAPO}|` +
      '(?:drop[ -][b-d]#?|dadgad)(?: tuning)?|(?:standard|(?:open )?[a-g][#b]?) tuning|(?:half|1/2)[ -]step down',
    ([notes]) => ({ notes }),
  ),
  createRule(`(?:in (?:the )?)?${KEY_LABEL}(?: of | de | ?[:=] ?)(${KEY_CHANGE})`, readKey),
  createRule(`(?:key|tonart|tono|tonalidade?|tonalit[eé]) (${KEY_CHANGE})`, readKey),
  createRule('key: ([^,;:]{1,12})', readKey),
  // "Confía en mi" and "Walking in LA" are titles.
  createRule(`in (${LETTER_KEY})`, readKey),
  createRule(`e[nm] (?![ms]i$|mim$)(${KEY})`, readKey),
  createRule(
    `(?:length|time|duration|dauer|länge|duración|durée|duração) ?: ?${LENGTH}`,
    readLength,
  ),
  createRule(`(?:in|(?:time|meter|takt|compás|mesure|compasso) ?:?) ${METER}`, readMeter),
  createRule('(?:artiste?|artista|interpret) ?: ?([^,;:]{1,60})', ([, artist]) => ({ artist })),
  createAmbiguousRule(`${KEY}${KEY_JOINER}${KEY}`, readKey),
  createRule('[A-G][#♯b♭]m?|[BCDFG]m|[A-Ha-h](?:is|e?s)?-(?:[Dd]ur|[Mm]oll)', readKey, ''),
  createAmbiguousRule(`(?:to[mn] )?(${KEY})`, readKey),
  createAmbiguousRule(LENGTH, readLength),
  createAmbiguousRule('~?()(\\d{1,2}) ?mins?\\.?', readLength),
  createAmbiguousRule(METER, readMeter),
  createAmbiguousRule('([4-9]\\d|1\\d\\d|2[0-4]\\d)', readBpm),
];
