import { canonicalizeKey } from './musicalKey';
import { pickRandomIndex } from './shuffle';
import type { SongFields } from './song';

type KeyAndTempo = Pick<SongFields, 'key' | 'bpm'>;

/** Shared by twins: songs with the same key and the same BPM. Missing values count as equal. */
interface TwinGroup {
  remainingCount: number;
}

interface Candidate<Item> {
  song: Item;
  canonicalKey: string;
  bpm: number | null;
  twinGroup: TwinGroup;
}

// The distance is (key differs ? 2 : 0) + |BPM difference| / 40. It is computed multiplied by 40,
// in integers, so that rounding cannot break a tie.
const KEY_CHANGE_DISTANCE = 2 * 40;

/** With fewer songs remaining, picks are random instead of greedy. */
const MIN_GREEDY_SONG_COUNT = 3;

function createCandidates<Item extends KeyAndTempo>(songs: readonly Item[]): Candidate<Item>[] {
  const twinGroups = new Map<string, TwinGroup>();
  return songs.map(song => {
    const canonicalKey = canonicalizeKey(song.key);
    const groupId = `${song.bpm} ${canonicalKey}`;
    const twinGroup = twinGroups.get(groupId) ?? { remainingCount: 0 };
    twinGroup.remainingCount += 1;
    twinGroups.set(groupId, twinGroup);
    return { song, canonicalKey, bpm: song.bpm, twinGroup };
  });
}

/**
 * Returns the candidates that are not twins of `previous` and that leave the rest orderable
 * without adjacent twins. Returns all of `remaining` when there are none.
 */
function findEligibleCandidates<Item>(
  remaining: readonly Candidate<Item>[],
  previous: Candidate<Item> | undefined,
): readonly Candidate<Item>[] {
  const halfCount = remaining.length / 2;
  const majorityGroup = remaining.find(
    candidate => candidate.twinGroup.remainingCount > halfCount,
  )?.twinGroup;
  if (!majorityGroup) {
    return remaining.filter(candidate => candidate.twinGroup !== previous?.twinGroup);
  }
  // A majority stays separated only by taking every second position, starting with this one.
  const canAlternate =
    majorityGroup.remainingCount === Math.ceil(halfCount) && majorityGroup !== previous?.twinGroup;
  return canAlternate
    ? remaining.filter(candidate => candidate.twinGroup === majorityGroup)
    : remaining;
}

function findFarthestCandidates<Item>(
  candidates: readonly Candidate<Item>[],
  { canonicalKey, bpm }: Candidate<Item>,
): Candidate<Item>[] {
  let farthest: Candidate<Item>[] = [];
  let maxDistance = 0;
  for (const candidate of candidates) {
    const keyDistance = candidate.canonicalKey === canonicalKey ? 0 : KEY_CHANGE_DISTANCE;
    const bpmDistance = candidate.bpm === null || bpm === null ? 0 : Math.abs(candidate.bpm - bpm);
    const distance = keyDistance + bpmDistance;
    if (distance > maxDistance) {
      maxDistance = distance;
      farthest = [candidate];
    } else if (distance === maxDistance) {
      farthest.push(candidate);
    }
  }
  return farthest;
}

/**
 * Starts from a random song and follows each song with the one farthest from it in key and tempo,
 * breaking ties at random. Twins are never adjacent unless every order has adjacent twins.
 */
export function createHardModeOrder<Item extends KeyAndTempo>(
  songs: readonly Item[],
  random: () => number,
): Item[] {
  const remaining = createCandidates(songs);
  const ordered: Candidate<Item>[] = [];
  while (remaining.length > 0) {
    const previous = ordered.at(-1);
    let candidates = findEligibleCandidates(remaining, previous);
    if (previous && remaining.length >= MIN_GREEDY_SONG_COUNT) {
      candidates = findFarthestCandidates(candidates, previous);
    }
    const next = candidates[pickRandomIndex(candidates.length, random)]!;
    next.twinGroup.remainingCount -= 1;
    remaining.splice(remaining.indexOf(next), 1);
    ordered.push(next);
  }
  return ordered.map(candidate => candidate.song);
}
