import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { LIST_BATCHING } from '../../components/listBatching';
import { useSetlistMenu } from '../../components/useSetlistMenu';
import { useStackNavigation } from '../../contexts/routes';
import type { Session } from '../../model/session';
import type { Setlist, SetlistOverview } from '../../model/setlist';
import { ResumeBanner } from './ResumeBanner';
import { SetlistRow } from './SetlistRow';

interface SetlistListProps {
  setlists: readonly SetlistOverview[];
  activeSession: Session | null;
}

export function SetlistList({ setlists, activeSession }: SetlistListProps): ReactNode {
  const navigation = useStackNavigation();
  const showSetlistMenu = useSetlistMenu();
  const activeSetlist = setlists.find(setlist => setlist.id === activeSession?.setlistId);

  function openSetlist(setlist: Setlist): void {
    navigation.navigate('SetlistDetail', { setlistId: setlist.id });
  }

  return (
    <FlatList
      {...LIST_BATCHING}
      initialNumToRender={7}
      data={setlists}
      ListHeaderComponent={
        activeSession &&
        activeSetlist && <ResumeBanner session={activeSession} setlistName={activeSetlist.name} />
      }
      renderItem={({ item }) => (
        <SetlistRow setlist={item} onPress={openSetlist} onLongPress={showSetlistMenu} />
      )}
    />
  );
}
