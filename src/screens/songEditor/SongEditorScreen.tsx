import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useDraft } from '../../drafts/useDraft';
import { useAction } from '../../hooks/useAction';
import { type Song, type SongFields, type SongInput, songInputSchema } from '../../model/song';
import { formatLength } from '../../model/songLength';
import type { RouteProps } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { createInputRefs } from './inputRefs';
import { SongDraftContext } from './SongDraftContext';
import { SongForm } from './SongForm';
import { SongHistory } from './SongHistory';
import { StoredSongActions } from './StoredSongActions';

// The order of the keys is the order of the form, in which the first invalid field gets focus.
function toSongInput(song: Song | null): SongInput {
  return {
    title: song?.title ?? '',
    artist: song?.artist ?? '',
    startChord: song?.startChord ?? '',
    key: song?.key ?? '',
    bpm: String(song?.bpm ?? ''),
    meter: song?.meter ?? '',
    lengthSeconds: song?.lengthSeconds ? formatLength(song.lengthSeconds) : '',
    hint: song?.hint ?? '',
    notes: song?.notes ?? '',
  };
}

export function SongEditorScreen({ route }: RouteProps<'SongEditor'>): ReactNode {
  const { setlistId, songId } = route.params;
  const t = useTranslate();
  const store = useStore();
  const runAction = useAction();
  const setlist = useLiveQuery(library => library.getSetlist(setlistId), [setlistId]);
  const [song] = useState(() => (songId === undefined ? null : store.getSong(songId)));
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const draft = useDraft(songInputSchema, toSongInput(song));
  const { isDirty, validateFields: validateDraft, resetFields } = draft;
  const closeEditor = useDiscardGuard(isDirty);
  const [inputRefs] = useState(createInputRefs);

  function validateFields(): SongFields | null {
    return validateDraft(name => inputRefs[`${name}Ref`].current?.focus());
  }

  async function saveAndClose(): Promise<void> {
    const fields = validateFields();
    if (fields) {
      await (song ? store.saveSong(song.id, fields) : store.createSong(setlistId, fields));
      closeEditor();
    }
  }

  async function saveAndAddAnother(): Promise<void> {
    const fields = validateFields();
    if (fields) {
      await store.createSong(setlistId, fields);
      resetFields();
      inputRefs.titleRef.current?.focus();
      // In the header, because a toast would cover the form while the keyboard is open.
      const message = t('songEditor.added', { title: fields.title });
      setAddedMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  const footer = song ? (
    <>
      <StoredSongActions song={song} validateFields={validateFields} closeEditor={closeEditor} />
      <PrimaryButton label={t('common.save')} onPress={() => runAction(saveAndClose)} />
    </>
  ) : (
    <ButtonRow>
      <Button
        variant="accent"
        label={t('songEditor.saveAndAdd')}
        onPress={() => runAction(saveAndAddAnother)}
      />
      {addedMessage !== null && !isDirty ? (
        <Button variant="filled" label={t('common.done')} onPress={closeEditor} />
      ) : (
        <Button variant="filled" label={t('common.save')} onPress={() => runAction(saveAndClose)} />
      )}
    </ButtonRow>
  );

  return (
    <SongDraftContext value={draft}>
      <Screen
        header={
          <Header
            title={song ? t('songEditor.editTitle') : t('songEditor.newTitle')}
            subtitle={addedMessage ?? setlist.name}
            setlistColor={setlist.color}
          />
        }
        footer={footer}
      >
        <FormScrollView>
          <SongForm inputRefs={inputRefs} isNew={song === null} />
          {song && <SongHistory songId={song.id} />}
        </FormScrollView>
      </Screen>
    </SongDraftContext>
  );
}
