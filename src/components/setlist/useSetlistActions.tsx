import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SetlistItem } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import {
  useSetlistContentOperations,
  useSetlistOperations,
} from '../../queries/useSetlistOperations';
import { useDialogs } from '../dialogs/useDialogs';
import { useShareSetlist } from '../share/useShareSetlist';
import { LastCopiesNotice } from './LastCopiesNotice';

export type SetlistAction =
  'edit' | 'addFromOtherSets' | 'duplicate' | 'resetScores' | 'share' | 'export' | 'delete';

/** Returns the handlers of the setlist menu. Each rejects if its write fails. */
export function useSetlistActions(): Record<
  SetlistAction,
  (setlist: SetlistItem) => Promise<void>
> {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { duplicateSetlist, resetScores, deleteSetlist } = useSetlistOperations();
  const { listSongItems, listLastCopies } = useSetlistContentOperations();
  const { confirmAction } = useDialogs();
  const setToast = useSetToast();
  const shareSetlist = useShareSetlist();

  return {
    edit: async ({ id }) => navigation.navigate('SetlistEditor', { setlistId: id }),
    addFromOtherSets: async ({ id }) => navigation.navigate('AddSongs', { setlistId: id }),
    share: shareSetlist,
    export: async ({ id }) => navigation.navigate('Export', { setlistId: id }),
    async duplicate({ id }) {
      const copyId = await duplicateSetlist(id, t('setlistMenu.copySuffix'));
      navigation.popTo('Tabs', { screen: 'Setlists' });
      setToast({
        level: 'success',
        message: t('setlistMenu.duplicated'),
        action: {
          label: t('setlistMenu.editCopy'),
          onPress: () => navigation.navigate('SetlistEditor', { setlistId: copyId }),
        },
      });
    },
    async resetScores({ id, name }) {
      const isConfirmed = await confirmAction({
        title: t('setlistMenu.resetTitle'),
        message: t('setlistMenu.resetMessage', { name }),
        confirmLabel: t('setlistMenu.actions.resetScores'),
      });
      if (isConfirmed) {
        await resetScores(id);
      }
    },
    async delete({ id, name }) {
      const lastCopies = listLastCopies(listSongItems(id).map(song => song.id));
      const isConfirmed = await confirmAction({
        title: t('setlistMenu.deleteTitle'),
        message: t('setlistMenu.deleteMessage', { name }),
        details: <LastCopiesNotice songs={lastCopies} />,
        confirmLabel: t('common.delete'),
      });
      if (isConfirmed) {
        await deleteSetlist(id);
        navigation.popTo('Tabs', { screen: 'Setlists' });
      }
    },
  };
}
