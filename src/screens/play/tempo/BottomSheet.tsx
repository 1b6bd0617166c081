import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { TapBlocker } from '../../../components/dialogs/TapBlocker';
import { ToastOverlay } from '../../../components/layout/ToastOverlay';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { PAGE_PADDING } from '../../../theme/metrics';
import { ClosableHeader } from '../dialogs/ClosableHeader';

const ENTERING_ANIMATION = FadeIn.duration(100);

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A dialog with no scrim, so that the song and its beat bar stay readable above it. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const theme = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useAndroidBack(onClose);

  const sheetStyle = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: theme.surface,
    borderColor: theme.outline,
  };

  return (
    <Animated.View entering={ENTERING_ANIMATION} style={[styles.layer, { paddingTop: top }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {/* The sheet covers the place where Play shows its toasts. */}
      <View style={styles.toastArea}>
        <ToastOverlay />
      </View>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, sheetStyle]}
      >
        <ClosableHeader title={title} onClose={onClose} />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
      <TapBlocker dialogId={null} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  toastArea: { flex: 1, pointerEvents: 'none' },
  sheet: { flexShrink: 1, borderTopWidth: 1, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: 12 },
});
