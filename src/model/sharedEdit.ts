import { type Song, SONG_FIELDS, type SongField, type SongFields } from './song';
import { hasSameValue } from './usualValues';

export type EditScope = 'thisSetlist' | 'allSetlists';

/** What an edit of one copy does to another copy when it is saved in all setlists. */
export interface CopyEdit<Copy extends Song> {
  copy: Copy;
  changes: Partial<SongFields>;
  /** The edited fields in which the copy has a value of its own. */
  keptFields: SongField[];
}

export function listChangedFields(song: SongFields, fields: SongFields): SongField[] {
  return SONG_FIELDS.filter(field => song[field] !== fields[field]);
}

export function hasChanges({ changes }: CopyEdit<Song>): boolean {
  return Object.keys(changes).length > 0;
}

/**
 * Plans the change of `song` to `fields` for its other `copies`. A changed field goes to the copies
 * that had its old value. A new title or artist goes to all of them.
 */
export function planCopyEdits<Copy extends Song>(
  song: Song,
  fields: SongFields,
  copies: readonly Copy[],
): CopyEdit<Copy>[] {
  const changedFields = listChangedFields(song, fields);
  return copies
    .filter(copy => copy.id !== song.id)
    .map(copy => {
      const isShared = (field: SongField): boolean =>
        field === 'title' || field === 'artist' || hasSameValue(copy, song, field);
      const writtenFields = changedFields.filter(
        field => isShared(field) && copy[field] !== fields[field],
      );
      return {
        copy,
        changes: Object.fromEntries(writtenFields.map(field => [field, fields[field]])),
        keptFields: changedFields.filter(
          field => !isShared(field) && !hasSameValue(copy, fields, field),
        ),
      };
    });
}
