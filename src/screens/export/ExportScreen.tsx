import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PrimaryButton } from '../../components/controls/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Header } from '../../components/layout/Header';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useStore } from '../../contexts/LibraryContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { sumSongCounts } from '../../model/setlist';
import type { RouteProps } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/typography';

export function ExportScreen({ route }: RouteProps<'Export'>): ReactNode {
  const { setlistId: initialId } = route.params;
  const t = useTranslate();
  const store = useStore();
  const { fileExchange } = useServices();
  const runAction = useAction();
  const { isBusy, runWhileBusy } = useBusyState();
  // The preselected setlist comes first, so that it is in view.
  const setlists = useLiveQuery(
    library =>
      library
        .listSetlists()
        .sort((a, b) => Number(b.id === initialId) - Number(a.id === initialId)),
    [initialId],
  );
  // Null selects all setlists.
  const [selectedId, setSelectedId] = useState(initialId ?? null);
  const selection = setlists.filter(setlist => selectedId === null || setlist.id === selectedId);
  const emptySetlists = selection.filter(setlist => setlist.songCount === 0);

  async function exportSelection(): Promise<void> {
    const { writeSetlists } = await import('../../exchange/write/writeSpreadsheet');
    const sets = selection.map(({ id, name }) => ({ name, songs: store.listSongs(id) }));
    await fileExchange.shareFile('spreadsheet', writeSetlists(sets, new Date()));
  }

  const footer = (
    <>
      {emptySetlists.length > 0 && (
        <Notice
          level="warning"
          message={t('export.emptyLeftOut', {
            count: emptySetlists.length,
            name: emptySetlists[0]?.name,
          })}
        />
      )}
      <PrimaryButton
        icon="export-variant"
        label={t('export.confirm')}
        disabled={sumSongCounts(selection) === 0}
        isBusy={isBusy}
        onPress={() => runAction(() => runWhileBusy(exportSelection), t('errors.shareFailed'))}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('export.title')} />} footer={footer}>
      <FlatList
        {...LIST_BATCHING}
        role="radiogroup"
        aria-label={t('setlists.title')}
        data={setlists}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column>
            <Caption>{t('export.intro')}</Caption>
            <ChoiceRow
              role="radio"
              label={t('export.all')}
              description={t('common.songCount', { count: sumSongCounts(setlists) })}
              isChecked={selectedId === null}
              onPress={() => setSelectedId(null)}
            />
          </Column>
        }
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            label={item.name}
            description={t('common.songCount', { count: item.songCount })}
            trailing={<SetlistBadge setlist={item} size={30} />}
            isChecked={item.id === selectedId}
            onPress={() => setSelectedId(item.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: 16 } });
