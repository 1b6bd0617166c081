import { groupBy } from '../../model/groupBy';
import { type ProgressListener, runStepsWithProgress } from '../../model/runSteps';
import type { SectionFields } from '../../model/section';
import { getRotationColor } from '../../model/setlist';
import type { SetlistImport } from '../../model/setlistImport';
import type { SongFields } from '../../model/song';
import { mapInPhases, scaleSteps, type Steps } from '../../model/steps';
import { refreshRepertoireInSteps } from '../repertoire/refreshRepertoire';
import { listSections, replaceSections } from '../setlists/sectionQueries';
import { createSetlist, saveSetlist } from '../setlists/setlistMutations';
import { countSetlists, getSetlist } from '../setlists/setlistQueries';
import type { SqlConnection } from '../sqlDriver';
import { requireRow } from '../sqlHelpers';
import { insertSongsInSteps } from './insertSongsInSteps';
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
function* appendContents(
  db: SqlConnection,
  setlistId: string,
  songs: readonly SongFields[],
  sections: readonly SectionFields[] = [],
): Steps<string[]> {
  const rows = yield* insertSongsInSteps(db, setlistId, songs);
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

function* writeImports(db: SqlConnection, imports: readonly SetlistImport[]): Steps<string[]> {
  const identityLists: string[][] = [];
  const updatedTargets: (SetlistUpdates & Pick<SetlistImport, 'sections'>)[] = [];

  function* writeImport(item: SetlistImport): Steps<string> {
    const setlistId = writeSetlist(db, item);
    if ('songs' in item) {
      identityLists.push(yield* appendContents(db, setlistId, item.songs, item.sections));
    } else {
      updatedTargets.push({ ...item, setlistId });
    }
    return setlistId;
  }

  const updateStart = imports.some(item => 'songs' in item) ? 0.5 : 0;
  const setlistIds = yield* scaleSteps(mapInPhases(imports, writeImport), 0, updateStart);
  identityLists.push(yield* scaleSteps(applySongUpdates(db, updatedTargets), updateStart, 0.5));
  for (const { setlistId, sections } of updatedTargets) {
    if (sections) {
      updateSections(db, setlistId, sections);
      yield;
    }
  }

  // Last, because refreshing after each setlist is quadratic in a song's number of copies.
  yield* scaleSteps(refreshRepertoireInSteps(db, identityLists.flat()), 0.5, 1);
  return setlistIds;
}

/**
 * Resolves to the id of each import's setlist. The transaction stays open while `onProgress` is
 * awaited, so the caller must block the screen.
 */
export function importSetlists(
  db: SqlConnection,
  imports: readonly SetlistImport[],
  onProgress?: ProgressListener,
): Promise<string[]> {
  return runStepsWithProgress(writeImports(db, imports), onProgress);
}
