import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Header } from '../../components/layout/Header';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { groupBy } from '../../model/groupBy';
import { findRepresentativeCopy, getUsualValues } from '../../model/usualValues';
import { useSongCopies } from '../../queries/useSong';
import { PaddedColumn } from '../../theme/layout';
import { CopyRow } from './CopyRow';
import { SongDetailFooter } from './SongDetailFooter';
import { SongOverview } from './SongOverview';
import { useSongMenu } from './useSongMenu';

/** The rows start below the song's facts and scores, so few are visible at first. */
const INITIAL_ROW_COUNT = 4;

export function SongDetail({ identity }: { identity: string }): ReactNode {
  const t = useTranslate();
  const copies = useSongCopies(identity);
  const usualValues = getUsualValues(copies);
  const copiesBySetlistId = groupBy(copies, copy => copy.setlistId);
  const setlistIds = [...copiesBySetlistId.keys()];
  const { openMenu, addToSetlist } = useSongMenu(identity, usualValues.title, setlistIds);

  return (
    <Screen
      header={
        <Header
          title={usualValues.title}
          subtitle={usualValues.artist}
          actions={[{ icon: 'dots-vertical', label: t('songDetail.menu'), onPress: openMenu }]}
        />
      }
      footer={<SongDetailFooter copy={findRepresentativeCopy(copies, usualValues)} />}
    >
      <FlatList
        {...LIST_BATCHING}
        initialNumToRender={INITIAL_ROW_COUNT}
        data={copies}
        keyExtractor={copy => copy.id}
        renderItem={({ item }) => (
          <CopyRow
            copy={item}
            usualValues={usualValues}
            hasPosition={copiesBySetlistId.get(item.setlistId)!.length > 1}
          />
        )}
        ListHeaderComponent={
          <SongOverview identity={identity} song={usualValues} setlistCount={setlistIds.length} />
        }
        ListFooterComponent={
          <PaddedColumn>
            <Button
              icon="playlist-plus"
              label={t('songDetail.addToSetlist')}
              onPress={addToSetlist}
            />
          </PaddedColumn>
        }
      />
    </Screen>
  );
}
