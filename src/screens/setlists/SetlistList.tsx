import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { FLOATING_BUTTON_CLEARANCE } from '../../components/controls/FloatingButton';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { ResumeBanner } from '../../components/session/ResumeBanner';
import { useSetlistMenu } from '../../components/setlist/useSetlistMenu';
import { useActiveSession } from '../../queries/useActiveSession';
import { countInitialRows } from './countInitialRows';
import { PastGigsToggle } from './PastGigsToggle';
import { SetlistRow } from './SetlistRow';
import { type HomeItem, useHomeItems } from './useHomeItems';
import { useScrollToItem } from './useScrollToItem';

export function SetlistList(): ReactNode {
  const showSetlistMenu = useLatestCallback(useSetlistMenu());
  const activeSession = useActiveSession();
  const { items, addedSetlistId, loadMoreItems, setIsPastExpanded } = useHomeItems();
  const screenHeight = useSafeAreaFrame().height;
  const listRef = useRef<FlatList<HomeItem>>(null);
  const retryScroll = useScrollToItem(listRef, items, addedSetlistId);

  function renderItem({ item }: ListRenderItemInfo<HomeItem>): ReactElement {
    return item.type === 'setlist' ? (
      <SetlistRow
        setlist={item.setlist}
        countdownDays={item.countdownDays}
        onLongPress={showSetlistMenu}
      />
    ) : (
      <PastGigsToggle
        pastCount={item.pastCount}
        isExpanded={item.isExpanded}
        onChange={setIsPastExpanded}
      />
    );
  }

  return (
    <FlatList
      {...LIST_BATCHING}
      initialNumToRender={countInitialRows(items, screenHeight)}
      ref={listRef}
      testID="setlist-list"
      data={items}
      renderItem={renderItem}
      onEndReached={loadMoreItems}
      onScrollToIndexFailed={retryScroll}
      ListHeaderComponent={activeSession && <ResumeBanner session={activeSession} />}
      contentContainerStyle={addedSetlistId === null ? styles.aboveButton : styles.aboveToast}
    />
  );
}

const TOAST_CLEARANCE = 96;

const styles = StyleSheet.create({
  aboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  // The toast that confirms an added setlist must not cover its row.
  aboveToast: { paddingBottom: FLOATING_BUTTON_CLEARANCE + TOAST_CLEARANCE },
});
