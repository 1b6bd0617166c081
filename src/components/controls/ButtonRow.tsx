import { Children, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

interface ButtonRowProps extends ViewProps {
  /** Gives each button a row of its own. */
  isStacked?: boolean;
}

/** Buttons that share a row, and stack when their labels do not fit. */
export function ButtonRow({ isStacked, children, style }: ButtonRowProps): ReactNode {
  return (
    <Container style={style}>
      {Children.map(children, child => child && <Cell $isStacked={isStacked}>{child}</Cell>)}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

const Cell = styled.View<{ $isStacked?: boolean }>`
  flex-grow: 1;
  width: ${({ $isStacked }) => ($isStacked ? '100%' : 'auto')};
  max-width: 100%;
`;
