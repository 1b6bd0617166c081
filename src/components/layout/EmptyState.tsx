import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';

import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { Column } from '../../theme/layout';
import { BodyText, Heading } from '../../theme/typography';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Fills a screen that has no content. `children` are the buttons for the next step. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const isLandscape = usePhoneLandscape();
  return (
    <CenteredScrollView>
      <Content>
        {illustration && !isLandscape && <Illustration aria-hidden>{illustration}</Illustration>}
        <Column>
          <Heading align="center">{title}</Heading>
          <BodyText color="muted" align="center">
            {message}
          </BodyText>
        </Column>
        {children && <Column>{children}</Column>}
      </Content>
    </CenteredScrollView>
  );
}

const CenteredScrollView = styled.ScrollView.attrs({
  contentContainerStyle: { flexGrow: 1, justifyContent: 'center' },
  keyboardShouldPersistTaps: 'handled',
})``;

const Content = styled.View`
  width: 100%;
  max-width: 440px;
  align-self: center;
  gap: 24px;
  padding: 16px 32px;
`;

const Illustration = styled.View`
  align-self: center;
`;
