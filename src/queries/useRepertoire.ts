import { useState } from 'react';

import type { RepertoireListItem, SongFilter } from '../model/repertoire';
import type { SongSort } from '../model/settings';
import { useLiveQuery } from './useLiveQuery';

export interface RepertoireResults {
  /** Changes with the query, the filter and the sort, but not when more songs are loaded. */
  listKey: string;
  isSearch: boolean;
  songs: RepertoireListItem[];
  /** Does nothing once every song is loaded. */
  loadMoreSongs(): void;
}

const INITIAL_LIMIT = 30;

/** Lists each song once. A `query` searches all songs by relevance, ignoring `filter` and `sort`. */
export function useRepertoireSongs(
  query: string,
  filter: SongFilter = 'all',
  sort: SongSort = 'title',
  targetSetlistId?: string,
): RepertoireResults {
  const trimmedQuery = query.trim();
  const listKey = `${filter} ${sort} ${trimmedQuery}`;
  const [paging, setPaging] = useState({ listKey, limit: INITIAL_LIMIT });
  const limit = paging.listKey === listKey ? paging.limit : INITIAL_LIMIT;
  if (paging.limit !== limit) {
    setPaging({ listKey, limit });
  }
  const songs = useLiveQuery(
    store =>
      trimmedQuery === ''
        ? store.listRepertoireItems(filter, sort, limit)
        : store.searchRepertoire(trimmedQuery, limit, targetSetlistId),
    [trimmedQuery, filter, sort, limit, targetSetlistId],
  );

  function loadMoreSongs(): void {
    if (songs.length === limit) {
      // Each load reads from the first song again. Doubling keeps the total cost linear.
      setPaging({ listKey, limit: 2 * limit });
    }
  }

  return { listKey, isSearch: trimmedQuery !== '', songs, loadMoreSongs };
}

export function useRepertoireCounts(): Record<SongFilter, number> {
  return useLiveQuery(store => store.countRepertoireSongs(), []);
}

const MIN_SUGGESTION_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

export function useSongSuggestions(title: string, artist: string): RepertoireListItem[] {
  const query = title.trim().length < MIN_SUGGESTION_QUERY_LENGTH ? '' : `${title} ${artist}`;
  return useLiveQuery(store => store.searchSongNames(query, MAX_SUGGESTION_COUNT), [query]);
}

export function useHasSongsInOtherSetlists(setlistId: string): boolean {
  return useLiveQuery(store => store.hasSongsInOtherSetlists(setlistId), [setlistId]);
}

export function useSetlistIdentities(setlistId: string): Set<string> {
  return useLiveQuery(
    store => new Set(store.listSongItems(setlistId).map(song => song.identity)),
    [setlistId],
  );
}
