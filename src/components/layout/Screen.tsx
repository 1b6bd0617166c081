import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { Fill, ReadableColumn } from '../../theme/layout';
import { ToastOverlay } from './ToastOverlay';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Buttons that stay in view: below the content, or beside it on a phone in landscape. */
  footer?: ReactNode;
}

/** The frame of every screen except Play. It avoids the system bars and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLandscape = usePhoneLandscape();
  const bottomInset = useKeyboardVisible() ? 0 : insets.bottom;
  const hasSideFooter = Boolean(footer) && isLandscape;
  const hasBottomFooter = Boolean(footer) && !isLandscape;

  const contentInsets = {
    paddingLeft: insets.left,
    paddingRight: hasSideFooter ? 0 : insets.right,
    paddingBottom: hasBottomFooter ? 0 : bottomInset,
  };
  const footerInsets = { paddingRight: insets.right, paddingBottom: bottomInset };

  return (
    // "padding" on Android too: an edge-to-edge window does not resize for the keyboard.
    <Page behavior="padding">
      <Body $isRow={isLandscape}>
        <Fill>
          {header}
          <Fill style={contentInsets}>
            <Content>
              {children}
              <ToastOverlay />
            </Content>
          </Fill>
        </Fill>
        {hasBottomFooter && (
          <FooterPanel style={footerInsets}>
            <FooterContent>{footer}</FooterContent>
          </FooterPanel>
        )}
        {hasSideFooter && (
          <SidePanel style={footerInsets}>
            <SideScrollView>
              <FooterContent>{footer}</FooterContent>
            </SideScrollView>
          </SidePanel>
        )}
      </Body>
    </Page>
  );
}

const Page = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
`;

const Body = styled(Fill)<{ $isRow: boolean }>`
  flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
`;

const Content = styled(ReadableColumn)`
  flex: 1;
`;

const FooterPanel = styled.View`
  background-color: ${({ theme }) => theme.surface};
`;

const SidePanel = styled(FooterPanel)`
  width: 42%;
  border-left-width: 1px;
  border-left-color: ${({ theme }) => theme.line};
`;

const SideScrollView = styled.ScrollView.attrs({
  contentContainerStyle: { flexGrow: 1, justifyContent: 'flex-end' },
  keyboardShouldPersistTaps: 'handled',
  alwaysBounceVertical: false,
})``;

const FooterContent = styled(ReadableColumn)`
  gap: 8px;
  padding: 12px 16px;
`;
