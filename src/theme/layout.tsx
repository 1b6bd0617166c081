import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { MAX_CONTENT_WIDTH, PAGE_PADDING, PANEL_RADIUS, type Spacing } from './metrics';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Spacing;
}

// Fill, Row and Column occur in every list row, where a styled component costs too much.

export function Fill({ gap = 0, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.fill, { gap }, style]} />;
}

export function Row({ gap = 8, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.row, { gap }, style]} />;
}

export function Column({ gap = 8, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const PaddedColumn = styled(Column)`
  padding: ${PAGE_PADDING}px;
`;

export const ReadableColumn = styled.View`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
`;

export const Card = styled(Column)`
  padding: 12px 14px;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.surface};
`;
