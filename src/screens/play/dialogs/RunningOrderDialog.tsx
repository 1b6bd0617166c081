import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../../../components/controls/Button';
import { LIST_BATCHING } from '../../../components/layout/listBatching';
import { SectionHeading } from '../../../components/setlist/SectionHeading';
import { useTranslate } from '../../../contexts/TranslationContext';
import { usePhoneLandscape } from '../../../hooks/usePhoneLandscape';
import type { PlayState } from '../../../model/playState';
import { PAGE_PADDING } from '../../../theme/metrics';
import { useSafeSize } from '../usePlayLayout';
import { HEADER_HEIGHT } from './ClosableHeader';
import { FullScreenDialog } from './FullScreenDialog';
import {
  createOrderRows,
  formatNumberedTitle,
  getFirstVisibleIndex,
  type OrderRow,
} from './orderRows';
import { SongChoiceRow, useRowWidth } from './SongChoiceRow';

const FOOTER_HEIGHT = 68;

/** The index of the song to jump to, or 'request' to add one. */
export type RunningOrderChoice = number | 'request';

interface RunningOrderDialogProps {
  state: PlayState;
  onClose(choice: RunningOrderChoice | null): void;
}

export function RunningOrderDialog({ state, onClose }: RunningOrderDialogProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { items, order, color, completedScores } = state;
  const hasFooter = !usePhoneLandscape();
  const viewportHeight = useSafeSize().height - HEADER_HEIGHT - (hasFooter ? FOOTER_HEIGHT : 0);
  const rows = createOrderRows(items, useRowWidth());
  const firstIndex = getFirstVisibleIndex(rows, order.currentIndex, viewportHeight);
  const requestButton = (
    <Button
      variant="accent"
      icon="plus"
      fontSize={28}
      label={t('play.addRequest')}
      onPress={() => onClose('request')}
    />
  );

  function renderRow({ kind, item, songIndex, length }: OrderRow): ReactElement {
    if (kind === 'heading') {
      return <SectionHeading name={item.sectionName} color={color!} />;
    }
    const pastStatus = completedScores.has(item.id) ? 'completed' : undefined;
    return (
      <SongChoiceRow
        song={{ ...item, title: formatNumberedTitle(item.title, songIndex), artist: '' }}
        status={songIndex === order.currentIndex ? 'current' : pastStatus}
        height={length}
        onPress={() => onClose(songIndex)}
      />
    );
  }

  return (
    <FullScreenDialog
      title={t('play.runningOrder')}
      headerButton={!hasFooter && requestButton}
      onCancel={() => onClose(null)}
    >
      <FlatList
        {...LIST_BATCHING}
        // After a rotation the list opens on the current song again.
        key={viewportHeight}
        data={rows}
        keyExtractor={row => `${row.kind}:${row.item.id}`}
        initialScrollIndex={firstIndex}
        getItemLayout={(_data, index) => ({
          index,
          offset: rows[index]!.offset,
          length: rows[index]!.length,
        })}
        // FlatList leaves the rows above initialScrollIndex blank unless it can scroll that far.
        contentContainerStyle={{ minHeight: rows[firstIndex]!.offset + viewportHeight }}
        renderItem={({ item }) => renderRow(item)}
      />
      {hasFooter && (
        <View style={[styles.footer, { borderTopColor: theme.line }]}>{requestButton}</View>
      )}
    </FullScreenDialog>
  );
}

const styles = StyleSheet.create({
  footer: {
    height: FOOTER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: PAGE_PADDING,
    borderTopWidth: 1,
  },
});
