import { type ReactElement, type ReactNode, useState } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { EmptyState } from '../../components/layout/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { RepertoireBrowser } from '../../components/song/RepertoireBrowser';
import { RepertoireRow } from '../../components/song/RepertoireRow';
import { SearchQueryContext, SearchQueryField } from '../../components/song/SearchQuery';
import { useSettings } from '../../contexts/SettingsContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RepertoireListItem } from '../../model/repertoire';
import { useStackNavigation } from '../../navigation/routes';
import { useRepertoireCounts } from '../../queries/useRepertoire';

export function SongsScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const hasPlayDate = useSettings().settings.songSort === 'lastPlayed';
  const hasSongs = useRepertoireCounts().all > 0;
  const [query, setQuery] = useState('');

  function openSong({ songId }: RepertoireListItem): void {
    navigation.navigate('SongDetail', { songId });
  }

  function renderSong(song: RepertoireListItem): ReactElement {
    return <RepertoireRow song={song} hasPlayDate={hasPlayDate} onPress={openSong} />;
  }

  return (
    <SearchQueryContext value={query}>
      <Screen
        header={
          <TabHeader title={t('tabs.Songs')}>
            {hasSongs && <SearchQueryField onChangeQuery={setQuery} />}
          </TabHeader>
        }
      >
        {hasSongs ? (
          <RepertoireBrowser renderSong={renderSong} />
        ) : (
          <EmptyState
            illustration={<Icon name="music-note" size={64} color="outline" />}
            title={t('songs.empty.all.title')}
            message={t('songs.empty.all.message')}
          >
            <PrimaryButton
              label={t('songs.openSetlists')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Setlists' })}
            />
          </EmptyState>
        )}
      </Screen>
    </SearchQueryContext>
  );
}
