import type { Library } from '../../src/model/library';
import { formatKey } from '../../src/model/musicalKey';
import type { SongFields } from '../../src/model/song';
import { buildLibrary } from './buildLibrary';
import { createSeededRandom, pickItem, type Random } from './seededRandom';

export interface LibrarySize {
  songCount: number;
  setlistCount: number;
  sessionCount: number;
  /** The size of the first setlist. The second always has REGULAR_SET_SIZE songs. */
  largestSetSize: number;
}

export const REGULAR_SET_SIZE = 50;

const VOCABULARY_SIZE = 12_000;
const ONSETS = 'b br c ch d f g h j l m n p r s sh st t tr v w'.split(' ');
const RIMES = 'a an ar e é el er i in o ou on u ü y'.split(' ');

/** Returns a generator of phrases in which, as in real titles, some words are far more common. */
function createPhraseGenerator(random: Random): (maxWordCount: number) => string {
  const repeatText = (maxCount: number, createPart: () => string): string[] =>
    Array.from({ length: Math.ceil(random() * maxCount) }, createPart);
  const createSyllable = (): string => pickItem(ONSETS, random) + pickItem(RIMES, random);
  const vocabulary = Array.from({ length: VOCABULARY_SIZE }, () =>
    [createSyllable(), ...repeatText(2, createSyllable)].join(''),
  );
  const pickWord = (): string => pickItem(vocabulary, () => random() ** 3);
  return maxWordCount => repeatText(maxWordCount, pickWord).join(' ');
}

export function generateLibrary(size: LibrarySize, seed: number): Library {
  const random = createSeededRandom(seed);
  const createPhrase = createPhraseGenerator(random);
  const artists = Array.from({ length: size.songCount / 5 }, () => createPhrase(3));

  function createSong(): SongFields {
    const mode = pickItem(['major', 'minor'] as const, random);
    const key = formatKey({ pitchClass: Math.floor(random() * 12), mode });
    return {
      title: createPhrase(4),
      artist: pickItem(artists, random),
      startChord: `${key}7`,
      key,
      bpm: 60 + Math.floor(random() * 130),
      meter: random() < 0.2 ? '3/4' : '',
      lengthSeconds: 150 + Math.floor(random() * 200),
      hint: createPhrase(12),
      notes: createPhrase(random() < 0.05 ? 300 : 30),
    };
  }

  const setSizes = [size.largestSetSize, REGULAR_SET_SIZE];
  let remainingCount = size.songCount - size.largestSetSize - REGULAR_SET_SIZE;
  while (setSizes.length < size.setlistCount) {
    const setSize = Math.round(remainingCount / (size.setlistCount - setSizes.length));
    setSizes.push(setSize);
    remainingCount -= setSize;
  }

  const specs = setSizes.map((length, index) => ({
    name: `Set ${index + 1}`,
    songs: Array.from({ length }, createSong),
    sessionCount: size.sessionCount / size.setlistCount,
  }));
  return buildLibrary(specs, seed);
}
