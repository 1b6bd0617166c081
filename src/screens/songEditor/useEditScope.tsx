import { useDialogs } from '../../components/dialogs/useDialogs';
import { useTranslate } from '../../contexts/TranslationContext';
import { getToday } from '../../model/localDate';
import {
  type EditScope,
  hasChanges,
  listChangedFields,
  planCopyEdits,
} from '../../model/sharedEdit';
import type { Song, SongFields } from '../../model/song';
import { getSongIdentity } from '../../model/songIdentity';
import { useSongCommands } from '../../queries/useSongCommands';
import { EditScopeDetails } from './EditScopeDetails';
import { formatFieldNames } from './formatFieldNames';

/**
 * Returns a function that decides which setlists an edit applies to. It asks only when a copy in
 * another setlist would change, and resolves to null when the user cancels.
 */
export function useEditScope(): (song: Song, fields: SongFields) => Promise<EditScope | null> {
  const t = useTranslate();
  const { listSongCopies } = useSongCommands();
  const { askQuestion } = useDialogs();

  return async function chooseScope(song, fields) {
    const copies = listSongCopies(song.identity, getToday());
    const edits = planCopyEdits(song, fields, copies).filter(
      ({ copy }) => copy.setlistId !== song.setlistId,
    );
    const changedSetlistsById = new Map(
      edits.filter(hasChanges).map(({ copy }) => [copy.setlistId, copy.setlist]),
    );
    if (changedSetlistsById.size === 0) {
      return 'thisSetlist';
    }

    return askQuestion<EditScope>({
      title: t('editScope.title'),
      message: t('editScope.message', {
        name: copies.find(copy => copy.id === song.id)!.setlist.name,
        fields: formatFieldNames(t, listChangedFields(song, fields)),
      }),
      details: (
        <EditScopeDetails
          changedSetlists={[...changedSetlistsById.values()]}
          keptEdits={edits.filter(edit => edit.keptFields.length > 0)}
          isRename={getSongIdentity(fields) !== song.identity}
        />
      ),
      answers: [
        { value: 'thisSetlist', label: t('editScope.thisSetlist'), variant: 'accent' },
        {
          value: 'allSetlists',
          label: t('editScope.allSetlists', { setlistCount: changedSetlistsById.size + 1 }),
          variant: 'filled',
        },
      ],
    });
  };
}
