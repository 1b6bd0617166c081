// Plain components, because every screen and list row has them and a styled one costs too much.
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { MAX_CONTENT_WIDTH, PAGE_PADDING, PANEL_RADIUS, type Spacing } from './metrics';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Spacing;
}

export function Fill({ gap = 0, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.fill, { gap }, style]} />;
}

export function Row({ gap = 8, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[styles.row, { gap }, style]} />;
}

export function Column({ gap = 8, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap }, style]} />;
}

export function WrappingRow({ style, ...props }: StackProps): ReactNode {
  return <Row {...props} style={[styles.wrapping, style]} />;
}

export function PaddedColumn({ style, ...props }: StackProps): ReactNode {
  return <Column {...props} style={[styles.padded, style]} />;
}

export function ReadableColumn({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.readable, style]} />;
}

export function Card({ style, ...props }: StackProps): ReactNode {
  const theme = useTheme();
  return <Column {...props} style={[styles.card, { backgroundColor: theme.surface }, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  padded: { padding: PAGE_PADDING },
  readable: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  card: { paddingVertical: 12, paddingHorizontal: 14, borderRadius: PANEL_RADIUS },
});
