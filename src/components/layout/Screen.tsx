import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { Fill, ReadableColumn } from '../../theme/layout';
import { getMinListHeight, PAGE_PADDING } from '../../theme/metrics';
import { ReservedEdge } from './ReservedEdge';
import { ToastOverlay } from './ToastOverlay';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Buttons that stay in view: below the content, or beside it on a phone in landscape. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

export const SIDE_FOOTER_WIDTH_RATIO = 0.38;

/** The frame of every screen except Play. It avoids the system bars and the keyboard. */
export function Screen({ header, footer, floatingButton, children }: ScreenProps): ReactNode {
  const theme = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isLandscape = usePhoneLandscape();
  const isKeyboardVisible = useKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const hasSideFooter = Boolean(footer) && isLandscape;
  const hasBottomFooter = Boolean(footer) && !isLandscape;
  const sideFooterWidth = Math.round(frame.width * SIDE_FOOTER_WIDTH_RATIO);
  const contentStyle = {
    paddingLeft: insets.left,
    paddingRight: hasSideFooter ? 0 : insets.right,
    paddingBottom: hasBottomFooter ? 0 : bottomInset,
    // The content grows from this height. A footer that would leave less scrolls instead.
    height:
      hasBottomFooter && !isKeyboardVisible ? getMinListHeight(frame.height, theme.fontScale) : 0,
  };
  const footerStyle = [
    { backgroundColor: theme.surface, paddingRight: insets.right, paddingBottom: bottomInset },
    hasSideFooter
      ? { width: sideFooterWidth + insets.right, paddingTop: insets.top }
      : styles.bottomFooter,
  ];

  return (
    // "padding" on Android too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: theme.page }]}>
      <Fill style={isLandscape && styles.row}>
        <View style={isLandscape ? styles.fill : styles.growing}>
          <ReservedEdge edge={hasSideFooter ? 'right' : null} width={sideFooterWidth}>
            {header}
            <View testID="screen-content" style={[styles.growing, contentStyle]}>
              <ReadableColumn style={styles.fill}>
                {children}
                <ToastOverlay>{floatingButton}</ToastOverlay>
              </ReadableColumn>
            </View>
          </ReservedEdge>
        </View>
        {Boolean(footer) && (
          <View style={footerStyle}>
            <ScrollView
              contentContainerStyle={styles.footerScroll}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              persistentScrollbar
            >
              <ReadableColumn style={styles.footerContent}>{footer}</ReadableColumn>
            </ScrollView>
          </View>
        )}
      </Fill>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  bottomFooter: { flexShrink: 1 },
  footerScroll: { flexGrow: 1, justifyContent: 'flex-end' },
  footerContent: { gap: 8, paddingVertical: 10, paddingHorizontal: PAGE_PADDING },
});
