import { Icon } from '../../components/controls/Icon';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useSetlistPicker } from '../../components/setlist/useSetlistPicker';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useSongCommands } from '../../queries/useSongCommands';
import { useSongExclusion } from '../../queries/useSongExclusion';

interface SongMenu {
  openMenu(): void;
  addToSetlist(): void;
}

/** `setlistIds` are the setlists that have the song. */
export function useSongMenu(identity: string, title: string, setlistIds: string[]): SongMenu {
  const t = useTranslate();
  const { addRepertoireSongs, countSetlists } = useSongCommands();
  const { isExcluded, setExcluded } = useSongExclusion(identity);
  const { showMenu } = useDialogs();
  const pickSetlist = useSetlistPicker();
  const setToast = useSetToast();
  const runAction = useAction();

  async function addToSetlist(): Promise<void> {
    if (countSetlists() === setlistIds.length) {
      setToast({ level: 'success', message: t('songDetail.inEverySetlist') });
      return;
    }
    const setlist = await pickSetlist(t('songDetail.addToSetlist'), setlistIds);
    if (setlist) {
      await addRepertoireSongs([identity], setlist.id);
      setToast({ level: 'success', message: t('songDetail.added', { name: setlist.name }) });
    }
  }

  async function openMenu(): Promise<void> {
    const action = await showMenu({
      title,
      items: [
        {
          value: addToSetlist,
          label: t('songDetail.addToSetlist'),
          leading: <Icon name="playlist-plus" />,
        },
        {
          value: () => setExcluded(!isExcluded),
          label: t(isExcluded ? 'due.include' : 'due.exclude'),
          leading: (
            <Icon name={isExcluded ? 'calendar-check-outline' : 'calendar-remove-outline'} />
          ),
        },
      ],
    });
    await action?.();
  }

  return { openMenu: () => runAction(openMenu), addToSetlist: () => runAction(addToSetlist) };
}
