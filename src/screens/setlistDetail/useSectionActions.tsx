import { Icon } from '../../components/controls/Icon';
import { useShowDialog } from '../../components/dialogs/DialogProvider';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { SetlistSection } from '../../model/section';
import { useSetlistContentOperations } from '../../queries/useSetlistOperations';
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
    const songItems = listSongItems(setlistId).map((song, position) => ({
      value: position,
      label: `${position + 1}. ${song.title}`,
    }));
    if (songItems.length === 0) {
      return 0;
    }
    return showMenu({
      title: t('sectionEditor.startTitle'),
      items: [...songItems, { value: songItems.length, label: t('sectionEditor.atEnd') }],
    });
  }

  async function addSection(): Promise<void> {
    const startPosition = await askStartPosition();
    if (startPosition === null) {
      return;
    }
    const sectionsAbove = listSections(setlistId).filter(
      section => section.startPosition <= startPosition,
    );
    const hasUnnamedFirstSet = (sectionsAbove[0]?.startPosition ?? startPosition) > 0;
    const number = sectionsAbove.length + (hasUnnamedFirstSet ? 2 : 1);
    const name = await askName(t('sectionEditor.add'), t('sectionEditor.defaultName', { number }));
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
