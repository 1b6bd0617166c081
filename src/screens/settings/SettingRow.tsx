import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { ItemLabel, type ItemLabelProps } from '../../components/layout/GroupedList';
import { Row, WrappingRow } from '../../theme/layout';

/** A label with its controls, which wrap below it when both do not fit in one row. */
export function SettingRow({
  label,
  description,
  children,
  ...viewProps
}: ItemLabelProps & ViewProps): ReactNode {
  return (
    <WrappingRow {...viewProps}>
      <ItemLabel label={label} description={description} />
      <Row style={styles.controls}>{children}</Row>
    </WrappingRow>
  );
}

// Yoga gives a row's only flexible child a flex basis of 0, so the row would never wrap.
const styles = StyleSheet.create({ controls: { flexShrink: 1 } });
