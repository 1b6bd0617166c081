import { foldText } from './text';

export type KeyMode = 'major' | 'minor';

export interface MusicalKey {
  /** Semitones above C, from 0 to 11. */
  pitchClass: number;
  mode: KeyMode;
}

/** The customary spelling of each tonic, indexed by pitch class. */
export const KEY_TONICS: Record<KeyMode, readonly string[]> = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

export const SEMITONES_PER_OCTAVE = 12;

const LETTER_NOTES = { c: 0, d: 2, e: 4, f: 5, g: 7, a: 9, b: 11 };
const SOLFEGE_NOTES = { do: 0, ut: 0, re: 2, mi: 4, fa: 5, sol: 7, la: 9, si: 11 };
const IRREGULAR_GERMAN_NOTES = { es: 3, as: 8, h: 11 };
const PITCH_CLASS_BY_NOTE: Record<string, number> = {
  ...LETTER_NOTES,
  ...SOLFEGE_NOTES,
  ...IRREGULAR_GERMAN_NOTES,
};

const SHARP_SUFFIXES = ['#', '♯', 'sharp', 'is', 'sostenido', 'diese', 'sustenido'];
const FLAT_SUFFIXES = ['b', '♭', 'flat', 'es', 'bemol'];
const MAJOR_SUFFIXES = ['ma', 'maj', 'major', 'dur', 'mayor', 'majeur', 'maior'];
const MINOR_SUFFIXES = ['m', 'mi', 'min', 'minor', 'moll', 'menor', 'mineur'];
const GERMAN_MODE_SUFFIXES = ['dur', 'moll'];

const KEY_PATTERN = new RegExp(
  `^(${Object.keys(PITCH_CLASS_BY_NOTE).join('|')})` +
    `(${[...SHARP_SUFFIXES, ...FLAT_SUFFIXES].join('|')})?` +
    `(${[...MAJOR_SUFFIXES, ...MINOR_SUFFIXES].join('|')})?$`,
);

function normalizeKeyText(text: string): string {
  // The chord symbols "CM" (major) and "C-" (minor) would not survive the folding below.
  const expandedText = text.trim().replace(/M$/, 'maj').replace(/-$/, 'min');
  return foldText(expandedText).replace(/[\s.-]/g, '');
}

/**
 * Parses a key name in English, Spanish, German, French or Portuguese. A tonic without a mode is
 * major. Returns null for any other text.
 */
export function parseKey(text: string): MusicalKey | null {
  const match = KEY_PATTERN.exec(normalizeKeyText(text));
  if (!match) {
    return null;
  }
  const [, note = '', accidental = '', modeSuffix = ''] = match;
  // German calls B flat "B". Only "Dur" or "Moll" tells it apart from the English B.
  const isGermanBFlat =
    note === 'b' && accidental === '' && GERMAN_MODE_SUFFIXES.includes(modeSuffix);

  let semitones = PITCH_CLASS_BY_NOTE[note]!;
  if (SHARP_SUFFIXES.includes(accidental)) {
    semitones += 1;
  } else if (FLAT_SUFFIXES.includes(accidental) || isGermanBFlat) {
    semitones -= 1;
  }
  return {
    pitchClass: (semitones + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE,
    mode: MINOR_SUFFIXES.includes(modeSuffix) ? 'minor' : 'major',
  };
}

/** Returns the key's short name, such as "Db" or "C#m". */
export function formatKey({ pitchClass, mode }: MusicalKey): string {
  return `${KEY_TONICS[mode][pitchClass]}${mode === 'minor' ? 'm' : ''}`;
}

/**
 * Returns a string that is equal for all names of one key. Text that names no key is compared
 * ignoring case and whitespace. For comparison only: a key is stored and shown as typed.
 */
export function canonicalizeKey(text: string): string {
  const key = parseKey(text);
  return key ? formatKey(key) : text.toLowerCase().replace(/\s/g, '');
}

/** Sorts keys from C to B, each major before its minor, and then other text. Null for no key. */
export function getKeyOrder(text: string): number | null {
  if (text === '') {
    return null;
  }
  const key = parseKey(text);
  return key ? 2 * key.pitchClass + Number(key.mode === 'minor') : 2 * SEMITONES_PER_OCTAVE;
}
