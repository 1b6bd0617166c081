import type { ReactNode } from 'react';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useSetlistPicker } from '../../components/setlist/useSetlistPicker';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import type { Song, SongFields } from '../../model/song';
import { useSongCommands } from '../../queries/useSongCommands';
import { useEditScope } from './useEditScope';

interface StoredSongActionsProps {
  song: Song;
  validateFields(): SongFields | null;
  closeEditor(): void;
}

/** Move and Delete are hidden while the keyboard is open, to leave room for the form. */
export function StoredSongActions({
  song,
  validateFields,
  closeEditor,
}: StoredSongActionsProps): ReactNode {
  const t = useTranslate();
  const { saveSong, saveAndMoveSong, deleteSongs, listLastCopies, countSetlists } =
    useSongCommands();
  const { confirmAction } = useDialogs();
  const chooseScope = useEditScope();
  const pickSetlist = useSetlistPicker();
  const setToast = useSetToast();
  const runAction = useAction();
  const isNarrow = useNarrowLayout();
  const isKeyboardVisible = useKeyboardVisible();

  async function saveAndClose(): Promise<void> {
    const fields = validateFields();
    const scope = fields && (await chooseScope(song, fields));
    if (scope) {
      await saveSong(song.id, fields, scope);
      closeEditor();
    }
  }

  async function moveSong(): Promise<void> {
    if (countSetlists() === 1) {
      setToast({ level: 'error', message: t('songEditor.noOtherSetlist') });
      return;
    }
    const fields = validateFields();
    const target = fields && (await pickSetlist(t('songEditor.move'), [song.setlistId]));
    const scope = target && (await chooseScope(song, fields));
    if (scope) {
      await saveAndMoveSong(song.id, fields, target.id, scope);
      closeEditor();
      setToast({ level: 'success', message: t('songEditor.moved', { name: target.name }) });
    }
  }

  async function deleteSong(): Promise<void> {
    const isLastCopy = listLastCopies([song.id]).length > 0;
    const isConfirmed = await confirmAction({
      title: t('songEditor.deleteTitle'),
      message: t(isLastCopy ? 'songEditor.lastCopyMessage' : 'songEditor.deleteMessage', {
        title: song.title,
      }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await deleteSongs([song.id]);
      closeEditor();
    }
  }

  return (
    <>
      {!isKeyboardVisible && (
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
      )}
      <PrimaryButton label={t('common.save')} onPress={() => runAction(saveAndClose)} />
    </>
  );
}
