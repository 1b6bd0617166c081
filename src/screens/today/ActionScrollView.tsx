import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Fill } from '../../theme/layout';
import { PAGE_PADDING } from '../../theme/metrics';

interface ActionScrollViewProps extends PropsWithChildren {
  list: ReactNode;
  action: ReactNode;
}

/**
 * Scrolls `list`, `action` and `children` in that order. If `list` would push `action` out of the
 * viewport, `action` is pinned to the bottom instead.
 */
export function ActionScrollView({ list, action, children }: ActionScrollViewProps): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [listHeight, setListHeight] = useState(0);
  const [actionHeight, setActionHeight] = useState(0);
  const isPinned = listHeight + actionHeight > viewportHeight;

  const actionBar = action && (
    <View
      onLayout={event => setActionHeight(Math.round(event.nativeEvent.layout.height))}
      style={styles.action}
    >
      {action}
    </View>
  );
  const inlineActionBar = !isPinned && actionBar;

  return (
    <Fill onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View
          onLayout={event => setListHeight(event.nativeEvent.layout.height)}
          style={!inlineActionBar && styles.spaced}
        >
          {list}
        </View>
        {inlineActionBar}
        {children}
      </ScrollView>
      {isPinned && actionBar}
    </Fill>
  );
}

const styles = StyleSheet.create({
  action: { paddingVertical: 12, paddingHorizontal: PAGE_PADDING },
  spaced: { marginBottom: 12 },
  content: { paddingBottom: 12 },
});
