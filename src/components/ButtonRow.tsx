import { Children, type PropsWithChildren, type ReactNode } from 'react';
import styled from 'styled-components/native';

/** Buttons that share a row, and stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <Container>{Children.map(children, child => child && <Cell>{child}</Cell>)}</Container>;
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
