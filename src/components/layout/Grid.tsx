import { Children, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

interface GridProps extends ViewProps {
  columnCount: number;
}

export function Grid({ columnCount, children, ...viewProps }: GridProps): ReactNode {
  return (
    <Container {...viewProps}>
      {Children.map(children, child => (
        <Cell $columnCount={columnCount}>{child}</Cell>
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: -4px;
`;

// Slightly below an equal share, so that float rounding cannot wrap the last column.
const Cell = styled.View<{ $columnCount: number }>`
  width: ${({ $columnCount }) => 99.9 / $columnCount}%;
  padding: 4px;
`;
