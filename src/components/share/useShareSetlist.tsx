import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistItem } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { useSharedSetlistReader } from '../../queries/useSharedSetlistReader';
import { Icon } from '../controls/Icon';
import { useDialogs } from '../dialogs/useDialogs';

const MENU_ITEMS = [
  { format: 'text', icon: 'message-text-outline' },
  { format: 'excel', icon: 'table' },
] as const;

type ShareFormat = (typeof MENU_ITEMS)[number]['format'];

/** Returns a function that asks for a format and shares the setlist in it. It never rejects. */
export function useShareSetlist(): (setlist: SetlistItem) => Promise<void> {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { fileExchange } = useServices();
  const { showMenu } = useDialogs();
  const runAction = useAction();
  const readSharedSetlist = useSharedSetlistReader();

  return async function shareSetlist(setlist) {
    const handlers: Record<ShareFormat, () => Promise<void>> = {
      async text() {
        const { writeSetlistText } = await import('../../exchange/write/text/writeSetlistText');
        await fileExchange.shareText(setlist.name, writeSetlistText(readSharedSetlist(setlist)));
      },
      excel: async () => navigation.navigate('Export', { setlistId: setlist.id }),
    };

    const chosenFormat = await showMenu({
      title: t('share.menuTitle', { name: setlist.name }),
      items: MENU_ITEMS.map(({ format, icon }) => ({
        value: format,
        label: t(`share.formats.${format}.label`),
        description: t(`share.formats.${format}.description`),
        leading: <Icon name={icon} color="accent" />,
      })),
    });
    if (chosenFormat) {
      await runAction(handlers[chosenFormat], t('errors.shareFailed'));
    }
  };
}
