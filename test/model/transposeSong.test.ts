import { parseKey } from '../../src/model/musicalKey';
import { findTonality, transposeSong } from '../../src/model/transposition/transposeSong';

test.each([
  ['Eb', 'Eb', -3, 'C', 'C'],
  ['G', 'D/F#', 1, 'Ab', 'Eb/G'],
  ['G', 'D/F#', -1, 'F#', 'C#/E#'],
  ['C', 'Am7', 4, 'E', 'C#m7'],
  ['C', 'F', 8, 'Ab', 'Db'],
  ['C', 'E/G#', 2, 'D', 'F#/A#'],
  ['C', 'Ab', 1, 'Db', 'A'],
  ['Am', 'Am7b5', -1, 'G#m', 'G#m7b5'],
  ['am', 'C6/9', 1, 'bbm', 'Db6/9'],
  ['C', 'G7(b9)', 2, 'D', 'A7(b9)'],
  ['C', 'Cm(maj7)', 2, 'D', 'Dm(maj7)'],
  ['A', 'Asus4 Esus', 2, 'B', 'Bsus4 F#sus'],
  ['F', 'Fadd9-Faug', 2, 'G', 'Gadd9-Gaug'],
  ['A minor', '', 1, 'Bb minor', ''],
  ['E flat', 'Eb', -2, 'D flat', 'Db'],
  ['E flat major', '', 3, 'F# major', ''],
  ['B-flat', '', -2, 'A-flat', ''],
  ['E♭', 'Cm', 3, 'F♯', 'D♯m'],
  ['Es-Dur', 'B7', 1, 'E-Dur', 'H7'],
  ['A-Dur', 'A/Cis', 1, 'B-Dur', 'B/D'],
  ['E-Dur', 'B7', 1, 'F-Dur', 'C7'],
  ['G-Dur', 'D/F#', 2, 'A-Dur', 'E/G#'],
  ['G-Dur', 'C', 1, 'As-Dur', 'Des'],
  ['a-Moll', 'Am', -3, 'fis-Moll', 'Fism'],
  ['H', 'H', -1, 'Bb', 'Bb'],
  ['F#m', 'Hm', 5, 'Hm', 'Em'],
  ['La menor', 'Lam7', 1, 'Sib menor', 'Sibm7'],
  ['Sol', 'Re/Fa#', 2, 'La', 'Mi/Sol#'],
  ['SOL', 'MIm', 1, 'LAb', 'FAm'],
  ['Do majeur', 'C', 2, 'Ré majeur', 'D'],
  ['Si bémol', '', -4, 'Fa dièse', ''],
  ['Si b', '', 1, 'Si', ''],
  ['Sol maior', 'G7M', 2, 'Lá maior', 'A7M'],
  ['', 'Cm', 1, '', 'C#m'],
  ['G (capo 2)', 'N.C.', 2, 'A (capo 2)', 'N.C.'],
  ['G', 'A cappella', 2, 'A', 'A cappella'],
  ['Drop D', 'D5', 2, 'Drop D', 'E5'],
  ['Gb', 'Cb', 12, 'Gb', 'Cb'],
])('%j and %j by %i are %j and %j', (key, startChord, semitones, expectedKey, expectedChord) => {
  expect(transposeSong({ key, startChord }, semitones)).toEqual({
    key: expectedKey,
    startChord: expectedChord,
  });
});

test.each([
  'B♭',
  'c#m',
  'CM',
  'C-',
  'A min',
  'F sharp',
  'b-Moll',
  'Fis',
  'Hm',
  'Ut',
  'Mi bemol',
  'Ré mineur',
  'Lá menor',
])('every transposition of %j is a key that the app reads correctly', key => {
  const { pitchClass, mode } = parseKey(key)!;
  for (let semitones = 1; semitones < 12; semitones += 1) {
    const transposedKey = transposeSong({ key, startChord: '' }, semitones).key;
    expect(parseKey(transposedKey)).toEqual({ pitchClass: (pitchClass + semitones) % 12, mode });
  }
});

test('a song whose text names no note has no tonality', () => {
  expect(findTonality({ key: 'Open', startChord: 'Drums' })).toBeNull();
});
