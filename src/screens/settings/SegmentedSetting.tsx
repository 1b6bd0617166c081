import type { PropsWithChildren, ReactNode } from 'react';

import {
  SegmentedControl,
  type SegmentedControlProps,
} from '../../components/forms/SegmentedControl';
import { GroupedListItem, ItemLabel } from '../../components/layout/GroupedList';

/** `children` show the effect of the selected option. */
export function SegmentedSetting<Value>({
  children,
  ...controlProps
}: PropsWithChildren<SegmentedControlProps<Value>>): ReactNode {
  return (
    <GroupedListItem>
      <ItemLabel label={controlProps.label} />
      <SegmentedControl {...controlProps} trackColor="page" />
      {children}
    </GroupedListItem>
  );
}
