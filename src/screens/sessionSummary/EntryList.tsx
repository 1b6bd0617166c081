import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { EntryRow } from './EntryRow';
import { SessionFigures } from './SessionFigures';

export function EntryList({ sessionId }: { sessionId: string }): ReactNode {
  const entries = useLiveQuery(store => store.listCompletedEntries(sessionId), [sessionId]);

  return (
    <FlatList
      {...LIST_BATCHING}
      initialNumToRender={7}
      tabIndex={0}
      data={entries}
      keyExtractor={entry => entry.songId}
      ListHeaderComponent={<SessionFigures entries={entries} />}
      renderItem={({ item }) => <EntryRow entry={item} />}
    />
  );
}
