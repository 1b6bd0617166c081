import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { describeSong } from '../../../components/song/SongLines';
import { useTranslate } from '../../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../../locales/formatters';
import type { SongFields } from '../../../model/song';
import { Fill } from '../../../theme/layout';
import { MAX_CONTENT_WIDTH, PAGE_PADDING } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { formatKeyAndBpm } from '../song/UpNext';
import { useSafeSize } from '../usePlayLayout';
import { countTitleLines, ROW_PADDING, STATUS_ICON_SIZE } from './orderRows';

const STATUSES = {
  current: { icon: 'play', color: 'accent', labelKey: 'play.currentSong' },
  completed: { icon: 'check', color: 'muted', labelKey: 'play.completedSong' },
} as const;

/** Returns the width of a row's content in a FullScreenDialog. */
export function useRowWidth(): number {
  return Math.min(useSafeSize().width, MAX_CONTENT_WIDTH) - 2 * PAGE_PADDING;
}

interface SongChoiceRowProps {
  song: Pick<SongFields, 'title' | 'artist' | 'key' | 'bpm'>;
  status?: keyof typeof STATUSES;
  height?: number;
  onPress(): void;
}

export function SongChoiceRow({ song, status, height, onPress }: SongChoiceRowProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const lineCount = countTitleLines(song.title, useRowWidth());
  const details = joinDetails(formatKeyAndBpm(t, song), song.artist);
  const marker = status && STATUSES[status];

  return (
    <Touchable
      aria-label={joinLabels(describeSong(t, song), marker && t(marker.labelKey))}
      onPress={onPress}
      style={[
        styles.row,
        { height, borderBottomColor: theme.line },
        status === 'current' && { backgroundColor: theme.accentTint },
      ]}
    >
      <Fill>
        <BodyText
          weight="medium"
          color={status === 'completed' ? 'muted' : 'ink'}
          numberOfLines={lineCount}
        >
          {song.title}
        </BodyText>
        {details !== '' && (
          <BodyText color="muted" numberOfLines={1}>
            {details}
          </BodyText>
        )}
      </Fill>
      {marker && <Icon name={marker.icon} size={STATUS_ICON_SIZE} color={marker.color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: ROW_PADDING,
    paddingBottom: ROW_PADDING - 1,
    paddingHorizontal: PAGE_PADDING,
    borderBottomWidth: 1,
  },
});
