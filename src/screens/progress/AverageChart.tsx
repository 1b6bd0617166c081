import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { Notice } from '../../components/layout/Notice';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { SessionOverview } from '../../model/progress';
import { Row, WrappingRow } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { ChartPlot } from './ChartPlot';
import { createChartSeries } from './chartSeries';

/** `sessions` are newest first. */
export function AverageChart({ sessions }: { sessions: readonly SessionOverview[] }): ReactNode {
  const t = useTranslate();
  const { formatAverage, formatDate } = useFormatters();
  const scoredSessions = sessions.filter(session => session.averageScore !== null).reverse();
  const series = createChartSeries(scoredSessions);
  const oldest = scoredSessions.at(0);
  const newest = scoredSessions.at(-1);
  if (!oldest || !newest) {
    return (
      <>
        <View aria-hidden>
          <ChartPlot {...series} />
        </View>
        <Notice level="info" message={t('progress.chartEmpty')} />
      </>
    );
  }

  const dates = [...new Set([formatDate(oldest.startedAt), formatDate(newest.startedAt)])];
  const description = t('progress.chartSpoken', {
    count: scoredSessions.length,
    first: formatAverage(oldest.averageScore),
    last: formatAverage(newest.averageScore),
  });

  return (
    <>
      <View accessible role="img" aria-label={description}>
        <ChartPlot {...series} />
        <DateAxis $isSingleDate={dates.length === 1}>
          {dates.map(date => (
            <Caption key={date}>{date}</Caption>
          ))}
        </DateAxis>
      </View>
      <Legend aria-hidden>
        <Row gap={4}>
          <Icon name="circle" size={12} color="accent" />
          <Caption>{t('progress.fullSessions')}</Caption>
        </Row>
        <Row gap={4}>
          <Icon name="rhombus-outline" size={14} color="warning" />
          <Caption>{t('progress.retrySessions')}</Caption>
        </Row>
        {series.isAggregated && <Caption align="center">{t('progress.aggregated')}</Caption>}
      </Legend>
    </>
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
