import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ChoiceIcon } from '../../components/forms/ChoiceRow';
import { ScoreDot } from '../../components/song/ScoreDot';
import { describeScore, describeSong, SongLines } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { formatLength } from '../../model/songLength';
import { Caption } from '../../theme/typography';
import { DraggableRow, type DragProps } from './DraggableRow';
import type { SongItem } from './listItems';

interface SongRowProps {
  item: SongItem;
  drag: DragProps;
  /** Undefined unless songs are being selected. */
  isSelected?: boolean;
  onPress(songId: string): void;
  onLongPress(songId: string): void;
}

function SongRowBase({ item, drag, isSelected, onPress, onLongPress }: SongRowProps): ReactNode {
  const { song, number } = item;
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
      {isSelected === undefined ? (
        <Caption
          size={number < 100 ? 18 : 14}
          maxFontScale={1.2}
          align="center"
          numberOfLines={1}
          style={styles.marker}
        >
          {number}
        </Caption>
      ) : (
        <View style={styles.marker}>
          <ChoiceIcon role="checkbox" isChecked={isSelected} />
        </View>
      )}
      <SongLines song={song} details={joinDetails(song.artist, length)} />
      <ScoreDot score={song.lastScore} />
    </DraggableRow>
  );
}

// Compared by value, because each query returns new objects.
export const SongRow = memo(SongRowBase, isEqual);

const styles = StyleSheet.create({ marker: { minWidth: 30, marginLeft: 8, alignItems: 'center' } });
