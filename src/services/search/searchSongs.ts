import {
  type CostsByEntry,
  normalizeWord,
  type SearchIndex,
  type SearchResult,
  splitWords,
} from './searchIndex';
import { createTimeSlicer, type YieldIfDue } from './timeSlicer';

/** The share of a query's characters that may be typos. */
const MAX_TYPO_RATIO = 0.34;

/** Ranks a whole word before a prefix, and a prefix before an infix. Far below one typo. */
const PARTIAL_MATCH_COST = 0.001;

function getMatchCost(queryWord: string, word: string, fuseScore: number): number {
  const typoCount = Math.round(fuseScore * queryWord.length);
  const partialRank = Number(word !== queryWord) + Number(!word.startsWith(queryWord));
  return typoCount + partialRank * PARTIAL_MATCH_COST;
}

async function matchWord(
  index: SearchIndex,
  queryWord: string,
  signal: AbortSignal,
  yieldIfDue: YieldIfDue,
): Promise<CostsByEntry> {
  const costs: CostsByEntry = new Map();
  for (const { words, fuse } of index.batches) {
    await yieldIfDue();
    if (signal.aborted) {
      break;
    }
    for (const { item, refIndex, score = 0 } of fuse.search(queryWord)) {
      const cost = getMatchCost(queryWord, item, score);
      for (const entryIndex of words[refIndex]!.entryIndexes) {
        costs.set(entryIndex, Math.min(cost, costs.get(entryIndex) ?? Infinity));
      }
    }
  }
  return costs;
}

function intersectCosts(first: CostsByEntry, second: CostsByEntry): CostsByEntry {
  const totals: CostsByEntry = new Map();
  first.forEach((cost, entryIndex) => {
    const secondCost = second.get(entryIndex);
    if (secondCost !== undefined) {
      totals.set(entryIndex, cost + secondCost);
    }
  });
  return totals;
}

/**
 * Returns the songs that match every word of `query` with the fewest typos, best first. Stops early
 * and returns no results once `signal` is aborted.
 */
export async function searchSongs(
  index: SearchIndex,
  query: string,
  signal: AbortSignal,
): Promise<SearchResult[]> {
  const yieldIfDue = createTimeSlicer();
  const queryWords = splitWords(query).map(normalizeWord);
  const costsByWord = new Map<string, CostsByEntry>();
  for (const word of queryWords) {
    const costs =
      index.recentMatches.get(word) ?? (await matchWord(index, word, signal, yieldIfDue));
    costsByWord.set(word, costs);
  }
  if (signal.aborted || queryWords.length === 0) {
    return [];
  }
  index.recentMatches = costsByWord;

  const totalCosts = [...costsByWord.values()].reduce(intersectCosts);
  const matches = Array.from(totalCosts, ([entryIndex, cost]) => ({
    entryIndex,
    cost,
  }));
  const lowestCost = matches.reduce((lowest, match) => Math.min(lowest, match.cost), Infinity);
  const maxTypoCount = Math.floor(
    Math.min(lowestCost, queryWords.join('').length * MAX_TYPO_RATIO),
  );
  return matches
    .filter(match => Math.floor(match.cost) <= maxTypoCount)
    .sort((a, b) => a.cost - b.cost || a.entryIndex - b.entryIndex)
    .map(match => index.entries[match.entryIndex]!);
}
