import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useFormatters } from '../../contexts/TranslationContext';
import { PANEL_RADIUS } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { BodyText, Caption } from '../../theme/typography';

interface Stat {
  label: string;
  count: number;
  color?: ColorToken;
}

export function StatPanel({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { formatInteger } = useFormatters();
  return (
    <StatPanelFrame>
      {stats.map(({ label, count, color }) => (
        <StatCell key={label} accessible>
          <Caption align="center">{label}</Caption>
          <BodyText size={26} weight="semiBold" color={color}>
            {formatInteger(count)}
          </BodyText>
        </StatCell>
      ))}
    </StatPanelFrame>
  );
}

export const StatPanelFrame = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 8px;
  padding: 6px 8px;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.surface};
`;

export const StatCell = styled.View`
  flex-grow: 1;
  min-width: 26%;
  max-width: 100%;
  align-items: center;
  justify-content: center;
`;
