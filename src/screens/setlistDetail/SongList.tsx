import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button } from '../../components/controls/Button';
import { ResumeBanner } from '../../components/session/ResumeBanner';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { useActiveSession } from '../../queries/useActiveSession';
import { Row } from '../../theme/layout';
import type { DragProps } from './DraggableRow';
import { DraggableSongList } from './DraggableSongList';
import type { ListItem } from './listItems';
import { NoSongs } from './NoSongs';
import { SectionRow } from './SectionRow';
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
  const { id: setlistId, color, songCount } = setlist;
  const { selectedIds, selectSongs, toggleSong } = selection;
  const t = useTranslate();
  const navigation = useStackNavigation();
  const session = useActiveSession();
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
  const footer = (
    <Row style={styles.footer}>
      <Button
        variant="plain"
        icon="format-page-break"
        fontSize={17}
        label={t('sectionEditor.add')}
        onPress={sectionActions.addSection}
      />
      <Button
        variant="plain"
        icon="checkbox-multiple-marked-outline"
        fontSize={17}
        label={t('songSelection.start')}
        disabled={songCount === 0}
        onPress={() => selectSongs([])}
      />
    </Row>
  );
  return (
    <DraggableSongList
      // After a failed write only a remount returns the dragged rows to their positions.
      key={failureCount}
      items={items}
      header={session?.setlistId === setlistId ? <ResumeBanner session={session} /> : null}
      footer={selectedIds ? null : footer}
      renderRow={renderRow}
      onDragEnd={handleDragEnd}
      onShift={shiftItem}
    />
  );
}

const styles = StyleSheet.create({
  footer: { flexWrap: 'wrap', justifyContent: 'center', padding: 8 },
});
