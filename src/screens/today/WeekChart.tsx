import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { formatDuration } from '../../locales/formatDuration';
import { joinLabels } from '../../locales/formatters';
import { usePracticeWeek } from '../../queries/useSessionHistory';
import { Card, Fill, Row } from '../../theme/layout';
import { PAGE_PADDING } from '../../theme/metrics';
import { BodyText, Caption, FieldLabel, MAX_HEADING_FONT_SCALE } from '../../theme/typography';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 76;
/** Keeps a week with one short session from drawing a full bar. */
const MIN_SCALE_MINUTES = 20;

/** The minutes played on each of the last seven days. */
export function WeekChart(): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { formatDay } = useFormatters();
  const { days, playedCount } = usePracticeWeek();
  const totalMinutes = days.reduce((sum, day) => sum + day.minutes, 0);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(day => day.minutes));
  const heightPerMinute = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / scaleMinutes;
  const description = joinLabels(
    ...days.map(day => `${formatDay(day.date, 'weekday')} ${formatDuration(t, day.minutes * 60)}`),
  );

  return (
    <Card gap={0} style={styles.card}>
      <Row style={styles.titleRow}>
        <FieldLabel role="heading">{t('today.lastWeek')}</FieldLabel>
        {playedCount > 0 && <Caption>{t('progress.playedCount', { count: playedCount })}</Caption>}
      </Row>
      <BodyText size={30} weight="semiBold" maxFontScale={MAX_HEADING_FONT_SCALE}>
        {formatDuration(t, totalMinutes * 60)}
      </BodyText>
      <View accessible role="img" aria-label={description} style={styles.plot}>
        {days.map(({ date, minutes }) => (
          <Fill key={date} gap={4}>
            {minutes > 0 && (
              <Caption size={15} maxFontScale={1} align="center">
                {minutes}
              </Caption>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: MIN_BAR_HEIGHT + minutes * heightPerMinute,
                  backgroundColor: minutes > 0 ? theme.accent : theme.raised,
                },
              ]}
            />
            <Caption size={15} maxFontScale={1} align="center" numberOfLines={1}>
              {formatDay(date, 'shortWeekday')}
            </Caption>
          </Fill>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PAGE_PADDING },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  plot: { flexDirection: 'row', alignItems: 'flex-end', marginTop: 8, marginHorizontal: -5 },
  bar: { marginHorizontal: 5, borderRadius: 5 },
});
