import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../contexts/SettingsContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { joinLabels } from '../../locales/formatters';
import { SONG_FILTERS, type SongFilter } from '../../model/repertoire';
import { SONG_SORTS } from '../../model/settings';
import { useRepertoireCounts } from '../../queries/useRepertoire';
import { PAGE_PADDING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { useDialogs } from '../dialogs/useDialogs';
import { FilterChip } from '../forms/FilterChip';

interface RepertoireToolbarProps {
  filter: SongFilter;
  onSelectFilter(filter: SongFilter): void;
}

/** The filters, and the button that changes the stored sort order. */
export function RepertoireToolbar({ filter, onSelectFilter }: RepertoireToolbarProps): ReactNode {
  const t = useTranslate();
  const { formatInteger } = useFormatters();
  const { settings, updateSettings } = useSettings();
  const { showMenu } = useDialogs();
  const runAction = useAction();
  const counts = useRepertoireCounts();
  const sortLabel = t(`songs.sorts.${settings.songSort}`);

  async function chooseSort(): Promise<void> {
    const songSort = await showMenu({
      title: t('songs.sortTitle'),
      items: SONG_SORTS.map(sort => ({
        value: sort,
        label: t(`songs.sorts.${sort}`),
        isCurrent: sort === settings.songSort,
      })),
    });
    if (songSort) {
      await updateSettings({ songSort });
    }
  }

  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('songs.filterLabel')} style={styles.filters}>
        {SONG_FILTERS.map(value => (
          <FilterChip
            key={value}
            label={`${t(`songs.filters.${value}`)} ${formatInteger(counts[value])}`}
            isSelected={value === filter}
            onPress={() => onSelectFilter(value)}
          />
        ))}
      </View>
      <Button
        variant="plain"
        icon="sort"
        fontSize={17}
        label={sortLabel}
        aria-label={joinLabels(t('songs.sortTitle'), sortLabel)}
        onPress={() => runAction(chooseSort)}
        style={styles.sort}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingTop: 6,
    paddingHorizontal: PAGE_PADDING,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, maxWidth: '100%' },
  sort: { paddingHorizontal: 0, gap: 4 },
});
