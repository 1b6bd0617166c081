import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Toast, useCurrentToast, useSetToast } from '../../contexts/ToastContext';
import { PAGE_PADDING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Notice } from './Notice';

function ToastNotice({ level, message, action }: Toast): ReactNode {
  const setToast = useSetToast();

  return (
    <View role="alert" style={!action && styles.untouchable}>
      <Notice level={level} message={message} isOutlined>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          />
        )}
      </Notice>
    </View>
  );
}

/**
 * Shows the current toast at the bottom of its parent, above `children`. Each screen has its own,
 * because a view outside the navigator would be behind an iOS modal.
 */
export function ToastOverlay({ children }: PropsWithChildren): ReactNode {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();

  return (
    <View testID="overlay" style={styles.overlay}>
      {toast && isFocused && <ToastNotice {...toast} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
    gap: 12,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
});
