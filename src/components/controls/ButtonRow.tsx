import { Children, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

/** Buttons that share a row, and stack when their labels do not fit. */
export function ButtonRow({ children, style }: ViewProps): ReactNode {
  return (
    <Container style={style}>
      {Children.map(children, child => child && <Cell>{child}</Cell>)}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

const Cell = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
