import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../../components/controls/Icon';
import { useTranslate } from '../../../contexts/TranslationContext';
import { BodyText } from '../../../theme/typography';
import { StepTouchable } from './StepTouchable';

interface StepButtonProps {
  direction: 'back' | 'next';
  /** 'plain' has no fill, and aligns with its side of the screen. */
  variant?: 'filled' | 'neutral' | 'plain';
  fontSize: number;
  isIconOnly?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function StepButton({
  direction,
  variant = 'neutral',
  fontSize,
  isIconOnly,
  ...props
}: StepButtonProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const isFilled = variant === 'filled';
  const label = direction === 'back' ? t('common.back') : t('play.next');
  const color = isFilled ? 'onAccent' : 'ink';
  const fillStyle = { backgroundColor: isFilled ? theme.accent : theme.raised };

  return (
    <StepTouchable
      {...props}
      label={label}
      contentStyle={variant === 'plain' ? styles[direction] : fillStyle}
    >
      {direction === 'back' && <Icon name="chevron-left" size={fontSize + 4} color={color} />}
      {!isIconOnly && (
        <BodyText size={fontSize} weight={isFilled ? 'semiBold' : 'medium'} color={color}>
          {label}
        </BodyText>
      )}
      {direction === 'next' && <Icon name="chevron-right" size={fontSize + 4} color={color} />}
    </StepTouchable>
  );
}

const styles = StyleSheet.create({
  back: { justifyContent: 'flex-start' },
  next: { justifyContent: 'flex-end' },
});
