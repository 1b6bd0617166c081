import styled from 'styled-components/native';

import type { SetlistColor } from '../../model/setlist';
import { CORNER_RADIUS } from '../../theme/metrics';

export const Swatch = styled.View<{ $color: SetlistColor; $size?: number }>`
  min-width: ${({ $size = 30 }) => $size}px;
  min-height: ${({ $size = 30 }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size = 30 }) => Math.min($size / 4, CORNER_RADIUS)}px;
  background-color: ${({ $color }) => $color};
`;
