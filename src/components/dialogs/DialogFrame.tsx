import { type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIncomingFileHold } from '../../navigation/useIncomingFileHold';
import { PANEL_RADIUS } from '../../theme/metrics';
import { FontScaleLimit } from '../layout/FontScaleLimit';

interface DialogFrameProps extends PropsWithChildren {
  title: string;
  placement: 'center' | 'bottom';
  onCancel(): void;
}

export const MAX_DIALOG_WIDTH = 600;
const MARGIN = 12;
/** Beyond this, one long word is wider than a dialog on a phone. */
const MAX_FONT_SCALE = 1.5;

export function DialogFrame({ title, placement, onCancel, children }: DialogFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  useAndroidBack(onCancel);
  useIncomingFileHold();

  const padding = {
    paddingTop: insets.top + MARGIN,
    paddingBottom: insets.bottom + MARGIN,
    paddingLeft: insets.left + MARGIN,
    paddingRight: insets.right + MARGIN,
  };

  return (
    <Animated.View entering={FadeIn.duration(100)} style={StyleSheet.absoluteFill}>
      <Scrim $isCentered={placement === 'center'} style={padding}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <Panel role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onCancel}>
          <FontScaleLimit maxFontScale={MAX_FONT_SCALE}>{children}</FontScaleLimit>
        </Panel>
      </Scrim>
    </Animated.View>
  );
}

const Scrim = styled.View<{ $isCentered: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: ${({ $isCentered }) => ($isCentered ? 'center' : 'flex-end')};
  background-color: ${({ theme }) => theme.scrim};
`;

const Panel = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: ${MAX_DIALOG_WIDTH}px;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.raised};
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.surface};
`;
