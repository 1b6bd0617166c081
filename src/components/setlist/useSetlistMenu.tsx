import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistItem } from '../../model/setlist';
import { Icon, type IconName } from '../controls/Icon';
import type { MenuItem } from '../dialogs/MenuDialog';
import { useDialogs } from '../dialogs/useDialogs';
import { type SetlistAction, useSetlistActions } from './useSetlistActions';

/** The value is the item's handler. */
export type ActionItem = MenuItem<() => Promise<void>>;

type ShowSetlistMenu = (setlist: SetlistItem, extraItems?: readonly ActionItem[]) => Promise<void>;

/** Returns a function that shows a setlist's menu and runs the chosen action. */
export function useSetlistMenu(): ShowSetlistMenu {
  const t = useTranslate();
  const handlers = useSetlistActions();
  const { showMenu } = useDialogs();
  const runAction = useAction();

  return async function showSetlistMenu(setlist, extraItems) {
    function createItem(action: SetlistAction, icon: IconName): ActionItem {
      return {
        value: () => handlers[action](setlist),
        label: t(`setlistMenu.actions.${action}`),
        leading: <Icon name={icon} color={action === 'delete' ? 'danger' : 'accent'} />,
      };
    }

    const chosenHandler = await showMenu({
      title: setlist.name,
      items: [
        createItem('edit', 'pencil-outline'),
        createItem('addFromOtherSets', 'playlist-plus'),
        ...(extraItems ?? []),
        createItem('duplicate', 'content-copy'),
        createItem('resetScores', 'restore'),
        createItem('share', 'share-variant-outline'),
        createItem('export', 'export-variant'),
        createItem('delete', 'trash-can-outline'),
      ],
    });
    if (chosenHandler) {
      await runAction(chosenHandler);
    }
  };
}
