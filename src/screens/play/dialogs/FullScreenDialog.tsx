import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { ReadableColumn } from '../../../theme/layout';
import { UnscaledThemeProvider } from '../PlayThemeProvider';
import { SafePage } from '../SafePage';
import { ClosableHeader } from './ClosableHeader';

interface FullScreenDialogProps extends PropsWithChildren {
  title: string;
  headerButton?: ReactNode;
  onCancel(): void;
}

/** At Play's text size, titles need the whole width of a phone. */
export function FullScreenDialog({
  title,
  headerButton,
  onCancel,
  children,
}: FullScreenDialogProps): ReactNode {
  useAndroidBack(onCancel);

  return (
    <UnscaledThemeProvider>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <SafePage role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onCancel}>
          <ReadableColumn style={styles.content}>
            <ClosableHeader title={title} onClose={onCancel}>
              {headerButton}
            </ClosableHeader>
            {children}
          </ReadableColumn>
        </SafePage>
      </KeyboardAvoidingView>
    </UnscaledThemeProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
