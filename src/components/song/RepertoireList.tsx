import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import type { RepertoireListItem } from '../../model/repertoire';
import type { RepertoireResults } from '../../queries/useRepertoire';
import { Icon } from '../controls/Icon';
import { EmptyState } from '../layout/EmptyState';
import { LIST_BATCHING } from '../layout/listBatching';

interface RepertoireListProps {
  results: RepertoireResults;
  renderSong(song: RepertoireListItem): ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement | null;
  /** Replaces the message that a search found nothing. */
  emptyState?: ReactElement | null;
}

function NoSearchResults(): ReactNode {
  const t = useTranslate();
  return (
    <EmptyState
      illustration={<Icon name="magnify" size={56} color="outline" />}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}

/** Shows the result of `useRepertoireSongs`, and loads more songs near its end. */
export function RepertoireList({
  results,
  renderSong,
  header,
  emptyState,
}: RepertoireListProps): ReactNode {
  const listRef = useRef<FlatList<RepertoireListItem>>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results.listKey]);

  return (
    <FlatList
      {...LIST_BATCHING}
      ref={listRef}
      testID="repertoire-list"
      data={results.songs}
      // By index, so that new results update the mounted rows instead of replacing them.
      keyExtractor={(_song, index) => String(index)}
      renderItem={({ item }) => renderSong(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState ?? NoSearchResults}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={results.loadMoreSongs}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
