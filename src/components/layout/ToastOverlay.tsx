import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentToast } from '../../contexts/ToastContext';
import { Notice } from './Notice';

/**
 * Shows the current toast at the bottom of its parent. Each screen has its own, because a view
 * outside the navigator would be behind an iOS modal.
 */
export function ToastOverlay(): ReactNode {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  return (
    <View role="alert" style={styles.overlay}>
      <Notice {...toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 16, right: 16, bottom: 12, pointerEvents: 'none' },
});
