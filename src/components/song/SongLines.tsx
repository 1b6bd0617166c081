import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useFontScale } from '../../hooks/useFontScale';
import { joinLabels } from '../../locales/formatters';
import type { Score } from '../../model/score';
import type { SongFields } from '../../model/song';
import { Caption, RowTitle } from '../../theme/typography';

type SongSummary = Pick<SongFields, 'title' | 'artist' | 'key' | 'bpm'>;

const LINE_GAP = 8;
const MAX_LARGE_KEY_LENGTH = 4;
const MAX_BPM_UNIT_FONT_SCALE = 1.2;

interface SongLinesProps {
  song: SongSummary;
  /** Replaces the artist in the second line. */
  details?: string;
  /** Follows the second line's text, and stays whole when that is truncated. */
  detailsSuffix?: string;
  /** Precedes the second line's text. */
  marker?: ReactNode;
}

/** The text of a song row: title over artist on the left, key over BPM on the right. */
export function SongLines({ song, details, detailsSuffix, marker }: SongLinesProps): ReactNode {
  const t = useTranslate();
  const hasBpmUnit = useFontScale() <= MAX_BPM_UNIT_FONT_SCALE;
  const subtitle = details ?? song.artist;

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <RowTitle numberOfLines={1}>{song.title}</RowTitle>
        {song.key !== '' && (
          <RowTitle
            weight="semiBold"
            size={song.key.length > MAX_LARGE_KEY_LENGTH ? 17 : 21}
            numberOfLines={1}
            style={styles.trailing}
          >
            {song.key}
          </RowTitle>
        )}
      </View>
      <View style={styles.line}>
        {marker}
        {subtitle !== '' && <Caption numberOfLines={1}>{subtitle}</Caption>}
        {Boolean(detailsSuffix) && (
          <Caption style={subtitle !== '' && styles.suffix}>{detailsSuffix}</Caption>
        )}
        {song.bpm !== null && (
          <Caption numberOfLines={1} style={styles.trailing}>
            {hasBpmUnit ? t('song.bpmValue', { bpm: song.bpm }) : song.bpm}
          </Caption>
        )}
      </View>
    </View>
  );
}

/** Returns the accessible name of a row that shows `song`. */
export function describeSong(t: TFunction, song: SongSummary): string {
  return joinLabels(
    song.title,
    song.artist,
    song.key !== '' && `${t('song.fields.key')} ${song.key}`,
    song.bpm !== null && t('song.bpmValue', { bpm: song.bpm }),
  );
}

/** Returns the accessible name of a ScoreDot. */
export function describeScore(t: TFunction, score: Score | null): string {
  return score === null ? t('scores.notScored') : t('scores.confidenceValue', { value: score });
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: LINE_GAP },
  suffix: { flexShrink: 0, marginLeft: -LINE_GAP },
  trailing: { flexShrink: 0, maxWidth: '45%', marginLeft: 'auto' },
});
