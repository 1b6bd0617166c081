import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorToken } from '../../theme/palettes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ name, size = 24, color = 'ink' }: IconProps): ReactNode {
  const theme = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={theme[color]} aria-hidden />;
}
