import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../../components/controls/Button';
import { useTranslate } from '../../../contexts/TranslationContext';

interface StepButtonProps extends Omit<ButtonProps, 'label'> {
  direction: 'back' | 'next';
}

export function StepButton({ direction, style, ...props }: StepButtonProps): ReactNode {
  const t = useTranslate();
  const content =
    direction === 'back'
      ? ({ label: t('common.back'), icon: 'chevron-left' } as const)
      : ({ label: t('play.next'), trailingIcon: 'chevron-right' } as const);
  return <Button {...content} {...props} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: { gap: 2, paddingVertical: 0, paddingHorizontal: 0, borderWidth: 0 },
});
