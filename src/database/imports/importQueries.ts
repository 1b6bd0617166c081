import { groupBy } from '../../model/groupBy';
import type { SectionFields } from '../../model/section';
import { getRotationColor } from '../../model/setlist';
import type { SetlistImport } from '../../model/setlistImport';
import type { SongFields } from '../../model/song';
import {
  createProgressCounter,
  ignoreProgress,
  scaleProgress,
  splitIntoBatches,
} from '../../model/taskProgress';
import { refreshRepertoire } from '../repertoire/refreshRepertoire';
import { listSections, replaceSections } from '../setlists/sectionQueries';
import { createSetlist, saveSetlist } from '../setlists/setlistMutations';
import { countSetlists, getSetlist } from '../setlists/setlistQueries';
import { insertSongs } from '../songs/songMutations';
import type { SqlConnection } from '../sqlDriver';
import { requireRow } from '../sqlHelpers';
import { applySongUpdates, type SetlistUpdates } from './songUpdates';

/** Creates the setlist, or writes its new name and date. Returns its id. */
function writeSetlist(db: SqlConnection, setlistImport: SetlistImport): string {
  const { date = null } = setlistImport;
  if (!('setlistId' in setlistImport)) {
    const color = getRotationColor(countSetlists(db));
    return createSetlist(db, { name: setlistImport.name, color, date });
  }
  const { setlistId } = setlistImport;
  const name = setlistImport.kind === 'update' ? setlistImport.name : undefined;
  if (name || date) {
    const stored = requireRow(getSetlist(db, setlistId), 'setlists', setlistId);
    saveSetlist(db, setlistId, { ...stored, name: name ?? stored.name, date: date ?? stored.date });
  }
  return setlistId;
}

/** Returns the songs' identities. */
function appendContents(
  db: SqlConnection,
  setlistId: string,
  songs: readonly SongFields[],
  sections: readonly SectionFields[] = [],
): string[] {
  const rows = insertSongs(db, setlistId, songs);
  if (rows[0] && sections.length > 0) {
    const offset = rows[0].position;
    replaceSections(db, setlistId, [
      ...listSections(db, setlistId),
      ...sections.map(({ name, startPosition }) => ({
        name,
        startPosition: offset + startPosition,
      })),
    ]);
  }
  return rows.map(row => row.identity);
}

/** A section that keeps its name keeps its id, to which a paused performance's times refer. */
function updateSections(
  db: SqlConnection,
  setlistId: string,
  sections: readonly SectionFields[],
): void {
  const storedByName = groupBy(listSections(db, setlistId).reverse(), section => section.name);
  replaceSections(
    db,
    setlistId,
    sections.map(section => ({ ...section, id: storedByName.get(section.name)?.pop()?.id })),
  );
}

/** The transaction stays open while `onProgress` is awaited, so the caller must block the screen. */
export async function importSetlists(
  db: SqlConnection,
  imports: readonly SetlistImport[],
  onProgress = ignoreProgress,
): Promise<void> {
  const identityLists: string[][] = [];
  const updatedTargets: (SetlistUpdates & Pick<SetlistImport, 'sections'>)[] = [];
  const addSetlistProgress = createProgressCounter(
    imports.length,
    scaleProgress(onProgress, 0, 0.5),
  );
  for (const item of imports) {
    const setlistId = writeSetlist(db, item);
    if ('songs' in item) {
      identityLists.push(appendContents(db, setlistId, item.songs, item.sections));
    } else {
      updatedTargets.push({ ...item, setlistId });
    }
    await addSetlistProgress(1);
  }

  identityLists.push(applySongUpdates(db, updatedTargets));
  for (const { setlistId, sections } of updatedTargets) {
    if (sections) {
      updateSections(db, setlistId, sections);
    }
  }

  // Last, because refreshing after each setlist is quadratic in a song's number of copies.
  const identities = [...new Set(identityLists.flat())];
  const addSongProgress = createProgressCounter(
    identities.length,
    scaleProgress(onProgress, 0.5, 1),
  );
  for (const batch of splitIntoBatches(identities)) {
    refreshRepertoire(db, batch);
    await addSongProgress(batch.length);
  }
}
