import { type ReactNode, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { TouchableRow } from '../../components/controls/Touchable';
import { ListDialog } from '../../components/dialogs/ListDialog';
import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { Store } from '../../database/store';
import { useFontScale } from '../../hooks/useFontScale';
import { joinLabels } from '../../locales/formatters';
import type { Session } from '../../model/session';
import type { SongListItem } from '../../model/song';
import { Fill } from '../../theme/layout';
import { getLineHeight } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import { KeyText } from './UpNext';

const ROW_PADDING = 24;

interface OrderItem extends SongListItem {
  isCompleted: boolean;
}

function readOrderItems(store: Store, session: Session): OrderItem[] {
  const songsById = new Map(store.listSongItems(session.setlistId!).map(song => [song.id, song]));
  const completedIds = new Set(store.listCompletedEntries(session.id).map(entry => entry.songId));
  return session.songOrder.map(id => ({
    ...songsById.get(id)!,
    isCompleted: completedIds.has(id),
  }));
}

interface RunningOrderDialogProps {
  session: Session;
  onClose(chosenIndex: number | null): void;
}

export function RunningOrderDialog({ session, onClose }: RunningOrderDialogProps): ReactNode {
  const t = useTranslate();
  const store = useStore();
  const [items] = useState(() => readOrderItems(store, session));
  const lineHeight = getLineHeight(useTheme().minFontSize) * useFontScale();
  const rowHeight = Math.ceil(lineHeight) + ROW_PADDING;
  // FlatList leaves the rows above initialScrollIndex blank unless it can scroll that far.
  const maxScrollIndex = items.length - Math.floor(useSafeAreaFrame().height / rowHeight) + 1;
  const scrollIndex = Math.max(Math.min(session.currentIndex - 1, maxScrollIndex), 0);

  return (
    <ListDialog
      title={t('play.runningOrder')}
      onCancel={() => onClose(null)}
      data={items}
      // The default would use `item.key`, which is the musical key.
      keyExtractor={item => item.id}
      initialScrollIndex={scrollIndex}
      getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      renderItem={({ item, index }) => {
        const isCurrent = index === session.currentIndex;
        const restingColor = item.isCompleted ? 'muted' : 'ink';
        const color = isCurrent ? 'accent' : restingColor;
        const text = `${index + 1}. ${item.title}`;
        return (
          <OrderRow
            aria-label={joinLabels(
              text,
              item.key,
              isCurrent && t('play.currentSong'),
              item.isCompleted && t('play.completedSong'),
            )}
            onPress={() => onClose(index)}
            style={{ minHeight: rowHeight }}
          >
            <Fill>
              <BodyText weight="medium" color={color} numberOfLines={1}>
                {text}
              </BodyText>
            </Fill>
            {(isCurrent || item.isCompleted) && (
              <Icon name={isCurrent ? 'play' : 'check'} color={color} />
            )}
            <KeyText>{item.key}</KeyText>
          </OrderRow>
        );
      }}
    />
  );
}

const OrderRow = styled(TouchableRow)`
  gap: 4px;
`;
