import Fuse from 'fuse.js';

import { groupBy } from '../../../model/groupBy';
import type { RepertoireSong } from '../../../model/repertoire';
import { getComparisonKey } from '../../../model/songIdentity';

export type KnownSong = Pick<RepertoireSong, 'identity' | 'title' | 'artist'>;

export interface RepertoireMatcher {
  findByTitle(title: string): KnownSong[];
  /** Returns songs whose title differs by a typo or by added words, closest first. */
  findBySimilarTitle(title: string): KnownSong[];
}

const NEIGHBOR_COUNT = 3;
const MIN_SIMILAR_LENGTH = 4;
/** Errors per character of the shorter title. */
const MAX_ERROR_RATE = 0.25;
const MIN_LENGTH_RATIO = 0.4;
/** Fuse compares this many characters in one pass. */
const MAX_PATTERN_LENGTH = 32;
const ARTICLE_PATTERN = /^(?:the|an?|el|l[aeo]s?|der|die|das|o)(?= )/i;

function reverseText(text: string): string {
  return text.split('').reverse().join('');
}

/** Returns the keys around the position that `key` would have in `sortedKeys`. */
function listNeighbors(sortedKeys: readonly string[], key: string): string[] {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedKeys[middle]! < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedKeys
    .slice(Math.max(low - NEIGHBOR_COUNT, 0), low + NEIGHBOR_COUNT)
    .filter(neighbor => neighbor.startsWith(key.slice(0, 2)));
}

/** Lower is closer. Infinity when the keys are not similar. */
function measureDistance(first: string, second: string): number {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  const lengthRatio = shorter.length / longer.length;
  const [firstNumber, secondNumber] = [first, second].map(key => key.replace(/\D/g, ''));
  if (longer.startsWith(shorter) && (shorter.length >= MIN_SIMILAR_LENGTH || lengthRatio === 1)) {
    return (1 - lengthRatio) / 10;
  }
  if (
    shorter.length < MIN_SIMILAR_LENGTH ||
    lengthRatio < MIN_LENGTH_RATIO ||
    (firstNumber && secondNumber && firstNumber !== secondNumber)
  ) {
    return Infinity;
  }
  // A short title that is only part of the other must occur in it exactly.
  const threshold = lengthRatio < 0.75 ? MAX_ERROR_RATE / 2 : MAX_ERROR_RATE;
  const { isMatch, score } = Fuse.match(shorter.slice(0, MAX_PATTERN_LENGTH), longer, {
    threshold,
    ignoreLocation: true,
  });
  return isMatch ? score + (1 - lengthRatio) / 10 : Infinity;
}

/** Indexes `songs` once. A lookup then takes time in the logarithm of their number. */
export function createRepertoireMatcher(songs: readonly KnownSong[]): RepertoireMatcher {
  // An identity starts with the title's comparison key.
  const getTitleKey = ({ identity }: KnownSong): string =>
    identity.slice(0, identity.indexOf('\r'));
  const stripArticle = (key: string, title: string): string =>
    key.slice(ARTICLE_PATTERN.exec(title)?.[0].length);
  const songsByTitle = groupBy(songs, getTitleKey);
  const songsByKey = groupBy(songs, song => stripArticle(getTitleKey(song), song.title));
  const keys = [...songsByKey.keys()].sort();
  // A typo near the start of a title leaves its end intact.
  const reversedKeys = keys.map(reverseText).sort();

  return {
    findByTitle: title => songsByTitle.get(getComparisonKey(title)) ?? [],
    findBySimilarTitle(title) {
      const key = stripArticle(getComparisonKey(title.replace(/ [([].*/, '')), title);
      const neighbors = new Set([
        ...listNeighbors(keys, key),
        ...listNeighbors(reversedKeys, reverseText(key)).map(reverseText),
      ]);
      return [...neighbors]
        .map(neighbor => ({ neighbor, distance: measureDistance(key, neighbor) }))
        .filter(({ distance }) => distance < Infinity)
        .sort((a, b) => a.distance - b.distance)
        .flatMap(({ neighbor }) => songsByKey.get(neighbor)!);
    },
  };
}
