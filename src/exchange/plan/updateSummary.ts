import type { LocalDate } from '../../model/localDate';
import type { SectionFields } from '../../model/section';
import type { ExportField } from '../fields';
import type { FieldChange } from './songChanges';

export interface ListedSong {
  title: string;
  setlistName: string;
}

/** A row that may be a stored song under a corrected title. */
export interface RenameOffer extends ListedSong {
  songId: string;
  oldTitle: string;
}

/** What an update changes, for the preview. */
export interface UpdateSummary {
  changedSetlists: { title: string; changes: FieldChange<ExportField>[] }[];
  /** Includes the moved songs. */
  changedSongs: (ListedSong & { changes: FieldChange<ExportField>[] })[];
  addedSongs: ListedSong[];
  /** The stored songs that match no row. */
  omittedSongs: ListedSong[];
  renameOffers: RenameOffer[];
  unchangedSongCount: number;
  /** The stored values under an empty cell, whether or not they are cleared. */
  clearableValueCount: number;
  reorderedSetlistCount: number;
}

interface SetlistState {
  name: string;
  date: LocalDate | null;
  sections: readonly SectionFields[];
  songCount: number;
}

export function createUpdateSummary(renameOffers: RenameOffer[]): UpdateSummary {
  return {
    changedSetlists: [],
    changedSongs: [],
    addedSongs: [],
    omittedSongs: [],
    renameOffers,
    unchangedSongCount: 0,
    clearableValueCount: 0,
    reorderedSetlistCount: 0,
  };
}

/** Returns "Set 1 (12), Encore (2)". */
function formatSections({ sections, songCount }: SetlistState): string {
  return sections
    .map(({ name, startPosition }, index) => {
      const endPosition = sections[index + 1]?.startPosition ?? songCount;
      return `${name} (${endPosition - startPosition})`;
    })
    .join(', ');
}

export function listSetlistChanges(
  oldState: SetlistState,
  newState: SetlistState,
): FieldChange<ExportField>[] {
  const changes: FieldChange<ExportField>[] = [
    { field: 'setlist', oldValue: oldState.name, newValue: newState.name },
    { field: 'date', oldValue: oldState.date, newValue: newState.date },
    { field: 'section', oldValue: formatSections(oldState), newValue: formatSections(newState) },
  ];
  return changes.filter(change => change.oldValue !== change.newValue);
}
