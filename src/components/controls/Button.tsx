import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface VariantColors {
  fill?: ColorToken;
  border?: ColorToken;
  icon: ColorToken;
  label: ColorToken;
}

/**
 * 'filled' is a screen's main action and 'accent' its second. 'selected' is the state of a toggle or
 * of a chosen option. Other buttons are 'neutral'.
 */
export type ButtonVariant = 'filled' | 'accent' | 'selected' | 'neutral' | 'plain' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  filled: { fill: 'accent', icon: 'onAccent', label: 'onAccent' },
  accent: { border: 'accent', icon: 'ink', label: 'ink' },
  selected: { fill: 'accentTint', border: 'accent', icon: 'ink', label: 'ink' },
  neutral: { fill: 'raised', icon: 'ink', label: 'ink' },
  plain: { icon: 'ink', label: 'ink' },
  danger: { border: 'danger', icon: 'danger', label: 'ink' },
};

interface ButtonFrameProps extends TouchableProps {
  variant: ButtonVariant;
}

/** The shape and colours of a button, for custom content. */
export function ButtonFrame({ variant, style, ...props }: ButtonFrameProps): ReactNode {
  const theme = useTheme();
  const { fill, border } = VARIANT_COLORS[variant];
  const colors = {
    backgroundColor: fill ? theme[fill] : 'transparent',
    borderColor: border ? theme[border] : 'transparent',
  };
  return <Touchable {...props} style={[styles.frame, colors, style]} />;
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  iconColor?: ColorToken;
  trailingIcon?: IconName;
  /** Shows only the icon; `label` remains the accessible name. */
  isIconOnly?: boolean;
  isBusy?: boolean;
  fontSize?: number;
}

/** Beyond this, one long word of a label is wider than a small phone. */
export const MAX_BUTTON_FONT_SCALE = 1.5;

export function Button({
  label,
  variant = 'neutral',
  icon,
  iconColor,
  trailingIcon,
  isIconOnly,
  isBusy,
  isLocked,
  fontSize = 18,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const colors = VARIANT_COLORS[variant];
  const iconSize = Math.max(fontSize + 2, 22);

  return (
    <ButtonFrame
      aria-label={label}
      aria-busy={isBusy}
      isLocked={isLocked || isBusy}
      variant={variant}
      {...props}
    >
      {isBusy && <ActivityIndicator color={theme[colors.icon]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={iconColor ?? colors.icon} />}
      {!isIconOnly && (
        <BodyText
          size={fontSize}
          maxFontScale={MAX_BUTTON_FONT_SCALE}
          weight={variant === 'filled' ? 'semiBold' : 'medium'}
          color={colors.label}
          align="center"
        >
          {label}
        </BodyText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={colors.icon} />}
    </ButtonFrame>
  );
}

/** A screen's main action. */
export function PrimaryButton({ style, ...props }: ButtonProps): ReactNode {
  return <Button variant="filled" fontSize={21} {...props} style={[styles.primary, style]} />;
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
  },
  primary: { minHeight: 52 },
});
