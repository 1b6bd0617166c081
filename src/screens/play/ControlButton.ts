import styled from 'styled-components/native';

import { Button } from '../../components/Button';

export const ControlButton = styled(Button).attrs({ fontSize: 28 })<{ $flex?: number }>`
  flex: ${({ $flex = 1 }) => $flex};
  gap: 4px;
  min-height: ${({ isIconOnly }) => (isIconOnly ? 48 : 56)}px;
  padding: 4px;
`;
