import { canonicalizeKey, formatKey, KEY_TONICS, parseKey } from '../../src/model/musicalKey';

describe('parseKey', () => {
  test.each([
    'Bb',
    'bb',
    'B♭',
    'A#',
    'A♯',
    ' Bb  major ',
    'B-flat',
    'Bb maj.',
    'BbM',
    'B-Dur',
    'Ais-Dur',
    'Sib mayor',
    'si bémol majeur',
    'Lá sustenido maior',
  ])('reads "%s" as B flat major', text => {
    expect(parseKey(text)).toEqual({ pitchClass: 10, mode: 'major' });
  });

  test.each(['Am', 'a min', 'A minor', 'Ami', 'A-', 'a-Moll', 'La menor', 'la mineur', 'Lám'])(
    'reads "%s" as A minor',
    text => {
      expect(parseKey(text)).toEqual({ pitchClass: 9, mode: 'minor' });
    },
  );

  test.each([
    ['H-Dur', 'B'],
    ['h-Moll', 'Bm'],
    ['b-Moll', 'Bbm'],
    ['Bb-Dur', 'Bb'],
    ['Es-Dur', 'Eb'],
    ['As-Dur', 'Ab'],
    ['Des-Dur', 'Db'],
    ['fis-Moll', 'F#m'],
  ])('reads the German "%s" as %s', (text, expected) => {
    expect(formatKey(parseKey(text))).toBe(expected);
  });

  test.each([
    ['Do', 'C'],
    ['Ut mineur', 'Cm'],
    ['Ré', 'D'],
    ['Mi', 'E'],
    ['Mim', 'Em'],
    ['Fa', 'F'],
    ['fa dièse', 'F#'],
    ['Sol sostenido menor', 'G#m'],
    ['Si', 'B'],
  ])('reads the solfège "%s" as %s', (text, expected) => {
    expect(formatKey(parseKey(text))).toBe(expected);
  });

  test('reads B as B natural unless its mode is German', () => {
    expect(parseKey('B')).toEqual({ pitchClass: 11, mode: 'major' });
  });

  test('wraps accidentals around the octave', () => {
    expect([parseKey('Cb').pitchClass, parseKey('B#').pitchClass]).toEqual([11, 0]);
  });

  test.each(['', '-', 'M', 'G7', 'D dorian', 'G/A', 'capo 2', 'minor'])('rejects "%s"', text => {
    expect(parseKey(text)).toBeNull();
  });
});

describe('formatKey', () => {
  test.each([
    [1, 'major', 'Db'],
    [8, 'major', 'Ab'],
    [1, 'minor', 'C#m'],
    [8, 'minor', 'G#m'],
  ])('spells pitch class %i in %s as %s', (pitchClass, mode, expected) => {
    expect(formatKey({ pitchClass, mode })).toBe(expected);
  });

  test.each(Object.keys(KEY_TONICS))('round-trips all twelve %s keys', mode => {
    const keys = Array.from({ length: 12 }, (_, pitchClass) => ({ pitchClass, mode }));

    expect(keys.map(key => parseKey(formatKey(key)))).toEqual(keys);
  });
});

describe('canonicalizeKey', () => {
  test('is equal for enharmonic names', () => {
    expect(canonicalizeKey('A#')).toBe(canonicalizeKey('Bb major'));
  });

  test('differs between major and minor', () => {
    expect(canonicalizeKey('A')).not.toBe(canonicalizeKey('Am'));
  });

  test('ignores case and spaces in other text', () => {
    expect(canonicalizeKey(' D  Dorian')).toBe(canonicalizeKey('ddorian'));
  });

  test('differs between different unrecognized texts', () => {
    expect(canonicalizeKey('D dorian')).not.toBe(canonicalizeKey('D lydian'));
  });
});
