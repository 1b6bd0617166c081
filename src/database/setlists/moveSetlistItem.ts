import { type SetlistSection } from '../../model/section';
import { groupBySection } from '../../model/songGroups';
import { reorderActiveSession } from '../sessions/activeSessionSync';
import { listSongIds } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { updateRow } from '../sqlHelpers';
import { listSections, replaceSections } from './sectionQueries';

function setSongPosition(
  db: SqlConnection,
  setlistId: string,
  songId: string,
  oldPosition: number,
  newPosition: number,
): void {
  db.execute(
    `UPDATE songs SET position = position + ?
    WHERE setlistId = ? AND id != ? AND position BETWEEN ? AND ?`,
    [
      Math.sign(oldPosition - newPosition),
      setlistId,
      songId,
      Math.min(oldPosition, newPosition),
      Math.max(oldPosition, newPosition),
    ],
  );
  updateRow(db, 'songs', songId, { position: newPosition });
  reorderActiveSession(db, setlistId);
}

/** Moves a song or a section heading. `targetIndex` counts both songs and headings. */
export function moveSetlistItem(
  db: SqlConnection,
  setlistId: string,
  itemId: string,
  targetIndex: number,
): void {
  const oldSongIds = listSongIds(db, setlistId);
  const oldSections = listSections(db, setlistId);
  const itemIds = groupBySection(oldSongIds, oldSections).flatMap(({ section, songs }) =>
    section ? [section.id, ...songs] : songs,
  );
  if (!itemIds.includes(itemId) || itemIds[targetIndex] === undefined) {
    throw new RangeError(
      `Setlist ${setlistId} has no itemId ${itemId} or no targetIndex ${targetIndex}`,
    );
  }
  itemIds.splice(itemIds.indexOf(itemId), 1);
  itemIds.splice(targetIndex, 0, itemId);

  const sectionsById = new Map(oldSections.map(section => [section.id, section]));
  const songIds: string[] = [];
  const sections: SetlistSection[] = [];
  for (const id of itemIds) {
    const section = sectionsById.get(id);
    if (section) {
      sections.push({ ...section, startPosition: songIds.length });
    } else {
      songIds.push(id);
    }
  }
  replaceSections(db, setlistId, sections);
  if (!sectionsById.has(itemId)) {
    setSongPosition(db, setlistId, itemId, oldSongIds.indexOf(itemId), songIds.indexOf(itemId));
  }
}
