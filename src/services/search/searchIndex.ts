import Fuse from 'fuse.js';

import type { SetlistItem } from '../../model/setlist';
import type { SongListItem } from '../../model/song';
import { foldText } from '../../model/text';
import { createTimeSlicer } from './timeSlicer';

export interface SearchResult {
  song: SongListItem;
  setlist: SetlistItem;
}

/** The part of the Store that the index reads. */
interface SongSource {
  listSetlists(): SetlistItem[];
  listSongItems(setlistId: string): SongListItem[];
}

interface IndexedWord {
  text: string;
  /** Indexes into `SearchIndex.entries` of the songs whose title or artist has this word. */
  entryIndexes: number[];
}

/** Maps an entry index to its match cost, whose integer part is the number of typos. */
export type CostsByEntry = Map<number, number>;

/** Indexes distinct words, not songs: there are fewer, and a query may order them freely. */
export interface SearchIndex {
  entries: SearchResult[];
  batches: { words: IndexedWord[]; fuse: Fuse<string> }[];
  /** The matches of the latest query's words. Typing changes only its last word. */
  recentMatches: Map<string, CostsByEntry>;
}

const WORDS_PER_BATCH = 100;

const MATCH_OPTIONS = {
  includeScore: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  isCaseSensitive: true,
  shouldSort: false,
  threshold: 0.5,
};

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Removes case, accents and punctuation, unless the word is all punctuation. */
export function normalizeWord(word: string): string {
  return foldText(word).replace(/\p{P}/gu, '') || word;
}

export async function buildSearchIndex(store: SongSource): Promise<SearchIndex> {
  const yieldIfDue = createTimeSlicer();
  const entries: SearchResult[] = [];
  const wordsBySpelling = new Map<string, IndexedWord>();

  for (const setlist of store.listSetlists()) {
    for (const song of store.listSongItems(setlist.id)) {
      for (const spelling of splitWords(`${song.title} ${song.artist}`)) {
        const word = wordsBySpelling.get(spelling) ?? {
          text: normalizeWord(spelling),
          entryIndexes: [],
        };
        word.entryIndexes.push(entries.length);
        wordsBySpelling.set(spelling, word);
      }
      entries.push({ song, setlist });
    }
    await yieldIfDue();
  }

  const allWords = [...wordsBySpelling.values()];
  const batches: SearchIndex['batches'] = [];
  for (let start = 0; start < allWords.length; start += WORDS_PER_BATCH) {
    const words = allWords.slice(start, start + WORDS_PER_BATCH);
    const texts = words.map(word => word.text);
    batches.push({ words, fuse: new Fuse(texts, MATCH_OPTIONS) });
    await yieldIfDue();
  }
  return { entries, batches, recentMatches: new Map() };
}
