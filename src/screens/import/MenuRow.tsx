import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { TouchableRow } from '../../components/controls/Touchable';
import type { MenuItem } from '../../components/dialogs/MenuDialog';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { joinLabels } from '../../locales/formatters';
import { Row } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';

interface MenuRowProps<Value> {
  title: string;
  description?: string;
  value: Value;
  items: readonly MenuItem<Value>[];
  onChange(value: Value): void;
}

/** Shows the label of the current `value`, and opens a menu of all `items`. */
export function MenuRow<Value>({
  title,
  description,
  value,
  items,
  onChange,
}: MenuRowProps<Value>): ReactNode {
  const { showMenu } = useDialogs();
  const valueLabel = items.find(item => item.value === value)?.label;

  async function chooseValue(): Promise<void> {
    // The menu resolves to the item, because a value can be null, which also means cancelled.
    const chosenItem = await showMenu({
      title,
      items: items.map(item => ({ ...item, value: item, isCurrent: item.value === value })),
    });
    if (chosenItem) {
      onChange(chosenItem.value);
    }
  }

  return (
    <Target aria-label={joinLabels(title, description, valueLabel)} onPress={chooseValue}>
      <Labels>
        <BodyText numberOfLines={2}>{title}</BodyText>
        {Boolean(description) && <Caption numberOfLines={1}>{description}</Caption>}
      </Labels>
      <ValueRow gap={4}>
        <Caption weight="semiBold" color={value === null ? 'muted' : 'accent'}>
          {valueLabel}
        </Caption>
        <Icon name="chevron-down" />
      </ValueRow>
    </Target>
  );
}

const Target = styled(TouchableRow)`
  flex-wrap: wrap;
  align-content: center;
  gap: 4px;
  padding: 8px 0;
`;

const Labels = styled.View`
  flex: 1;
  min-width: 50%;
`;

const ValueRow = styled(Row)`
  max-width: 100%;
`;
