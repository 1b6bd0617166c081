import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FormScrollView } from '../../components/forms/FormScrollView';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SongHistorySection } from '../../components/song/SongHistorySection';
import { useTranslate } from '../../contexts/TranslationContext';
import { useDraft } from '../../drafts/useDraft';
import { EMPTY_SONG_FIELDS, formatSongInput, type SongFields } from '../../model/song';
import { songInputSchema } from '../../model/songSchemas';
import type { RouteProps } from '../../navigation/routes';
import { useSetlist } from '../../queries/useSetlists';
import { useSongSnapshot } from '../../queries/useSong';
import { createInputRefs } from './inputRefs';
import { NewSongActions } from './NewSongActions';
import { SongDraftContext } from './SongDraftContext';
import { SongForm } from './SongForm';
import { StoredSongActions } from './StoredSongActions';

export function SongEditorScreen({ route }: RouteProps<'SongEditor'>): ReactNode {
  const { setlistId, songId } = route.params;
  const t = useTranslate();
  const setlist = useSetlist(setlistId);
  const song = useSongSnapshot(songId);
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const draft = useDraft(songInputSchema, formatSongInput(song ?? EMPTY_SONG_FIELDS));
  const { isDirty, validateFields: validateDraft, resetFields } = draft;
  const closeEditor = useDiscardGuard(isDirty);
  const [inputRefs] = useState(createInputRefs);

  function validateFields(): SongFields | null {
    return validateDraft(name => inputRefs[`${name}Ref`].current?.focus());
  }

  function startNextSong(addedTitle: string): void {
    resetFields();
    inputRefs.titleRef.current?.focus();
    // In the header, because a toast would cover the form while the keyboard is open.
    const message = t('songEditor.added', { title: addedTitle });
    setAddedMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  const footer = song ? (
    <StoredSongActions song={song} validateFields={validateFields} closeEditor={closeEditor} />
  ) : (
    <NewSongActions
      setlistId={setlistId}
      isBlankAfterAdd={addedMessage !== null && !isDirty}
      validateFields={validateFields}
      closeEditor={closeEditor}
      startNextSong={startNextSong}
    />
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
          <SongForm inputRefs={inputRefs} isNew={song === null} isDirty={isDirty} />
          {song && <SongHistorySection identity={song.identity} />}
        </FormScrollView>
      </Screen>
    </SongDraftContext>
  );
}
