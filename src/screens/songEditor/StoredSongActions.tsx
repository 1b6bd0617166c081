import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useStore } from '../../contexts/LibraryContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import type { Song, SongFields } from '../../model/song';

interface StoredSongActionsProps {
  song: Song;
  validateFields(): SongFields | null;
  closeEditor(): void;
}

/** Move and Delete. Hidden while the keyboard is open, to leave room for the form. */
export function StoredSongActions({
  song,
  validateFields,
  closeEditor,
}: StoredSongActionsProps): ReactNode {
  const t = useTranslate();
  const store = useStore();
  const { showMenu, confirmAction } = useDialogs();
  const setToast = useSetToast();
  const runAction = useAction();
  const isNarrow = useNarrowLayout();
  const isKeyboardVisible = useKeyboardVisible();

  async function moveSong(): Promise<void> {
    const fields = validateFields();
    if (!fields) {
      return;
    }
    const otherSetlists = store.listSetlists().filter(setlist => setlist.id !== song.setlistId);
    if (otherSetlists.length === 0) {
      setToast({ level: 'error', message: t('songEditor.noOtherSetlist') });
      return;
    }
    const target = await showMenu({
      title: t('songEditor.move'),
      items: otherSetlists.map(setlist => ({
        value: setlist,
        label: setlist.name,
        description: t('common.songCount', { count: setlist.songCount }),
        leading: <SetlistBadge setlist={setlist} size={30} />,
      })),
    });
    if (target) {
      await store.saveAndMoveSong(song.id, fields, target.id);
      closeEditor();
      setToast({ level: 'success', message: t('songEditor.moved', { name: target.name }) });
    }
  }

  async function deleteSong(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('songEditor.deleteTitle'),
      message: t('songEditor.deleteMessage', { title: song.title }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await store.deleteSongs([song.id]);
      closeEditor();
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <ButtonRow>
      <Button label={t('songEditor.move')} onPress={() => runAction(moveSong)} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('common.delete')}
        isIconOnly={isNarrow}
        onPress={() => runAction(deleteSong)}
      />
    </ButtonRow>
  );
}
