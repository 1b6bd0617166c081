import { Children, type PropsWithChildren, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { Column, Row } from '../../theme/layout';

const LINE_WIDTHS = [130, 96, 114];

/** Draws up to three list rows. Each of `children` is a row's leading marker. */
export function ListIllustration({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap={12}>
      {Children.map(children, (marker, index) => (
        <Row gap={12}>
          {marker}
          <TextLine style={{ width: LINE_WIDTHS[index] }} />
        </Row>
      ))}
    </Column>
  );
}

export const TextLine = styled.View`
  height: 12px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.raised};
`;
