import { type ReactElement, type ReactNode, useState } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { RepertoireBrowser } from '../../components/song/RepertoireBrowser';
import { RepertoireRow } from '../../components/song/RepertoireRow';
import { SearchQueryContext, SearchQueryField } from '../../components/song/SearchQuery';
import { useTranslate } from '../../contexts/TranslationContext';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import type { RepertoireListItem, RepertoireSong } from '../../model/repertoire';
import type { RouteProps } from '../../navigation/routes';
import { useHasSongsInOtherSetlists, useSetlistIdentities } from '../../queries/useRepertoire';
import { useSetlist } from '../../queries/useSetlists';
import { AddSongsFooter } from './AddSongsFooter';

export function AddSongsScreen({ navigation, route }: RouteProps<'AddSongs'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const isLandscape = usePhoneLandscape();
  const setlist = useSetlist(setlistId);
  const hasSources = useHasSongsInOtherSetlists(setlistId);
  const setlistIdentities = useSetlistIdentities(setlistId);
  const [query, setQuery] = useState('');
  const [checkedSongs, setCheckedSongs] = useState<RepertoireSong[]>([]);
  const closeScreen = useDiscardGuard(checkedSongs.length > 0);

  function toggleSong(song: RepertoireSong): void {
    setCheckedSongs(songs => {
      const otherSongs = songs.filter(({ identity }) => identity !== song.identity);
      return otherSongs.length < songs.length ? otherSongs : [...songs, song];
    });
    setQuery('');
  }

  function renderSong(song: RepertoireListItem): ReactElement {
    return (
      <RepertoireRow
        song={song}
        isInTargetSetlist={setlistIdentities.has(song.identity)}
        checkedIndex={checkedSongs.findIndex(({ identity }) => identity === song.identity)}
        onPress={toggleSong}
      />
    );
  }

  // In landscape it moves from the header to the side panel, which leaves the list three rows.
  const searchField = <SearchQueryField onChangeQuery={setQuery} />;

  return (
    <SearchQueryContext value={query}>
      <Screen
        header={
          <Header
            title={t('setlistMenu.actions.addFromOtherSets')}
            subtitle={setlist.name}
            setlistColor={setlist.color}
          >
            {hasSources && !isLandscape && searchField}
          </Header>
        }
        footer={
          hasSources && (
            <>
              {isLandscape && searchField}
              <AddSongsFooter setlistId={setlistId} songs={checkedSongs} onAdded={closeScreen} />
            </>
          )
        }
      >
        {hasSources ? (
          <DeferredContent>
            <RepertoireBrowser targetSetlistId={setlistId} renderSong={renderSong} />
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
    </SearchQueryContext>
  );
}
