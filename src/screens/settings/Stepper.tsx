import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/controls/Button';
import { useTranslate } from '../../contexts/TranslationContext';
import { BodyText } from '../../theme/typography';
import { SettingRow } from './SettingRow';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const t = useTranslate();
  const accessibilityValue = { text: String(value) };

  return (
    <SettingRow role="group" aria-label={label} label={label}>
      <Button
        icon="minus"
        isIconOnly
        label={t('settings.decrease', { label })}
        accessibilityValue={accessibilityValue}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <ValueText size={24} weight="semiBold" align="center">
        {value}
      </ValueText>
      <Button
        icon="plus"
        isIconOnly
        label={t('settings.increase', { label })}
        accessibilityValue={accessibilityValue}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </SettingRow>
  );
}

const ValueText = styled(BodyText)`
  min-width: 32px;
`;
