import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { isPastGig } from '../../model/isPastGig';
import { getToday } from '../../model/localDate';
import { type SetlistFields } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { useSetlistOperations } from '../../queries/useSetlistOperations';

/** Returns a function that saves the setlist. Without `setlistId` it creates one and shows a toast. */
export function useSetlistSaver(setlistId?: string): (fields: SetlistFields) => Promise<void> {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const setToast = useSetToast();
  const { createSetlist, saveSetlist, hasSongs } = useSetlistOperations();

  /** The picker closes onto the setlist that it filled. */
  function openSongPicker(newSetlistId: string): void {
    navigation.navigate('SetlistDetail', { setlistId: newSetlistId });
    navigation.navigate('AddSongs', { setlistId: newSetlistId });
  }

  return async function saveFields(fields) {
    if (setlistId !== undefined) {
      return saveSetlist(setlistId, fields);
    }
    const newSetlistId = await createSetlist(fields);
    const action = {
      label: t('setlistEditor.addSongs'),
      onPress: () => openSongPicker(newSetlistId),
    };
    setToast({
      level: 'success',
      message: t(
        isPastGig(fields, getToday()) ? 'setlistEditor.savedAsPast' : 'setlistEditor.saved',
      ),
      action: hasSongs() ? action : undefined,
    });
  };
}
