import { chroma, simplify, transpose } from '@tonaljs/note';

import { KEY_TONICS, type MusicalKey, parseKey, SEMITONES_PER_OCTAVE } from '../musicalKey';
import { SONG_TEXT_MAX_LENGTHS, type SongFields } from '../song';
import { isWithinLength } from '../text';
import { findNotes, type NoteToken, replaceNotes } from './chordText';
import { ASCII_ACCIDENTALS, detectNotation, formatNote, type Notation } from './notation';
import { isBFlatNamedB, readNote } from './readNote';

export type KeyAndChord = Pick<SongFields, 'key' | 'startChord'>;

/** The customary spelling of each distance in semitones. */
const INTERVALS = ['1P', '2m', '2M', '3m', '3M', '4P', '4A', '5P', '6m', '6M', '7m', '7M'];
const SCALE_INTERVALS = {
  major: ['1P', '2M', '3M', '4P', '5P', '6M', '7M'],
  minor: ['1P', '2M', '3m', '4P', '5P', '6m', '7m'],
};

function wrapSemitones(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Returns the song's key, or else the key of its first chord. Null when it has no note. */
export function findTonality(song: KeyAndChord): MusicalKey | null {
  const [note] = [...findNotes(song.key), ...findNotes(song.startChord)];
  if (!note) {
    return null;
  }
  const mode = /^m(?!a)/.test(note.suffix) ? 'minor' : 'major';
  return parseKey(song.key) ?? { pitchClass: chroma(readNote(note, song.key)), mode };
}

function getInterval(lowerNote: string, pitchClass: number): string {
  return INTERVALS[wrapSemitones(pitchClass - chroma(lowerNote))]!;
}

/** Only a note of the scale keeps a spelling such as E# or Cb. */
function spellRoot(pitchClass: number, key: MusicalKey): string {
  const tonic = KEY_TONICS[key.mode][key.pitchClass]!;
  const interval = getInterval(tonic, pitchClass);
  const note = transpose(tonic, interval);
  return SCALE_INTERVALS[key.mode].includes(interval) ? note : simplify(note);
}

function spellBass(pitchClass: number, root: string): string {
  const note = transpose(root, getInterval(root, pitchClass));
  return /bb|##/.test(note) ? simplify(note) : note;
}

/** Keeps the case of "fis-Moll" and "SOL". */
function matchCase(spelling: string, { name }: NoteToken, { names }: Notation): string {
  if (name === name.toLowerCase()) {
    return spelling.toLowerCase();
  }
  const isUppercaseSyllable = name.length > 1 && name === name.toUpperCase();
  const newName = names.find(candidate => spelling.startsWith(candidate)) ?? '';
  return isUppercaseSyllable ? spelling.replace(newName, newName.toUpperCase()) : spelling;
}

/**
 * Moves the key and the starting chord by `semitones`, spelt for the new key and in the notation
 * that they have. Text that names no note is unchanged.
 */
export function transposeSong(song: KeyAndChord, semitones: number): KeyAndChord {
  const sourceKey = findTonality(song);
  if (!sourceKey || wrapSemitones(semitones) === 0) {
    return song;
  }
  const targetKey = { ...sourceKey, pitchClass: wrapSemitones(sourceKey.pitchClass + semitones) };

  function transposeNotes(text: string, notation: Notation): string {
    let root = '';
    const spellings = findNotes(text).map(token => {
      const pitchClass = chroma(readNote(token, song.key)) + semitones;
      const isBass = token.isBass && root !== '';
      const note = isBass ? spellBass(pitchClass, root) : spellRoot(pitchClass, targetKey);
      root = note;
      const isGermanB = note === 'Bb' && isBFlatNamedB(song.key, targetKey);
      return matchCase(isGermanB ? 'B' : formatNote(note, notation), token, notation);
    });
    return replaceNotes(text, spellings);
  }

  function transposeField(field: keyof KeyAndChord): string {
    const notation = detectNotation(song[field], [song.key, song.startChord]);
    const text = transposeNotes(song[field], notation);
    // An accidental in words, as in "F sharp major", can exceed the field's limit.
    return isWithinLength(text, SONG_TEXT_MAX_LENGTHS[field])
      ? text
      : transposeNotes(song[field], { ...notation, accidentals: ASCII_ACCIDENTALS });
  }

  return { key: transposeField('key'), startChord: transposeField('startChord') };
}
