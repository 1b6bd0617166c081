import { type ReactNode, useMemo, useState } from 'react';

import { SongResultList } from '../../components/song/SongResultList';
import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { Store } from '../../database/store';
import type { SetlistItem } from '../../model/setlist';
import type { SongListItem } from '../../model/song';
import { useLiveQuery } from '../../queries/useLiveQuery';
import type { SongSearch } from '../../queries/useSongSearch';
import type { SearchResult } from '../../services/search/searchIndex';

const PAGE_SIZE = 100;

/** Reads whole setlists until there are at least `minCount` songs. */
function readSongs(
  store: Store,
  setlists: readonly SetlistItem[],
  minCount: number,
): SearchResult[] {
  const results: SearchResult[] = [];
  for (const setlist of setlists) {
    if (results.length >= minCount) {
      break;
    }
    store.listSongItems(setlist.id).forEach(song => results.push({ song, setlist }));
  }
  return results;
}

function getSongKey({ title, artist }: SongListItem): string {
  return JSON.stringify([title, artist]);
}

interface SourceSongListProps {
  targetSetlistId: string;
  sourceSetlists: readonly SetlistItem[];
  search: SongSearch | null;
  checkedSongIds: readonly string[];
  onToggleSong(song: SongListItem): void;
}

export function SourceSongList({
  targetSetlistId,
  sourceSetlists,
  search,
  checkedSongIds,
  onToggleSong,
}: SourceSongListProps): ReactNode {
  const t = useTranslate();
  const store = useStore();
  const targetSongKeys = useLiveQuery(
    library => new Set(library.listSongItems(targetSetlistId).map(getSongKey)),
    [targetSetlistId],
  );
  const [pageCount, setPageCount] = useState(1);

  const visibleResults = useMemo(
    () =>
      search?.results.filter(result => result.setlist.id !== targetSetlistId) ??
      readSongs(store, sourceSetlists, pageCount * PAGE_SIZE),
    [search, targetSetlistId, store, sourceSetlists, pageCount],
  );

  return (
    <SongResultList
      query={search?.query ?? ''}
      results={visibleResults}
      checkedSongIds={checkedSongIds}
      getNote={song =>
        targetSongKeys.has(getSongKey(song)) ? t('addSongs.alreadyThere') : undefined
      }
      onPressSong={onToggleSong}
      onEndReached={search ? undefined : () => setPageCount(pageCount + 1)}
    />
  );
}
