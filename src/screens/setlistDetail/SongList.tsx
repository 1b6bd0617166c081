import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useHasPainted } from '../../hooks/useHasPainted';
import type { SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import type { DragProps } from './DraggableRow';
import { DraggableSongList } from './DraggableSongList';
import { ListActions } from './ListActions';
import type { ListItem } from './listItems';
import { ListPreview } from './ListPreview';
import { NoSongs } from './NoSongs';
import { SectionRow } from './SectionRow';
import { SetlistResumeBanner } from './SetlistResumeBanner';
import { SongRow } from './SongRow';
import { useItemOrder } from './useItemOrder';
import type { SectionActions } from './useSectionActions';
import type { SongSelection } from './useSongSelection';

interface SongListProps {
  setlist: SetlistOverview;
  selection: SongSelection;
  sectionActions: SectionActions;
}

export function SongList({ setlist, selection, sectionActions }: SongListProps): ReactNode {
  const { id: setlistId, color } = setlist;
  const { selectedIds, selectSongs, toggleSong } = selection;
  const hasPainted = useHasPainted();
  const navigation = useStackNavigation();
  const { items, failureCount, shiftItem, handleDragEnd } = useItemOrder(setlistId);
  const showSectionMenu = useLatestCallback(sectionActions.showSectionMenu);
  const handleSongPress = useLatestCallback((songId: string) =>
    selectedIds ? toggleSong(songId) : navigation.navigate('SongEditor', { setlistId, songId }),
  );

  function renderRow(item: ListItem, drag: DragProps): ReactNode {
    return item.type === 'section' ? (
      <SectionRow item={item} drag={drag} color={color} onPress={showSectionMenu} />
    ) : (
      <SongRow
        item={item}
        drag={drag}
        isSelected={selectedIds?.has(item.id)}
        onPress={handleSongPress}
        onLongPress={toggleSong}
      />
    );
  }

  if (items.length === 0) {
    return <NoSongs setlistId={setlistId} />;
  }
  const header = <SetlistResumeBanner setlistId={setlistId} />;
  if (!hasPainted) {
    return <ListPreview items={items} color={color} header={header} />;
  }
  const footer = (
    <ListActions
      setlist={setlist}
      onAddSection={sectionActions.addSection}
      onSelectSongs={() => selectSongs([])}
    />
  );
  return (
    <DraggableSongList
      // After a failed write only a remount returns the dragged rows to their positions.
      key={failureCount}
      items={items}
      header={header}
      footer={selectedIds ? null : footer}
      renderRow={renderRow}
      onDragEnd={handleDragEnd}
      onShift={shiftItem}
    />
  );
}
