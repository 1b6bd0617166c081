import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { joinLabels } from '../../locales/formatters';
import { Fill } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText, Caption } from '../../theme/typography';
import { Icon } from '../controls/Icon';
import { TouchableRow } from '../controls/Touchable';
import { ListDialog } from './ListDialog';

export interface MenuItem<Value> {
  value: Value;
  label: string;
  description?: string;
  /** An icon or a swatch. */
  leading?: ReactNode;
  isCurrent?: boolean;
}

export interface Menu<Value> {
  title: string;
  items: readonly MenuItem<Value>[];
}

interface MenuDialogProps<Value> extends Menu<Value> {
  onClose(value: Value | null): void;
}

const MAX_LANDSCAPE_ROW_COUNT = 4;

export function MenuDialog<Value>({ title, items, onClose }: MenuDialogProps<Value>): ReactNode {
  const columnCount = usePhoneLandscape() && items.length > MAX_LANDSCAPE_ROW_COUNT ? 2 : 1;

  return (
    <ListDialog
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      numColumns={columnCount}
      title={title}
      onCancel={() => onClose(null)}
      data={items}
      renderItem={({ item }) => (
        <TouchableRow
          aria-label={joinLabels(item.label, item.description)}
          accessibilityState={{ selected: item.isCurrent }}
          onPress={() => onClose(item.value)}
          style={columnCount === 2 && styles.halfRow}
        >
          {item.leading}
          <Fill>
            <BodyText weight="medium">{item.label}</BodyText>
            {item.description !== undefined && <Caption>{item.description}</Caption>}
          </Fill>
          {item.isCurrent && <Icon name="check" color="accent" />}
        </TouchableRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ halfRow: { width: '50%', minHeight: MIN_TARGET_SIZE } });
