import { type ReactNode, useState } from 'react';

import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { SongResultList } from '../../components/song/SongResultList';
import { SongSearchField } from '../../components/song/SongSearchField';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SongListItem } from '../../model/song';
import { useStackNavigation } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import type { SongSearch } from '../../queries/useSongSearch';
import { NoSetlists } from './NoSetlists';
import { SetlistList } from './SetlistList';

export function SetlistsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const t = useTranslate();
  const { setlists, activeSession } = useLiveQuery(
    store => ({
      setlists: store.listSetlists(),
      activeSession: store.getActiveSession(),
    }),
    [],
  );
  const [search, setSearch] = useState<SongSearch | null>(null);
  const hasSongs = setlists.some(setlist => setlist.songCount > 0);

  function openSong(song: SongListItem): void {
    navigation.navigate('SongEditor', { setlistId: song.setlistId, songId: song.id });
  }

  const header = (
    <TabHeader title={t('setlists.title')}>
      {hasSongs && <SongSearchField onSearch={setSearch} />}
    </TabHeader>
  );

  if (setlists.length === 0) {
    return (
      <Screen header={header}>
        <NoSetlists />
      </Screen>
    );
  }
  if (hasSongs && search) {
    return (
      <Screen header={header}>
        <SongResultList query={search.query} results={search.results} onPressSong={openSong} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="accent"
          icon="plus"
          fontSize={20}
          label={t('setlistEditor.newTitle')}
          onPress={() => navigation.navigate('SetlistEditor', {})}
        />
      }
    >
      <SetlistList setlists={setlists} activeSession={activeSession} />
    </Screen>
  );
}
