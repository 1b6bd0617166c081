import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { StatCell, StatPanelFrame } from '../../components/layout/StatPanel';
import { useFitsInRow } from '../../components/layout/useFitsInRow';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { formatDuration } from '../../locales/formatDuration';
import type { SessionOverview } from '../../model/sessionOverview';
import { Caption, MAX_HEADING_FONT_SCALE, RowTitle } from '../../theme/typography';

const LABEL_FONT = { fontSize: 15, weight: 'regular' } as const;
const VALUE_FONT = { fontSize: 22, weight: 'semiBold' } as const;
/** The padding of the page and the panel, and the gaps between four cells. */
const ROW_SPACING = 80;

interface SessionCountsProps {
  session: SessionOverview;
  /** Null omits the figure. */
  hintCount: number | null;
}

export function SessionCounts({ session, hintCount }: SessionCountsProps): ReactNode {
  const { playedCount, skippedCount, durationSeconds } = session;
  const t = useTranslate();
  const { formatInteger } = useFormatters();
  const stats = [
    { label: t('summary.played'), value: formatInteger(playedCount) },
    { label: t('summary.skipped'), value: formatInteger(skippedCount) },
    { label: t('summary.hintsUsed'), value: hintCount !== null && formatInteger(hintCount) },
    {
      label: t('summary.duration'),
      value: durationSeconds !== null && formatDuration(t, durationSeconds),
    },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
  const isSingleRow = useFitsInRow(stats, LABEL_FONT, VALUE_FONT, ROW_SPACING);

  return (
    <StatPanelFrame>
      {stats.map(({ label, value }) => (
        <Cell key={label} accessible $hasTwoColumns={!isSingleRow}>
          <Caption size={LABEL_FONT.fontSize} maxFontScale={MAX_HEADING_FONT_SCALE} align="center">
            {label}
          </Caption>
          <RowTitle weight="semiBold" maxFontScale={MAX_HEADING_FONT_SCALE} align="center">
            {value}
          </RowTitle>
        </Cell>
      ))}
    </StatPanelFrame>
  );
}

// Not a percentage min-width, which Yoga resolves against the panel's parent.
const Cell = styled(StatCell)<{ $hasTwoColumns: boolean }>`
  width: ${({ $hasTwoColumns }) => ($hasTwoColumns ? '40%' : 'auto')};
  min-width: 0;
  padding: 2px 0;
`;
