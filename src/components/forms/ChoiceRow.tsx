import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { joinLabels } from '../../locales/formatters';
import { Fill } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText, Caption } from '../../theme/typography';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';

const CHOICE_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceIconProps {
  role: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
}

export function ChoiceIcon({ role, isChecked }: ChoiceIconProps): ReactNode {
  const { checked, unchecked } = CHOICE_ICONS[role];
  return (
    <Icon
      name={isChecked ? checked : unchecked}
      size={28}
      color={isChecked ? 'accent' : 'outline'}
    />
  );
}

interface ChoiceRowProps extends ChoiceIconProps {
  label: string;
  description?: string;
  trailing?: ReactNode;
  onPress(): void;
}

export function ChoiceRow({
  role,
  isChecked,
  label,
  description,
  trailing,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Target
      role={role}
      aria-label={joinLabels(label, description)}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <ChoiceIcon role={role} isChecked={isChecked} />
      <Fill>
        <BodyText weight="medium">{label}</BodyText>
        {description !== undefined && <Caption>{description}</Caption>}
      </Fill>
      {trailing}
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 6px 0;
`;
