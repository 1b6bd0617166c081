import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { StatCell, StatPanelFrame } from '../../components/layout/StatPanel';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { formatDuration } from '../../locales/formatDuration';
import type { SessionOverview } from '../../model/sessionOverview';
import { Caption, RowTitle } from '../../theme/typography';

const MIN_SINGLE_ROW_WIDTH = 380;

interface SessionCountsProps {
  session: SessionOverview;
  /** Null omits the figure. */
  hintCount: number | null;
}

export function SessionCounts({ session, hintCount }: SessionCountsProps): ReactNode {
  const { playedCount, skippedCount, durationSeconds } = session;
  const t = useTranslate();
  const { formatInteger } = useFormatters();
  const isNarrow = useContentWidth() / useFontScale() < MIN_SINGLE_ROW_WIDTH;
  const stats = [
    { label: t('summary.played'), value: formatInteger(playedCount) },
    { label: t('summary.skipped'), value: formatInteger(skippedCount) },
    { label: t('summary.hintsUsed'), value: hintCount !== null && formatInteger(hintCount) },
    {
      label: t('summary.duration'),
      value: durationSeconds !== null && formatDuration(t, durationSeconds),
    },
  ].filter(stat => stat.value !== false);

  return (
    <StatPanelFrame>
      {stats.map(({ label, value }) => (
        <Cell key={label} accessible $hasTwoColumns={isNarrow && stats.length === 4}>
          <Caption size={15} align="center">
            {label}
          </Caption>
          <RowTitle weight="semiBold" align="center">
            {value}
          </RowTitle>
        </Cell>
      ))}
    </StatPanelFrame>
  );
}

const Cell = styled(StatCell)<{ $hasTwoColumns: boolean }>`
  min-width: ${({ $hasTwoColumns }) => ($hasTwoColumns ? 48 : 0)}%;
  padding: 2px 0;
`;
