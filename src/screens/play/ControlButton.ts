import styled from 'styled-components/native';

import { Button } from '../../components/controls/Button';

export const ControlButton = styled(Button).attrs({ fontSize: 28 })`
  gap: 4px;
  min-height: ${({ isIconOnly }) => (isIconOnly ? 48 : 56)}px;
  padding: 4px;
`;
