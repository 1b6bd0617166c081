import type { ReactNode } from 'react';
import { Bar } from 'react-native-progress';
import { useTheme } from 'styled-components/native';

import { useFormatters } from '../../contexts/TranslationContext';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/typography';

interface TaskProgressBarProps {
  label: string;
  fraction: number;
}

export function TaskProgressBar({ label, fraction }: TaskProgressBarProps): ReactNode {
  const theme = useTheme();
  const { formatPercent } = useFormatters();

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={10}
        borderWidth={0}
        borderRadius={5}
        color={theme.accent}
        unfilledColor={theme.raised}
      />
      <Caption align="right">{formatPercent(fraction)}</Caption>
    </Column>
  );
}
