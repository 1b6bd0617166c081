import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapLock } from '../../hooks/useTapLock';

const BLOCK_DURATION_MS = 250;

/**
 * Covers the screen for a moment after it gains focus or a dialog opens or closes. Otherwise the
 * second tap of a double tap would press whichever button appears under the finger.
 */
export function TapBlocker({ dialogId }: { dialogId: number | null }): ReactNode {
  const isFocused = useIsFocused();
  const isLocked = useTapLock(`${isFocused}:${dialogId}`, BLOCK_DURATION_MS);
  return (
    isLocked && <View testID="tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
