import { type ReactNode, useState } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SongSearchField } from '../../components/song/SongSearchField';
import { useStore } from '../../contexts/LibraryContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SongListItem } from '../../model/song';
import type { RouteProps } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import type { SongSearch } from '../../queries/useSongSearch';
import { SourceSongList } from './SourceSongList';

export function AddSongsScreen({ navigation, route }: RouteProps<'AddSongs'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const store = useStore();
  const setToast = useSetToast();
  const runAction = useAction();
  const targetSetlist = useLiveQuery(library => library.getSetlist(setlistId), [setlistId]);
  const sourceSetlists = useLiveQuery(
    library =>
      library.listSetlists().filter(setlist => setlist.id !== setlistId && setlist.songCount > 0),
    [setlistId],
  );
  const [search, setSearch] = useState<SongSearch | null>(null);
  const [checkedSongIds, setCheckedSongIds] = useState<string[]>([]);
  const hasSources = sourceSetlists.length > 0;
  const count = checkedSongIds.length;

  function toggleSong(song: SongListItem): void {
    setCheckedSongIds(ids =>
      ids.includes(song.id) ? ids.filter(id => id !== song.id) : [...ids, song.id],
    );
  }

  async function addSongs(): Promise<void> {
    await store.copySongs(checkedSongIds, setlistId);
    navigation.goBack();
    setToast({ level: 'success', message: t('addSongs.added', { count }) });
  }

  return (
    <Screen
      header={
        <Header
          title={t('setlistMenu.actions.addFromOtherSets')}
          subtitle={targetSetlist.name}
          setlistColor={targetSetlist.color}
        >
          {hasSources && <SongSearchField onSearch={setSearch} />}
        </Header>
      }
      footer={
        hasSources && (
          <PrimaryButton
            label={count > 0 ? t('addSongs.confirm', { count }) : t('addSongs.noneChecked')}
            disabled={count === 0}
            onPress={() => runAction(addSongs)}
          />
        )
      }
    >
      {hasSources ? (
        <DeferredContent>
          <SourceSongList
            targetSetlistId={setlistId}
            sourceSetlists={sourceSetlists}
            search={search}
            checkedSongIds={checkedSongIds}
            onToggleSong={toggleSong}
          />
        </DeferredContent>
      ) : (
        <EmptyState
          illustration={<Icon name="playlist-plus" size={64} color="outline" />}
          title={t('addSongs.emptyTitle')}
          message={t('addSongs.emptyMessage')}
        >
          <PrimaryButton
            icon="plus"
            label={t('setlistDetail.addSong')}
            onPress={() => navigation.replace('SongEditor', { setlistId })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
