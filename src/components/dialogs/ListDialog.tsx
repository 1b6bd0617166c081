import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { Fill } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { LIST_BATCHING } from '../layout/listBatching';
import { OverflowIndicator } from '../layout/OverflowIndicator';
import { useListRowStyle } from '../layout/useListRowStyle';
import { DialogFrame } from './DialogFrame';
import { DialogTitle } from './DialogTitle';

interface ListDialogProps<Item> extends FlatListProps<Item> {
  title: string;
  onCancel(): void;
}

export function ListDialog<Item>({
  title,
  onCancel,
  ...listProps
}: ListDialogProps<Item>): ReactNode {
  const t = useTranslate();
  const rowStyle = useListRowStyle();
  const { hasMoreBelow, scrollProps } = useScrollOverflow();

  return (
    <DialogFrame title={title} placement="bottom" onCancel={onCancel}>
      <View style={[rowStyle, styles.titleRow]}>
        <Fill>
          <DialogTitle title={title} reservedWidth={MIN_TARGET_SIZE} />
        </Fill>
        <IconButton icon="close" label={t('common.close')} onPress={onCancel} />
      </View>
      <FlatList {...LIST_BATCHING} style={styles.list} {...listProps} {...scrollProps} />
      {hasMoreBelow && <OverflowIndicator />}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingVertical: 4, paddingRight: 4 },
  list: { flexGrow: 0 },
});
