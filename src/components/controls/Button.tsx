import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'filled' | 'accent' | 'neutral' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, Record<'border' | 'icon' | 'label', ColorToken>> = {
  filled: { border: 'accent', icon: 'onAccent', label: 'onAccent' },
  accent: { border: 'accent', icon: 'accent', label: 'ink' },
  neutral: { border: 'outline', icon: 'ink', label: 'ink' },
  danger: { border: 'danger', icon: 'danger', label: 'ink' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows only the icon; `label` remains the accessible name. */
  isIconOnly?: boolean;
  isBusy?: boolean;
  fontSize?: number;
}

export function Button({
  label,
  variant = 'neutral',
  icon,
  trailingIcon,
  isIconOnly,
  isBusy,
  isLocked,
  fontSize = 18,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const colors = VARIANT_COLORS[variant];
  const iconSize = Math.max(fontSize + 2, 24);

  return (
    <ButtonFrame
      aria-label={label}
      aria-busy={isBusy}
      isLocked={isLocked || isBusy}
      $variant={variant}
      {...props}
    >
      {isBusy && <ActivityIndicator color={theme[colors.icon]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={colors.icon} />}
      {!isIconOnly && (
        <BodyText
          $size={fontSize}
          $weight={variant === 'filled' ? 'semiBold' : 'medium'}
          $color={colors.label}
          $align="center"
        >
          {label}
        </BodyText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={colors.icon} />}
    </ButtonFrame>
  );
}

export const ButtonFrame = styled(Touchable)<{ $variant: ButtonVariant }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 4px 10px;
  border: 2px solid ${({ theme, $variant }) => theme[VARIANT_COLORS[$variant].border]};
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme, $variant }) =>
    $variant === 'filled' ? theme.accent : 'transparent'};
`;

/** A screen's main action. */
export const PrimaryButton = styled(Button).attrs({ variant: 'filled', fontSize: 21 })`
  min-height: 56px;
`;
