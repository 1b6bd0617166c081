import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { waitForPaint } from '../../hooks/waitForPaint';
import type { SongFields } from '../../model/song';
import { useSongCommands } from '../../queries/useSongCommands';

interface NewSongActionsProps {
  setlistId: string;
  /** "Save and add another" cleared the form, and nothing was typed since. */
  isBlankAfterAdd: boolean;
  validateFields(): SongFields | null;
  closeEditor(): void;
  startNextSong(addedTitle: string): void;
}

export function NewSongActions({
  setlistId,
  isBlankAfterAdd,
  validateFields,
  closeEditor,
  startNextSong,
}: NewSongActionsProps): ReactNode {
  const t = useTranslate();
  const { createSong } = useSongCommands();
  const runAction = useAction();

  async function saveAndClose(): Promise<void> {
    const fields = validateFields();
    if (fields) {
      await createSong(setlistId, fields);
      closeEditor();
    }
  }

  async function saveAndAddAnother(): Promise<void> {
    const fields = validateFields();
    if (fields) {
      await createSong(setlistId, fields);
      startNextSong(fields.title);
      // Until the blank form has rendered, a second tap would save the same values again.
      await waitForPaint();
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="accent"
        label={t('songEditor.saveAndAdd')}
        disabled={isBlankAfterAdd}
        onPress={() => runAction(saveAndAddAnother)}
      />
      {isBlankAfterAdd ? (
        <Button variant="filled" label={t('common.done')} onPress={closeEditor} />
      ) : (
        <Button variant="filled" label={t('common.save')} onPress={() => runAction(saveAndClose)} />
      )}
    </ButtonRow>
  );
}
