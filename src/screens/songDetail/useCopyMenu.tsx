import { Icon } from '../../components/controls/Icon';
import type { MenuItem } from '../../components/dialogs/MenuDialog';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SongCopy } from '../../model/repertoire';
import type { SongFields } from '../../model/song';
import { listDifferingFields } from '../../model/usualValues';
import { useStackNavigation } from '../../navigation/routes';
import { useSongCommands } from '../../queries/useSongCommands';

/** Returns a function that opens the menu of one setlist's copy of a song. */
export function useCopyMenu(copy: SongCopy, usualValues: SongFields): () => void {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { applyUsualValues } = useSongCommands();
  const { showMenu, confirmAction } = useDialogs();
  const setToast = useSetToast();
  const runAction = useAction();
  const { id: setlistId, name } = copy.setlist;
  const differingFields = listDifferingFields(copy, usualValues);

  async function replaceValues(): Promise<void> {
    const hasOwnText = differingFields.some(
      field => (field === 'hint' || field === 'notes') && copy[field] !== '',
    );
    const isConfirmed =
      !hasOwnText ||
      (await confirmAction({
        title: t('songDetail.replaceTitle'),
        message: t('songDetail.replaceMessage', { name }),
        confirmLabel: t('songDetail.replace'),
      }));
    if (isConfirmed) {
      await applyUsualValues(copy.id);
      setToast({ level: 'success', message: t('songDetail.replaced', { name }) });
    }
  }

  async function openMenu(): Promise<void> {
    const items: MenuItem<() => unknown>[] = [
      {
        value: () => navigation.navigate('SongEditor', { setlistId, songId: copy.id }),
        label: t('songDetail.editCopy'),
        leading: <Icon name="pencil-outline" />,
      },
      {
        value: () => navigation.navigate('SetlistDetail', { setlistId }),
        label: t('songDetail.openSetlist'),
        leading: <Icon name="playlist-music" />,
      },
    ];
    if (differingFields.length > 0) {
      items.unshift({
        value: replaceValues,
        label: t('songDetail.useUsualValues'),
        leading: <Icon name="backup-restore" />,
      });
    }
    const action = await showMenu({ title: name, items });
    await action?.();
  }

  return () => runAction(openMenu);
}
