import { useDialogs } from '../../components/dialogs/useDialogs';
import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { getToday } from '../../model/localDate';
import {
  type EditScope,
  hasChanges,
  listChangedFields,
  planCopyEdits,
} from '../../model/sharedEdit';
import type { Song, SongField, SongFields } from '../../model/song';
import { getSongIdentity } from '../../model/songIdentity';
import { useSongCommands } from '../../queries/useSongCommands';

const MAX_NAMED_SETLIST_COUNT = 3;

/**
 * Returns a function that decides which setlists an edit applies to. It asks only when a copy in
 * another setlist would change, and resolves to null when the user cancels.
 */
export function useEditScope(): (song: Song, fields: SongFields) => Promise<EditScope | null> {
  const t = useTranslate();
  const { listSongCopies } = useSongCommands();
  const { askQuestion } = useDialogs();

  function formatFieldNames(fields: readonly SongField[]): string {
    return joinLabels(...fields.map(field => t(`song.fields.${field}`)));
  }

  return async function chooseScope(song, fields) {
    const copies = listSongCopies(song.identity, getToday());
    const edits = planCopyEdits(song, fields, copies).filter(
      ({ copy }) => copy.setlistId !== song.setlistId,
    );
    const otherSetlistIds = new Set(edits.filter(hasChanges).map(({ copy }) => copy.setlistId));
    if (otherSetlistIds.size === 0) {
      return 'thisSetlist';
    }

    const keptEdits = edits.filter(edit => edit.keptFields.length > 0);
    const remarks = keptEdits
      .slice(0, MAX_NAMED_SETLIST_COUNT)
      .map(({ copy, keptFields }): string =>
        t('editScope.keepsOwn', { name: copy.setlist.name, fields: formatFieldNames(keptFields) }),
      );
    if (keptEdits.length > remarks.length) {
      remarks.push(t('editScope.moreSets', { count: keptEdits.length - remarks.length }));
    }
    if (getSongIdentity(fields) !== song.identity) {
      remarks.push(t('editScope.rename'));
    }

    return askQuestion<EditScope>({
      title: t('editScope.title'),
      message: t('editScope.message', {
        name: copies.find(copy => copy.id === song.id)!.setlist.name,
        fields: formatFieldNames(listChangedFields(song, fields)),
      }),
      details: remarks.length > 0 && <Notice level="warning" message={remarks.join('\n')} />,
      answers: [
        { value: 'thisSetlist', label: t('editScope.thisSetlist'), variant: 'accent' },
        {
          value: 'allSetlists',
          label: t('editScope.allSetlists', { setlistCount: otherSetlistIds.size + 1 }),
          variant: 'filled',
        },
      ],
    });
  };
}
