import { findNotes, type NoteToken } from './chordText';

interface Accidentals {
  sharp: string;
  flat: string;
}

/** How a field writes its notes. */
export interface Notation {
  /** The names of the notes C to B. */
  names: readonly string[];
  accidentals: Accidentals;
}

export const LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];
const GERMAN_LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'H'];
export const SYLLABLES = ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'];
const FRENCH_SYLLABLES = ['Do', 'Ré', 'Mi', 'Fa', 'Sol', 'La', 'Si'];
const PORTUGUESE_SYLLABLES = ['Dó', 'Ré', 'Mi', 'Fá', 'Sol', 'Lá', 'Si'];

export const ASCII_ACCIDENTALS: Accidentals = { sharp: '#', flat: 'b' };
const UNICODE_ACCIDENTALS: Accidentals = { sharp: '♯', flat: '♭' };
const GERMAN_ACCIDENTALS: Accidentals = { sharp: 'is', flat: 'es' };
const ACCIDENTAL_STYLES: [RegExp, Accidentals][] = [
  [/^ ?[#b]$/i, ASCII_ACCIDENTALS],
  [/[♯♭]/, UNICODE_ACCIDENTALS],
  [/^[ie]?s$/i, GERMAN_ACCIDENTALS],
  [/-(sharp|flat)/i, { sharp: '-sharp', flat: '-flat' }],
  [/sharp|flat/i, { sharp: ' sharp', flat: ' flat' }],
  [/di.se|bémol/i, { sharp: ' dièse', flat: ' bémol' }],
  [/sostenido|bemol/i, { sharp: ' sostenido', flat: ' bemol' }],
  [/sustenido/i, { sharp: ' sustenido', flat: ' bemol' }],
];
export const GERMAN_MODE_PATTERN = /dur|moll/i;

function findAccidentals(notes: readonly NoteToken[]): Accidentals | undefined {
  const accidental = notes.find(note => note.accidental !== '')?.accidental ?? '';
  return ACCIDENTAL_STYLES.find(([pattern]) => pattern.test(accidental))?.[1];
}

function detectSyllables(text: string): string[] {
  if (/[óá]|maior|sustenido|é.*menor/i.test(text)) {
    return PORTUGUESE_SYLLABLES;
  }
  return /[éè]|eur/i.test(text) ? FRENCH_SYLLABLES : SYLLABLES;
}

/** Detects the notation of `text`. What it leaves open follows `songTexts`: the key and the chord. */
export function detectNotation(text: string, songTexts: readonly string[]): Notation {
  const notes = findNotes(text);
  const songNotes = songTexts.flatMap(findNotes);
  const songText = songTexts.join(' ');
  const symbols = /[♯♭]/.test(songText) ? UNICODE_ACCIDENTALS : ASCII_ACCIDENTALS;
  if (notes.some(note => note.name.length > 1)) {
    return { names: detectSyllables(songText), accidentals: findAccidentals(notes) ?? symbols };
  }
  const songAccidentals = findAccidentals(songNotes);
  const isGerman =
    songAccidentals === GERMAN_ACCIDENTALS ||
    GERMAN_MODE_PATTERN.test(songText) ||
    songNotes.some(note => note.name.toUpperCase() === 'H');
  const hasGermanAccidentals =
    isGerman && (songAccidentals ?? GERMAN_ACCIDENTALS) === GERMAN_ACCIDENTALS;
  return {
    names: isGerman ? GERMAN_LETTERS : LETTERS,
    accidentals: findAccidentals(notes) ?? (hasGermanAccidentals ? GERMAN_ACCIDENTALS : symbols),
  };
}

/** Writes the English `note`, which has at most one accidental, in `notation`. */
export function formatNote(note: string, { names, accidentals }: Notation): string {
  const [letter = '', sign] = note;
  const name = names[LETTERS.indexOf(letter)]!;
  if (sign !== 'b') {
    return sign === '#' ? name + accidentals.sharp : name;
  }
  if (accidentals === GERMAN_ACCIDENTALS) {
    return { A: 'As', E: 'Es', B: 'Bb' }[letter] ?? name + accidentals.flat;
  }
  return (name === 'H' ? 'B' : name) + accidentals.flat;
}
