import { type ReactNode, useRef } from 'react';
import { FlatList } from 'react-native';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { ResumeBanner } from '../../components/session/ResumeBanner';
import { useSetlistMenu } from '../../components/setlist/useSetlistMenu';
import { useScrollToAppended } from '../../hooks/useScrollToAppended';
import type { Session } from '../../model/session';
import type { SetlistItem, SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { SetlistRow } from './SetlistRow';

interface SetlistListProps {
  setlists: readonly SetlistOverview[];
  activeSession: Session | null;
}

export function SetlistList({ setlists, activeSession }: SetlistListProps): ReactNode {
  const navigation = useStackNavigation();
  const showSetlistMenu = useSetlistMenu();
  const listRef = useRef<FlatList<SetlistOverview>>(null);
  const handleContentSizeChange = useScrollToAppended(listRef, setlists);
  const activeSetlist = setlists.find(setlist => setlist.id === activeSession?.setlistId);

  function openSetlist(setlist: SetlistItem): void {
    navigation.navigate('SetlistDetail', { setlistId: setlist.id });
  }

  return (
    <FlatList
      {...LIST_BATCHING}
      initialNumToRender={7}
      ref={listRef}
      data={setlists}
      onContentSizeChange={handleContentSizeChange}
      ListHeaderComponent={
        activeSession &&
        activeSetlist && (
          <ResumeBanner session={{ ...activeSession, setlistName: activeSetlist.name }} />
        )
      }
      renderItem={({ item }) => (
        <SetlistRow setlist={item} onPress={openSetlist} onLongPress={showSetlistMenu} />
      )}
    />
  );
}
