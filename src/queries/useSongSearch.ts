import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useRef } from 'react';

import { useStore } from '../contexts/LibraryContext';
import { useSetToast } from '../contexts/ToastContext';
import { useTranslate } from '../contexts/TranslationContext';
import { waitForPaint } from '../hooks/waitForPaint';
import {
  buildSearchIndex,
  type SearchIndex,
  type SearchResult,
} from '../services/search/searchIndex';
import { searchSongs } from '../services/search/searchSongs';

export interface SongSearch {
  query: string;
  results: SearchResult[];
}

/**
 * Calls `onSearch` with each completed search, or with null while `query` is blank. Returns a
 * function that starts to build the index before the first keystroke needs it.
 */
export function useSongSearch(
  query: string,
  onSearch: (search: SongSearch | null) => void,
): () => void {
  const t = useTranslate();
  const store = useStore();
  const setToast = useSetToast();
  const cacheRef = useRef<{ revision: number; index: Promise<SearchIndex | null> } | null>(null);
  const trimmedQuery = query.trim();

  const getIndex = useCallback(() => {
    if (cacheRef.current?.revision !== store.getRevision()) {
      const index = buildSearchIndex(store).catch(() => {
        cacheRef.current = null;
        setToast({ level: 'error', message: t('errors.searchFailed') });
        return null;
      });
      cacheRef.current = { revision: store.getRevision(), index };
    }
    return cacheRef.current.index;
  }, [store, setToast, t]);

  // A focus effect, so that the results are current after the user returns from an editor.
  useFocusEffect(
    useCallback(() => {
      if (trimmedQuery === '') {
        onSearch(null);
        return;
      }
      const controller = new AbortController();
      waitForPaint().then(async () => {
        const index = await getIndex();
        const results = index && (await searchSongs(index, trimmedQuery, controller.signal));
        if (!controller.signal.aborted) {
          startTransition(() => onSearch(results && { query: trimmedQuery, results }));
        }
      });
      return () => controller.abort();
    }, [trimmedQuery, getIndex, onSearch]),
  );

  return getIndex;
}
