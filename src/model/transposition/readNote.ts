import { parseKey, SEMITONES_PER_OCTAVE } from '../musicalKey';
import { foldText } from '../text';
import type { NoteToken } from './chordText';
import { GERMAN_MODE_PATTERN, LETTERS, SYLLABLES } from './notation';

const LETTER_BY_NAME: Record<string, string> = {
  ...Object.fromEntries(SYLLABLES.map((name, index) => [name.toLowerCase(), LETTERS[index]])),
  ut: 'C',
  h: 'B',
};
const SHARP_PATTERN = /[#♯]|is|sharp|stenido|di.se/i;

/** The pitch classes of the major keys with one to five sharps. */
const SHARP_KEY_PITCH_CLASSES = [7, 2, 9, 4, 11];

/** German calls B flat "B". In a key with sharps, such as "E-Dur", a "B7" is the English chord. */
export function isBFlatNamedB(keyText: string, key = parseKey(keyText)): boolean {
  if (!key || !GERMAN_MODE_PATTERN.test(keyText)) {
    return false;
  }
  const relativeMajor = (key.pitchClass + (key.mode === 'minor' ? 3 : 0)) % SEMITONES_PER_OCTAVE;
  return !SHARP_KEY_PITCH_CLASSES.includes(relativeMajor);
}

/** Returns the English name of a note, such as "Eb". */
export function readNote({ name, accidental }: NoteToken, keyText: string): string {
  const letter = LETTER_BY_NAME[foldText(name)] ?? name.toUpperCase();
  if (accidental !== '') {
    return letter + (SHARP_PATTERN.test(accidental) ? '#' : 'b');
  }
  return name.toUpperCase() === 'B' && isBFlatNamedB(keyText) ? 'Bb' : letter;
}
