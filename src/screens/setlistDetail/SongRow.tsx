import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { ScoreDot } from '../../components/song/ScoreDot';
import { describeSong, SongLines } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { SongListItem } from '../../model/song';
import { useStackNavigation } from '../../navigation/routes';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

interface SongRowProps {
  song: SongListItem;
  minHeight: number;
  isDragging: boolean;
  getIndex(): number | undefined;
  onDragStart(): void;
  /** The screen reader's alternative to dragging. */
  onMove(song: SongListItem, targetIndex: number): void;
}

function SongRowBase({
  song,
  minHeight,
  isDragging,
  getIndex,
  onDragStart,
  onMove,
}: SongRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { id: songId, setlistId, lastScore } = song;
  const scoreLabel =
    lastScore === null ? t('scores.notScored') : t('scores.confidenceValue', { value: lastScore });

  return (
    <Container $isDragging={isDragging} style={{ minHeight }}>
      <Content
        aria-label={joinLabels(describeSong(t, song), scoreLabel)}
        accessibilityActions={[
          { name: 'moveUp', label: t('setlistDetail.moveUp') },
          { name: 'moveDown', label: t('setlistDetail.moveDown') },
        ]}
        onAccessibilityAction={event => {
          const offset = event.nativeEvent.actionName === 'moveUp' ? -1 : 1;
          onMove(song, (getIndex() ?? 0) + offset);
        }}
        onPress={() => navigation.navigate('SongEditor', { setlistId, songId })}
      >
        <ScoreDot score={lastScore} />
        <SongLines song={song} />
      </Content>
      <DragHandle testID="drag-handle" accessible={false} tabIndex={-1} onPressIn={onDragStart}>
        <Icon name="drag-vertical" size={28} color={isDragging ? 'accent' : 'muted'} />
      </DragHandle>
    </Container>
  );
}

// Compared by value, because each query returns new objects.
export const SongRow = memo(SongRowBase, isEqual);

const Container = styled.View<{ $isDragging: boolean }>`
  flex-direction: row;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.line};
  background-color: ${({ theme, $isDragging }) => ($isDragging ? theme.surface : theme.page)};
`;

const Content = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding-left: 16px;
`;

const DragHandle = styled.Pressable`
  width: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;
