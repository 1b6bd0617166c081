import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...props }: IconButtonProps): ReactNode {
  return (
    <Target aria-label={label} {...props}>
      <Icon name={icon} size={26} />
    </Target>
  );
}

const Target = styled(Touchable)`
  width: ${MIN_TARGET_SIZE}px;
  height: ${MIN_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;
