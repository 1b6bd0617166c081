import type { ReactNode } from 'react';
import { type AccessibilityActionInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { Touchable, type TouchableProps } from '../../components/controls/Touchable';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ListItem } from './listItems';
import { contentStyles, getItemHeight } from './rowLayout';

export interface DragProps {
  isDragging: boolean;
  /** The screen reader actions 'moveUp' and 'moveDown'. */
  moveActions: readonly AccessibilityActionInfo[];
  onDragStart(): void;
  onShift(item: ListItem, offset: number): void;
}

interface DraggableRowProps extends TouchableProps {
  item: ListItem;
  drag: DragProps;
  tint?: string;
}

/** A pressable row with a drag handle at its right. */
export function DraggableRow({
  item,
  drag,
  tint,
  ...touchableProps
}: DraggableRowProps): ReactNode {
  const { isDragging, moveActions, onDragStart, onShift } = drag;
  const theme = useTheme();
  const rowStyle = {
    height: getItemHeight(item.type, theme.fontScale),
    backgroundColor: isDragging ? theme.surface : theme.page,
    borderBottomColor: theme.line,
  };

  return (
    <View style={[styles.row, rowStyle]}>
      <Touchable
        {...touchableProps}
        accessibilityActions={moveActions}
        onAccessibilityAction={event =>
          onShift(item, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={[contentStyles[item.type], styles.content, { backgroundColor: tint }]}
      />
      <View
        testID="drag-handle"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onDragStart}
        style={[styles.handle, { backgroundColor: tint }]}
      >
        <Icon name="drag-vertical" size={26} color={isDragging ? 'accent' : 'muted'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  content: { flex: 1 },
  handle: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
