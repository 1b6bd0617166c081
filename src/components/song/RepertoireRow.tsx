import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { RepertoireListItem } from '../../model/repertoire';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { OrderCheckbox } from '../forms/OrderCheckbox';
import { useListRowStyle } from '../layout/useListRowStyle';
import { ScoreDot } from './ScoreDot';
import { SetlistMarks } from './SetlistMarks';
import { describeScore, describeSong, SongLines } from './SongLines';

interface RepertoireRowProps {
  song: RepertoireListItem;
  isInTargetSetlist?: boolean;
  hasPlayDate?: boolean;
  /** Makes the row a checkbox. The song's index among the checked songs, or -1. */
  checkedIndex?: number;
  onPress(song: RepertoireListItem): void;
}

/** Beyond this, a key beside the title leaves too few letters to identify the song. */
const MAX_KEY_COLUMN_FONT_SCALE = 1.5;

function RepertoireRowBase({
  song,
  isInTargetSetlist,
  hasPlayDate,
  checkedIndex,
  onPress,
}: RepertoireRowProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { formatDay } = useFormatters();
  const rowStyle = useListRowStyle();
  const hasFullWidthTitle = theme.fontScale > MAX_KEY_COLUMN_FONT_SCALE;
  const isCheckbox = checkedIndex !== undefined;
  const isChecked = isCheckbox ? checkedIndex >= 0 : undefined;
  const annotation = joinDetails(
    isInTargetSetlist && t('addSongs.alreadyThere'),
    song.isNotesMatch && t('search.inNotes'),
    hasPlayDate && (song.playDate ? formatDay(song.playDate, 'date') : t('songs.neverPlayed')),
  );

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={joinLabels(
        describeSong(t, song),
        describeScore(t, song.lastScore),
        t('common.setlistCount', { count: song.setlistCount }),
        annotation,
      )}
      onPress={() => onPress(song)}
      style={[rowStyle, styles.row, isChecked && { backgroundColor: theme.accentTint }]}
    >
      {isCheckbox && <OrderCheckbox checkedIndex={checkedIndex} />}
      <SongLines
        song={hasFullWidthTitle ? { ...song, key: '' } : song}
        details={joinDetails(
          annotation,
          hasFullWidthTitle && song.key,
          !isInTargetSetlist && song.artist,
        )}
        marker={
          isInTargetSetlist ? (
            <Icon name="playlist-check" size={20} color="accent" />
          ) : (
            <SetlistMarks colors={song.setlistColors} setlistCount={song.setlistCount} />
          )
        }
      />
      <ScoreDot score={song.lastScore} />
    </Touchable>
  );
}

export const RepertoireRow = memo(RepertoireRowBase);

const styles = StyleSheet.create({ row: { gap: 10, minHeight: 66 } });
