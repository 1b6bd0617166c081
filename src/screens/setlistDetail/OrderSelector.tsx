import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { MODE_ICONS } from '../../components/session/modeIcons';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { FooterSpace } from './useFooterSpace';

const ORDER_MODES = ['inOrder', 'shuffle', 'hard'] as const;

export type OrderMode = (typeof ORDER_MODES)[number];

const SEGMENT_FONT_SIZE = 18;
const TOTAL_SEGMENT_PADDING = 48;

interface OrderSelectorProps {
  mode: OrderMode;
  space: FooterSpace;
  onChange(mode: OrderMode): void;
}

/** Segments where a regular footer has room for them, and otherwise one menu button. */
export function OrderSelector({ mode, space, onChange }: OrderSelectorProps): ReactNode {
  const t = useTranslate();
  const { showMenu } = useDialogs();
  const title = t('setlistDetail.order');
  const options = ORDER_MODES.map(value => ({
    value,
    icon: MODE_ICONS[value],
    label: t(`modes.${value}`),
  }));
  const labelsWidth = space.measureLabel(
    options.map(option => option.label).join(''),
    SEGMENT_FONT_SIZE,
  );

  async function showOrderMenu(): Promise<void> {
    const items = options.map(({ value, label, icon }) => ({
      value,
      label,
      leading: <Icon name={icon} color="accent" />,
      isCurrent: value === mode,
    }));
    onChange((await showMenu({ title, items })) ?? mode);
  }

  if (space.variant === 'regular' && labelsWidth + TOTAL_SEGMENT_PADDING <= space.width) {
    return (
      <SegmentedControl
        label={title}
        options={options}
        selectedValue={mode}
        onSelect={onChange}
        trackColor="page"
      />
    );
  }
  return (
    <Button
      icon={MODE_ICONS[mode]}
      trailingIcon="menu-down"
      label={t(`modes.${mode}`)}
      aria-label={joinLabels(t(`modes.${mode}`), title)}
      isIconOnly={space.variant === 'compact'}
      onPress={showOrderMenu}
    />
  );
}
