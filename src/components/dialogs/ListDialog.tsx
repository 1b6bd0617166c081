import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { Fill, ListRow } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { LIST_BATCHING } from '../layout/listBatching';
import { OverflowIndicator } from '../layout/OverflowIndicator';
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
  const { hasMoreBelow, scrollProps } = useScrollOverflow();

  return (
    <DialogFrame title={title} placement="bottom" onCancel={onCancel}>
      <TitleRow>
        <Fill>
          <DialogTitle title={title} reservedWidth={MIN_TARGET_SIZE} />
        </Fill>
        <IconButton icon="close" label={t('common.close')} onPress={onCancel} />
      </TitleRow>
      <FlatList {...LIST_BATCHING} style={styles.list} {...listProps} {...scrollProps} />
      {hasMoreBelow && <OverflowIndicator />}
    </DialogFrame>
  );
}

const TitleRow = styled(ListRow)`
  padding: 4px 4px 4px 16px;
`;

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
