import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistItem } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { useSharedSetlistReader } from '../../queries/useSharedSetlistReader';
import { Icon } from '../controls/Icon';
import { useDialogs } from '../dialogs/useDialogs';
import { useShareFloorSheet } from './useShareFloorSheet';
import { useShareText } from './useShareText';

const MENU_ITEMS = [
  { format: 'text', icon: 'message-text-outline' },
  { format: 'floorSheet', icon: 'printer-outline' },
  { format: 'excel', icon: 'table' },
] as const;

/** Returns a function that asks for a format and shares the setlist in it. It never rejects. */
export function useShareSetlist(): (setlist: SetlistItem) => Promise<void> {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const setToast = useSetToast();
  const shareText = useShareText();
  const shareFloorSheet = useShareFloorSheet();
  const { showMenu } = useDialogs();
  const runAction = useAction();
  const readSharedSetlist = useSharedSetlistReader();

  return async function shareSetlist(setlist) {
    const chosenFormat = await showMenu({
      title: t('share.title'),
      items: MENU_ITEMS.map(({ format, icon }) => ({
        value: format,
        label: t(`share.formats.${format}.label`),
        description: t(`share.formats.${format}.description`),
        leading: <Icon name={icon} color="accent" />,
      })),
    });
    if (chosenFormat === 'excel') {
      navigation.navigate('Export', { setlistId: setlist.id });
    } else if (chosenFormat) {
      await runAction(async () => {
        const content = readSharedSetlist(setlist);
        if (content.songs.length === 0) {
          setToast({ level: 'error', message: t('share.noSongs') });
        } else {
          await (chosenFormat === 'text' ? shareText(content) : shareFloorSheet(content));
        }
      }, t('errors.shareFailed'));
    }
  };
}
