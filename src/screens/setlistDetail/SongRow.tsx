import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { describeScore, describeSong } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { formatLength } from '../../model/songLength';
import { DraggableRow, type DragProps } from './DraggableRow';
import { SongRowContent, type SongRowContentProps } from './SongRowContent';

interface SongRowProps extends SongRowContentProps {
  drag: DragProps;
  onPress(songId: string): void;
  onLongPress(songId: string): void;
}

function SongRowBase({ item, drag, isSelected, onPress, onLongPress }: SongRowProps): ReactNode {
  const { song } = item;
  const t = useTranslate();
  const theme = useTheme();
  const length = song.lengthSeconds !== null && formatLength(song.lengthSeconds);

  return (
    <DraggableRow
      item={item}
      drag={drag}
      tint={isSelected ? theme.accentTint : undefined}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={joinLabels(describeSong(t, song), length, describeScore(t, song.lastScore))}
      onPress={() => onPress(song.id)}
      onLongPress={() => onLongPress(song.id)}
    >
      <SongRowContent item={item} isSelected={isSelected} />
    </DraggableRow>
  );
}

// Compared by value, because each query returns new objects.
export const SongRow = memo(SongRowBase, isEqual);
