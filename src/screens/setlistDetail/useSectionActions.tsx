import { Icon } from '../../components/controls/Icon';
import { useShowDialog } from '../../components/dialogs/DialogProvider';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistSection } from '../../model/section';
import { useSetlistContentOperations } from '../../queries/useSetlistOperations';
import { getDefaultSectionName } from './getDefaultSectionName';
import { SectionNameDialog } from './SectionNameDialog';

export interface SectionActions {
  addSection(): Promise<void>;
  showSectionMenu(section: SetlistSection): Promise<void>;
}

export function useSectionActions(setlistId: string): SectionActions {
  const t = useTranslate();
  const { listSongItems, listSections, createSection, renameSection, deleteSection } =
    useSetlistContentOperations();
  const showDialog = useShowDialog();
  const { showMenu } = useDialogs();
  const runAction = useAction();

  function askName(title: string, initialName: string): Promise<string | null> {
    return showDialog(close => (
      <SectionNameDialog title={title} initialName={initialName} onClose={close} />
    ));
  }

  async function askStartPosition(): Promise<number | null> {
    const usedPositions = listSections(setlistId).map(section => section.startPosition);
    const songItems = listSongItems(setlistId).map((song, position) => ({
      value: position,
      label: `${position + 1}. ${song.title}`,
    }));
    const freeItems = songItems.filter(item => !usedPositions.includes(item.value));
    if (freeItems.length === 0) {
      return songItems.length;
    }
    return showMenu({
      title: t('sectionEditor.startTitle'),
      items: [...freeItems, { value: songItems.length, label: t('sectionEditor.atEnd') }],
    });
  }

  async function addSection(): Promise<void> {
    const startPosition = await askStartPosition();
    if (startPosition === null) {
      return;
    }
    const defaultName = getDefaultSectionName(t, listSections(setlistId), startPosition);
    const name = await askName(t('sectionEditor.add'), defaultName);
    if (name !== null) {
      await runAction(() => createSection(setlistId, { name, startPosition }));
    }
  }

  async function showSectionMenu(section: SetlistSection): Promise<void> {
    const action = await showMenu({
      title: section.name,
      items: [
        {
          value: 'rename',
          label: t('sectionEditor.rename'),
          leading: <Icon name="pencil-outline" color="accent" />,
        },
        {
          value: 'delete',
          label: t('sectionEditor.delete'),
          description: t('sectionEditor.deleteDescription'),
          leading: <Icon name="trash-can-outline" color="danger" />,
        },
      ],
    });
    if (action === 'delete') {
      await runAction(() => deleteSection(setlistId, section.id));
    } else if (action === 'rename') {
      const name = await askName(t('sectionEditor.rename'), section.name);
      if (name !== null) {
        await runAction(() => renameSection(section.id, name));
      }
    }
  }

  return { addSection, showSectionMenu };
}
