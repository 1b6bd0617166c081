import { memo, useCallback, type ReactNode } from 'react';
import { FlatList } from 'react-native';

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

export const SetlistList = memo(function SetlistListView({
  setlists,
  activeSession,
}: SetlistListProps): ReactNode {
  const navigation = useStackNavigation();
  const showSetlistMenu = useSetlistMenu();
  const activeSetlist = setlists.find(setlist => setlist.id === activeSession?.setlistId);

  const openSetlist = useCallback(
    (setlist: Setlist) => navigation.navigate('SetlistDetail', { setlistId: setlist.id }),
    [navigation],
  );

  return (
    <FlatList
      data={setlists}
      windowSize={5}
      ListHeaderComponent={
        activeSession &&
        activeSetlist && <ResumeBanner session={activeSession} setlistName={activeSetlist.name} />
      }
      renderItem={({ item }) => (
        <SetlistRow setlist={item} onPress={openSetlist} onLongPress={showSetlistMenu} />
      )}
    />
  );
});
