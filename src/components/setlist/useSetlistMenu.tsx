import { useStore } from '../../contexts/LibraryContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistItem } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { Icon } from '../controls/Icon';
import { useDialogs } from '../dialogs/useDialogs';

const MENU_ITEMS = [
  { action: 'edit', icon: 'pencil-outline' },
  { action: 'addFromOtherSets', icon: 'playlist-plus' },
  { action: 'duplicate', icon: 'content-copy' },
  { action: 'resetScores', icon: 'restore' },
  { action: 'export', icon: 'export-variant' },
  { action: 'delete', icon: 'trash-can-outline' },
] as const;

type MenuAction = (typeof MENU_ITEMS)[number]['action'];

/** Returns a function that shows a setlist's menu and runs the chosen action. */
export function useSetlistMenu(): (setlist: SetlistItem) => Promise<void> {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const store = useStore();
  const { showMenu, confirmAction } = useDialogs();
  const setToast = useSetToast();
  const runAction = useAction();

  return async function showSetlistMenu({ id: setlistId, name }) {
    const handlers: Record<MenuAction, () => Promise<void>> = {
      edit: async () => navigation.navigate('SetlistEditor', { setlistId }),
      addFromOtherSets: async () => navigation.navigate('AddSongs', { setlistId }),
      export: async () => navigation.navigate('Export', { setlistId }),
      async duplicate() {
        await store.duplicateSetlist(setlistId, t('setlistMenu.copySuffix'));
        navigation.popTo('Tabs', { screen: 'Setlists' });
        setToast({ level: 'success', message: t('setlistMenu.duplicated') });
      },
      async resetScores() {
        const isConfirmed = await confirmAction({
          title: t('setlistMenu.resetTitle'),
          message: t('setlistMenu.resetMessage', { name }),
          confirmLabel: t('setlistMenu.actions.resetScores'),
        });
        if (isConfirmed) {
          await store.resetScores(setlistId);
        }
      },
      async delete() {
        const isConfirmed = await confirmAction({
          title: t('setlistMenu.deleteTitle'),
          message: t('setlistMenu.deleteMessage', { name }),
          confirmLabel: t('common.delete'),
        });
        if (isConfirmed) {
          await store.deleteSetlist(setlistId);
          navigation.popTo('Tabs', { screen: 'Setlists' });
        }
      },
    };

    const chosenAction = await showMenu({
      title: name,
      items: MENU_ITEMS.map(({ action, icon }) => ({
        value: action,
        label: t(`setlistMenu.actions.${action}`),
        leading: <Icon name={icon} color={action === 'delete' ? 'danger' : 'accent'} />,
      })),
    });
    if (chosenAction) {
      await runAction(handlers[chosenAction]);
    }
  };
}
