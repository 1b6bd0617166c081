import { memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { SongListItem } from '../../model/song';
import type { SearchResult } from '../../services/search/searchIndex';
import { Icon } from '../controls/Icon';
import { TouchableRow } from '../controls/Touchable';
import { ChoiceIcon } from '../forms/ChoiceRow';
import { EmptyState } from '../layout/EmptyState';
import { LIST_BATCHING } from '../layout/listBatching';
import { SetlistBadge } from '../setlist/SetlistBadge';
import { describeSong, SongLines } from './SongLines';

interface ResultRowProps extends SearchResult {
  note?: string;
  isChecked?: boolean;
  onPress(song: SongListItem): void;
}

function ResultRowBase({ song, setlist, note, isChecked, onPress }: ResultRowProps): ReactNode {
  const t = useTranslate();
  return (
    <TouchableRow
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={joinLabels(describeSong(t, song), setlist.name, note)}
      aria-checked={isChecked}
      onPress={() => onPress(song)}
    >
      {isChecked !== undefined && <ChoiceIcon role="checkbox" isChecked={isChecked} />}
      <SetlistBadge setlist={setlist} size={30} />
      <SongLines song={song} details={note ?? joinDetails(song.artist, setlist.name)} />
    </TouchableRow>
  );
}

const ResultRow = memo(ResultRowBase);

interface SongResultListProps {
  /** The list scrolls to its best match when this changes. */
  query: string;
  results: readonly SearchResult[];
  /** When present, the rows are checkboxes. */
  checkedSongIds?: readonly string[];
  /** Returns text that replaces a row's artist and setlist name. */
  getNote?(song: SongListItem): string | undefined;
  onPressSong(song: SongListItem): void;
  onEndReached?(): void;
}

/** Songs from several setlists, each marked with its setlist. */
export function SongResultList({
  query,
  results,
  checkedSongIds,
  getNote,
  onPressSong,
  onEndReached,
}: SongResultListProps): ReactNode {
  const t = useTranslate();
  const listRef = useRef<FlatList<SearchResult>>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (results.length === 0) {
    return (
      <EmptyState
        illustration={<Icon name="magnify" size={56} color="outline" />}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <FlatList
      {...LIST_BATCHING}
      ref={listRef}
      data={results}
      // By index, so that new results update the mounted rows instead of replacing them.
      keyExtractor={(_result, index) => String(index)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <ResultRow
          {...item}
          note={getNote?.(item.song)}
          isChecked={checkedSongIds?.includes(item.song.id)}
          onPress={onPressSong}
        />
      )}
    />
  );
}
