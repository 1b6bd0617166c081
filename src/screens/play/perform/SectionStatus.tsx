import type { TFunction } from 'i18next';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../contexts/TranslationContext';
import { formatDuration, formatRunningTime } from '../../../locales/formatDuration';
import {
  getCurrentItem,
  getRemainingTime,
  listRemainingSectionItems,
  type PlayState,
} from '../../../model/playState';
import { formatLength } from '../../../model/songLength';
import type { PlayClock } from '../../../services/playSession/playClock';
import { measureTextWidth } from '../../../theme/measureText';
import { BodyText } from '../../../theme/typography';
import { GAP, type PlayFrame } from '../layout/playFrame';

/** Shorter than a second, so that the displayed seconds advance evenly. */
const POLL_INTERVAL_MS = 250;
/** The width that the time left must leave for the section and the time played. */
const TYPICAL_SECTION_TEXT = 'Set 1 · 40:00';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts the songs when none has a length. Uses a shorter form if `fitsWidth` rejects the first. */
function formatTimeLeft(
  t: TFunction,
  state: PlayState,
  songSeconds: number,
  fitsWidth: (text: string) => boolean,
): string {
  const time = getRemainingTime(state, songSeconds);
  if (!time) {
    const count = listRemainingSectionItems(state).length;
    const countText = t('perform.songsLeft', { count });
    return fitsWidth(countText) ? countText : t('common.songCount', { count });
  }
  const fullText = t('perform.timeLeft', { duration: formatRunningTime(t, time) });
  if (fitsWidth(fullText)) {
    return fullText;
  }
  const duration = `${time.isEstimate ? '~' : ''}${formatDuration(t, time.seconds)}`;
  const shortText = t('perform.timeLeft', { duration });
  return fitsWidth(shortText) ? shortText : duration;
}

interface SectionStatusProps {
  state: PlayState;
  clock: PlayClock;
  frame: PlayFrame;
}

/** The section, the time played in it and the time left. Only this component renders each second. */
export function SectionStatus({ state, clock, frame }: SectionStatusProps): ReactNode {
  const t = useTranslate();
  const { sectionId, sectionName } = getCurrentItem(state);
  const sectionSeconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(clock.getSectionTimeMs(sectionId) / 1000),
  );
  const songSeconds = sectionSeconds - Math.floor(state.songStartMs / 1000);
  const font = { fontSize: frame.labelSize, weight: 'regular' } as const;
  const maxWidth = frame.columnWidth - GAP - measureTextWidth(TYPICAL_SECTION_TEXT, font);
  const timeLeft = formatTimeLeft(
    t,
    state,
    songSeconds,
    text => measureTextWidth(text, font) <= maxWidth,
  );
  const textProps = { size: frame.labelSize, color: 'muted', numberOfLines: 1 } as const;

  return (
    <View accessible style={styles.row}>
      {sectionName !== '' && <BodyText {...textProps}>{sectionName}</BodyText>}
      {sectionName !== '' && (
        <BodyText {...textProps} style={styles.fixed}>
          ·
        </BodyText>
      )}
      <BodyText {...textProps} style={styles.fixed}>
        {formatLength(sectionSeconds)}
      </BodyText>
      <BodyText {...textProps} style={styles.timeLeft}>
        {timeLeft}
      </BodyText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, marginTop: GAP / 2 },
  fixed: { flexShrink: 0 },
  timeLeft: { flexShrink: 0, marginLeft: 'auto' },
});
