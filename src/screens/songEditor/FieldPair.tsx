import { Children, type PropsWithChildren, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { WrappingRow } from '../../theme/layout';

/** Two fields in one row. With large system fonts, each takes a row of its own. */
export function FieldPair({ children }: PropsWithChildren): ReactNode {
  return (
    <TopAlignedRow>
      {Children.map(children, child => (
        <Cell>{child}</Cell>
      ))}
    </TopAlignedRow>
  );
}

const TopAlignedRow = styled(WrappingRow)`
  align-items: flex-start;
`;

// Not flex-basis: Yoga keeps a view's first flex basis when the font scale changes.
const Cell = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  width: ${({ theme }) => 136 * theme.fontScale}px;
`;
