import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const isNarrow = useNarrowLayout();

  return (
    <Group role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'page' : 'ink';
        return (
          <Segment
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            $isSelected={isSelected}
          >
            {option.icon && !isNarrow && <Icon name={option.icon} size={20} color={color} />}
            <BodyText $size={18} $weight="medium" $color={color} $align="center">
              {option.label}
            </BodyText>
          </Segment>
        );
      })}
    </Group>
  );
}

const Group = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  overflow: hidden;
  border: 2px solid ${({ theme }) => theme.outline};
  border-radius: ${CORNER_RADIUS}px;
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: ${MIN_TARGET_SIZE}px;
  max-width: 100%;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 4px 6px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.ink : 'transparent')};
`;
