import type { ReactNode } from 'react';

import { Header } from '../../components/layout/Header';
import { useTranslate } from '../../contexts/TranslationContext';
import { formatRunningTime } from '../../locales/formatDuration';
import type { SetlistItem } from '../../model/setlist';
import { getRunningTime } from '../../model/songLength';
import { useSetlistContent } from '../../queries/useSetlistContent';
import type { SongSelection } from './useSongSelection';

interface SelectionHeaderProps {
  setlist: SetlistItem;
  selection: SongSelection;
}

export function SelectionHeader({ setlist, selection }: SelectionHeaderProps): ReactNode {
  const t = useTranslate();
  const { songs } = useSetlistContent(setlist.id);
  const selectedSongs = songs.filter(song => selection.selectedIds?.has(song.id));
  const isAllSelected = selectedSongs.length === songs.length;

  return (
    <Header
      title={t('songSelection.count', { count: selectedSongs.length })}
      subtitle={formatRunningTime(t, getRunningTime(selectedSongs)) ?? setlist.name}
      setlistColor={setlist.color}
      leadingButton="close"
      onLeadingPress={selection.endSelection}
      actions={[
        {
          icon: isAllSelected
            ? 'checkbox-multiple-blank-outline'
            : 'checkbox-multiple-marked-outline',
          label: isAllSelected ? t('songSelection.selectNone') : t('songSelection.selectAll'),
          onPress: () => selection.selectSongs(isAllSelected ? [] : songs.map(song => song.id)),
        },
      ]}
    />
  );
}
