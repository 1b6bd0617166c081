import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useSettings } from '../../contexts/SettingsContext';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { joinLabels } from '../../locales/formatters';
import { SONG_FILTERS, type SongFilter } from '../../model/repertoire';
import { SONG_SORTS } from '../../model/settings';
import { useRepertoireCounts } from '../../queries/useRepertoire';
import { measureTextWidth } from '../../theme/measureText';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../theme/metrics';
import { scaleFontSize } from '../../theme/typography';
import { Button, MAX_BUTTON_FONT_SCALE } from '../controls/Button';
import { useDialogs } from '../dialogs/useDialogs';
import { FilterChip, measureChipWidth } from '../forms/FilterChip';

interface RepertoireToolbarProps {
  filter: SongFilter;
  onSelectFilter(filter: SongFilter): void;
}

const GAP = 6;
const SORT_FONT_SIZE = 17;
/** The sort button's icon, gap and borders. */
const SORT_INSET = 30;

/** True when the sort button fits beside the filters only without its label. */
function useIsSortIconOnly(filterLabels: readonly string[], sortLabel: string): boolean {
  const theme = useTheme();
  const fontSize = scaleFontSize(theme, SORT_FONT_SIZE, MAX_BUTTON_FONT_SCALE);
  const filtersWidth = filterLabels
    .map(label => measureChipWidth(theme, label))
    .reduce((sum, width) => sum + width + GAP, 0);
  const spareWidth = useContentWidth() - 2 * PAGE_PADDING - filtersWidth;
  const labelledWidth = SORT_INSET + measureTextWidth(sortLabel, { fontSize, weight: 'medium' });
  return spareWidth >= MIN_TARGET_SIZE && spareWidth < labelledWidth;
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
  const filterLabels = SONG_FILTERS.map(
    value => `${t(`songs.filters.${value}`)} ${formatInteger(counts[value])}`,
  );
  const isSortIconOnly = useIsSortIconOnly(filterLabels, sortLabel);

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
    <View role="radiogroup" aria-label={t('songs.filterLabel')} style={styles.toolbar}>
      {SONG_FILTERS.map((value, index) => (
        <FilterChip
          key={value}
          label={filterLabels[index]!}
          isSelected={value === filter}
          onPress={() => onSelectFilter(value)}
        />
      ))}
      <Button
        variant="plain"
        icon="sort"
        fontSize={SORT_FONT_SIZE}
        isIconOnly={isSortIconOnly}
        label={sortLabel}
        aria-label={joinLabels(sortLabel, t('songs.changeSort'))}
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
    columnGap: GAP,
    paddingTop: 6,
    paddingHorizontal: PAGE_PADDING,
  },
  sort: { marginLeft: 'auto', justifyContent: 'flex-end', paddingHorizontal: 0, gap: 4 },
});
