import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceIcon } from '../../components/forms/ChoiceRow';
import { ScoreDot } from '../../components/song/ScoreDot';
import { SongLines } from '../../components/song/SongLines';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { formatLength } from '../../model/songLength';
import { Caption } from '../../theme/typography';
import type { SongItem } from './listItems';

export interface SongRowContentProps {
  item: SongItem;
  /** Undefined unless songs are being selected. */
  isSelected?: boolean;
}

export function SongRowContent({ item, isSelected }: SongRowContentProps): ReactNode {
  const { song, number } = item;
  const { artist, lengthSeconds } = song;
  const hasRoomForLength = !useNarrowLayout() || artist === '';
  const separator = artist === '' ? '' : '\u00a0· ';
  const lengthText =
    hasRoomForLength && lengthSeconds !== null ? separator + formatLength(lengthSeconds) : '';

  return (
    <>
      {isSelected === undefined ? (
        <Caption
          aria-hidden
          size={number < 100 ? 18 : 14}
          maxFontScale={1.2}
          align="center"
          style={styles.marker}
        >
          {number}
        </Caption>
      ) : (
        <View style={styles.marker}>
          <ChoiceIcon role="checkbox" isChecked={isSelected} />
        </View>
      )}
      <SongLines song={song} detailsSuffix={lengthText} />
      <ScoreDot score={song.lastScore} />
    </>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 30, alignItems: 'center' } });
