import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { LastCopiesNotice } from '../../components/setlist/LastCopiesNotice';
import { useSetlistPicker } from '../../components/setlist/useSetlistPicker';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistItem } from '../../model/setlist';
import { useSetlistContentOperations } from '../../queries/useSetlistOperations';
import { useSetlistCount } from '../../queries/useSetlists';
import { useFooterSpace } from './useFooterSpace';

interface SelectionControlsProps {
  setlist: SetlistItem;
  selectedIds: ReadonlySet<string>;
  onDone(): void;
}

export function SelectionControls({
  setlist,
  selectedIds,
  onDone,
}: SelectionControlsProps): ReactNode {
  const t = useTranslate();
  const { listSongItems, listLastCopies, copySongs, moveSongs, deleteSongs } =
    useSetlistContentOperations();
  const { confirmAction } = useDialogs();
  const pickSetlist = useSetlistPicker();
  const setToast = useSetToast();
  const runAction = useAction();
  const isCompact = useFooterSpace().variant === 'compact';
  const count = selectedIds.size;
  const canTransfer = useSetlistCount() > 1 && count > 0;

  /** In set order. */
  function listSelectedIds(): string[] {
    return listSongItems(setlist.id)
      .map(song => song.id)
      .filter(songId => selectedIds.has(songId));
  }

  async function transferSongs(action: 'copy' | 'move'): Promise<void> {
    const target = await pickSetlist(t(`songSelection.${action}Title`, { count }), [setlist.id]);
    if (target) {
      const writeSongs = action === 'copy' ? copySongs : moveSongs;
      await writeSongs(listSelectedIds(), target.id);
      onDone();
      setToast({
        level: 'success',
        message: t(`songSelection.${action}Done`, { count, name: target.name }),
      });
    }
  }

  async function removeSongs(): Promise<void> {
    const songIds = listSelectedIds();
    const isConfirmed = await confirmAction({
      title: t('songSelection.removeTitle', { count }),
      message: t('songSelection.removeMessage', { count, name: setlist.name }),
      details: <LastCopiesNotice songs={listLastCopies(songIds)} />,
      confirmLabel: t('songSelection.remove'),
    });
    if (isConfirmed) {
      await deleteSongs(songIds);
      onDone();
    }
  }

  return (
    <ButtonRow>
      <Button
        icon="content-copy"
        label={t('songSelection.copy')}
        isIconOnly={isCompact}
        disabled={!canTransfer}
        onPress={() => runAction(() => transferSongs('copy'))}
      />
      <Button
        icon="folder-move-outline"
        label={t('songSelection.move')}
        isIconOnly={isCompact}
        disabled={!canTransfer}
        onPress={() => runAction(() => transferSongs('move'))}
      />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('songSelection.remove')}
        isIconOnly={isCompact}
        disabled={count === 0}
        onPress={() => runAction(removeSongs)}
      />
    </ButtonRow>
  );
}
