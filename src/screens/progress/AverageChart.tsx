import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { getLocalDate } from '../../model/localDate';
import { isFullRun, type SessionOverview } from '../../model/sessionOverview';
import { usePracticeCalendar } from '../../queries/usePracticeCalendar';
import { Card, Row, WrappingRow } from '../../theme/layout';
import { BodyText, Caption, FieldLabel, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { ChartPlot } from './ChartPlot';
import { createChartSeries } from './chartSeries';

/** `sessions` are newest first. */
export function AverageChart({ sessions }: { sessions: readonly SessionOverview[] }): ReactNode {
  const t = useTranslate();
  const { formatAverage, formatDate } = useFormatters();
  const { tomorrow } = usePracticeCalendar();
  const scoredSessions = sessions.filter(session => session.averageScore !== null).reverse();
  const title = <FieldLabel role="heading">{t('progress.chartTitle')}</FieldLabel>;
  if (scoredSessions.length === 0) {
    return (
      <Card gap={4}>
        {title}
        <Caption>{t('progress.chartEmpty')}</Caption>
      </Card>
    );
  }

  const series = createChartSeries(scoredSessions);
  const averages = scoredSessions.filter(isFullRun).map(session => session.averageScore);
  const trend =
    averages.length === 0
      ? t('progress.noFullRun')
      : t('progress.trend', {
          count: averages.length,
          first: formatAverage(averages.at(0)!),
          last: formatAverage(averages.at(-1)!),
        });
  // A session dated after tomorrow was recorded under a wrong clock.
  const axisLabels = [scoredSessions.at(0)!, scoredSessions.at(-1)!].map(({ startedAt }) =>
    getLocalDate(new Date(startedAt)) > tomorrow ? '' : formatDate(startedAt),
  );
  const dates = [...new Set(axisLabels)];

  return (
    <Card gap={4}>
      {title}
      <BodyText size={18} weight="medium" maxFontScale={MAX_HEADING_FONT_SCALE} aria-hidden>
        {trend}
      </BodyText>
      <View accessible role="img" aria-label={trend}>
        <ChartPlot {...series} />
        <DateAxis $isSingleDate={dates.length === 1}>
          {dates.map(date => (
            <Caption key={date} size={15}>
              {date}
            </Caption>
          ))}
        </DateAxis>
      </View>
      {series.partialPoints.length > 0 && (
        <Legend aria-hidden>
          <LegendItem gap={4}>
            <Icon name="circle" size={12} color="accent" />
            <Caption size={15}>{t('progress.fullSessions')}</Caption>
          </LegendItem>
          <LegendItem gap={4}>
            <Icon name="rhombus-outline" size={14} color="outline" />
            <Caption size={15}>{t('progress.partialSessions')}</Caption>
          </LegendItem>
        </Legend>
      )}
      {series.isAggregated && (
        <Caption size={15} align="center">
          {t('progress.aggregated')}
        </Caption>
      )}
    </Card>
  );
}

const DateAxis = styled(Row)<{ $isSingleDate: boolean }>`
  justify-content: ${({ $isSingleDate }) => ($isSingleDate ? 'center' : 'space-between')};
  padding-left: 16px;
`;

const Legend = styled(WrappingRow)`
  justify-content: center;
  row-gap: 0;
  column-gap: 16px;
`;

const LegendItem = styled(Row)`
  max-width: 100%;
`;
