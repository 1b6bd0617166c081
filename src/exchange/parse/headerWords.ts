import type { ColumnField } from '../fields';
import { type LengthUnit, parseUnitWord } from './cells/lengthCell';
import { getHeaderKey, parseNameList, splitHeaderWords } from './headerKey';

function createKeySet(words: string): Set<string> {
  return new Set(parseNameList(words));
}

/** Ignored in a longer header: "ArtistName" and "Nombre del artista" both name the artist. */
export const FILLER_KEYS = createKeySet(`name, nombre, nom, nome, of, des, der, de, del, du, do, da,
  la, l, s, approx, aprox, ca, est, estimated`);

/** A longer header with one of these is about something else, as "Song ID" and "Set time" are. */
export const EXCLUDING_KEYS = createKeySet(`id, ids, uuid, uri, url, link, isrc, code, file, number,
  num, no, nr, n, index, order, position, count, total, length, duration, time, min, mins, minutes,
  sec, secs, seconds, ms, year, date, album, genre, genres, style, type, rating, status, sort,
  change, lyrics, confidence,
  Nummer, Anzahl, Dauer, Länge, Zeit, Minuten, Sekunden, Jahr, Datum,
  número, código, orden, duración, minutos, seg, segundos, año, fecha, género, tipo, letra,
  ordre, durée, secondes, année, lien, paroles,
  ordem, duração, data`);

const PLAYED_KEYS = createKeySet(`playing, played, play, our, we, my, live, band, gig, stage,
  performance, performed, performing, actual, current, new, transposed, singing, sung,
  unsere, unser, meine, gespielt, gespielte, neue, neu, transponiert,
  nuestro, nuestra, nuevo, nueva, tocado, tocada, banda, vivo, directo,
  notre, joué, jouée, nouvelle, transposée, groupe, nosso, nossa, meu, novo, atual`);

const ORIGINAL_KEYS = createKeySet(`original, originale, orig, origine, recorded, recording, record,
  studio, old, written, Originaltonart, Originaltempo`);

const SINGER_KEYS = createKeySet(`singer, singers, Sänger, Sängerin, cantante, chanteur, chanteuse,
  cantor, cantora`);

const NOTE_KEYS = createKeySet(`capo, Kapo, Kapodaster, cejilla, capodastre, capotraste,
  tuning, Stimmung, afinación, accordage, afinação,
  vocal, vocals, vocalist, vox, sings, sung, Gesang, Leadgesang, singt, voz, voces, canta,
  vocalista, voix, chant`);

/** Returns the unit that the header of a length column states, if any. */
export function getStatedUnit(headerText: string): LengthUnit | undefined {
  return splitHeaderWords(headerText).map(parseUnitWord).find(Boolean);
}

/** Returns 1 for a header such as "Our key", -1 for "Original key", and otherwise 0. */
export function getPreference(field: ColumnField, headerText: string): number {
  const words = field === 'key' || field === 'bpm' ? splitHeaderWords(headerText) : [];
  return words.some(word => ORIGINAL_KEYS.has(word))
    ? -1
    : Number(words.some(word => PLAYED_KEYS.has(word)));
}

/** True for the capo, tuning and singer columns, which go into the notes. */
export function isNoteHeader(headerText: string): boolean {
  const words = splitHeaderWords(headerText);
  return (
    words.join() === 'lead' || words.some(word => NOTE_KEYS.has(word) || SINGER_KEYS.has(word))
  );
}

/** True for a header that can also mean the recording artist. */
export function isSingerHeader(headerText: string): boolean {
  return SINGER_KEYS.has(getHeaderKey(headerText));
}
