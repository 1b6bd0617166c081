import styled, { css } from 'styled-components/native';

import { CORNER_RADIUS, MAX_CONTENT_WIDTH, PAGE_PADDING, type Spacing } from './metrics';
import type { ColorToken } from './palettes';

export const Fill = styled.View`
  flex: 1;
`;

export const Row = styled.View<{ $gap?: Spacing }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const Column = styled.View<{ $gap?: Spacing }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const PaddedColumn = styled(Column)`
  padding: ${PAGE_PADDING}px;
`;

export const ReadableColumn = styled.View`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
`;

export const OutlinedBox = styled.View<{ $color: ColorToken }>`
  padding: 8px 12px;
  border: 2px solid ${({ theme, $color }) => theme[$color]};
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.page};
`;

export const listRowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 8px 16px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.line};
`;

export const ListRow = styled.View`
  ${listRowStyle}
`;
