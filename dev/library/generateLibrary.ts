import type { Library } from '../../src/model/library';
import { addCalendarDays, formatLocalDate } from '../../src/model/localDate';
import { formatKey } from '../../src/model/musicalKey';
import type { SongFields } from '../../src/model/song';
import { buildLibrary, type SetlistSpec } from './buildLibrary';
import { createSeededRandom, pickItem, type Random } from './seededRandom';

const SETLIST_SIZE = 25;
const SESSIONS_PER_SETLIST = 5;
const HISTORY_DAY_COUNT = 5 * 365;
const SETLISTS_PER_GIG = 3;
const GIG_SECTIONS = [
  { name: 'Set 1', startPosition: 0 },
  { name: 'Set 2', startPosition: 12 },
  { name: 'Encore', startPosition: 23 },
];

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

export function generateSongs(songCount: number, random: Random): SongFields[] {
  const createPhrase = createPhraseGenerator(random);
  const artists = Array.from({ length: Math.ceil(songCount / 5) }, () => createPhrase(3));
  return Array.from({ length: songCount }, () => {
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
  });
}

/** Favors the start of `repertoire`, so that a few songs are in many setlists. */
function pickSetlistSongs(repertoire: SongFields[], random: Random): SongFields[] {
  const songs = new Set<SongFields>();
  while (songs.size < SETLIST_SIZE) {
    songs.add(pickItem(repertoire, () => random() ** 2));
  }
  return [...songs];
}

/**
 * Generates `songCount` rows, about half of them distinct songs, in setlists named "List 1", "List
 * 2" and so on. The first is a coming gig, the second has no date, and every third is a past gig.
 */
export function generateLibrary(songCount: number, seed: number): Library {
  const random = createSeededRandom(seed);
  const repertoire = generateSongs(songCount, random);
  const today = formatLocalDate(new Date());
  const setlistCount = songCount / SETLIST_SIZE;

  const specs = Array.from({ length: setlistCount }, (_, index): SetlistSpec => {
    const historyDayCount = Math.ceil((HISTORY_DAY_COUNT * (index + 1)) / setlistCount);
    const gig = {
      date: addCalendarDays(today, index === 0 ? 5 : -historyDayCount),
      isPerformed: index > 0,
      sections: GIG_SECTIONS,
    };
    return {
      name: `List ${index + 1}`,
      songs: pickSetlistSongs(repertoire, random),
      sessionCount: SESSIONS_PER_SETLIST,
      historyDayCount,
      ...(index % SETLISTS_PER_GIG === 0 && gig),
    };
  });
  return buildLibrary(specs, seed);
}
