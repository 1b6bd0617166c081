import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '../../../contexts/TranslationContext';
import { formatDuration, formatRunningTime } from '../../../locales/formatDuration';
import { measureTextWidth } from '../../../theme/measureText';
import { BodyText } from '../../../theme/typography';
import { GAP, type PlayFrame } from '../layout/playFrame';

/** The width that the time left must leave for the section and the time played. */
const TYPICAL_SECTION_TEXT = 'Set 1 · 40:00';
/** Keeps the two times from reading as one number. */
const MIN_DISTANCE = 10;

/** Songs are counted when none has a length. */
type Remainder = { minutes: number; isEstimate: boolean } | { songCount: number };

/** Uses a shorter form when `fitsWidth` rejects a longer one. */
function formatRemainder(
  t: TFunction,
  remainder: Remainder,
  fitsWidth: (text: string) => boolean,
): string {
  if ('songCount' in remainder) {
    const count = remainder.songCount;
    const countText = t('perform.songsLeft', { count });
    return fitsWidth(countText) ? countText : t('common.songCount', { count });
  }
  const time = { seconds: remainder.minutes * 60, isEstimate: remainder.isEstimate };
  const fullText = t('perform.timeLeft', { duration: formatRunningTime(t, time) });
  if (fitsWidth(fullText)) {
    return fullText;
  }
  const duration = `${time.isEstimate ? '~' : ''}${formatDuration(t, time.seconds)}`;
  const shortText = t('perform.timeLeft', { duration });
  return fitsWidth(shortText) ? shortText : duration;
}

function TimeLeftBase(props: Remainder & { frame: PlayFrame }): ReactNode {
  const t = useTranslate();
  const { labelSize, columnWidth } = props.frame;
  const font = { fontSize: labelSize, weight: 'regular' } as const;
  const maxWidth =
    columnWidth - GAP / 2 - MIN_DISTANCE - measureTextWidth(TYPICAL_SECTION_TEXT, font);

  return (
    <BodyText size={labelSize} color="muted" numberOfLines={1} style={styles.text}>
      {formatRemainder(t, props, text => measureTextWidth(text, font) <= maxWidth)}
    </BodyText>
  );
}

export const TimeLeft = memo(TimeLeftBase);

const styles = StyleSheet.create({
  text: { flexShrink: 0, marginLeft: 'auto', paddingLeft: MIN_DISTANCE },
});
