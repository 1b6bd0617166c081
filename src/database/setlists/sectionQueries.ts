import uuid from 'react-native-uuid';

import { type SectionFields, sectionFieldsSchema, type SetlistSection } from '../../model/section';
import { countSongs } from '../songs/songQueries';
import type { SqlConnection } from '../sqlDriver';
import { insertRows, updateRow } from '../sqlHelpers';

export function listSections(db: SqlConnection, setlistId: string): SetlistSection[] {
  return db.execute('SELECT * FROM sections WHERE setlistId = ? ORDER BY position', [setlistId]);
}

/** Sections with the same start keep the order of `sections`. One without an id gets a new id. */
export function replaceSections(
  db: SqlConnection,
  setlistId: string,
  sections: readonly (SectionFields & { id?: string })[],
): void {
  const rows = [...sections]
    .sort((a, b) => a.startPosition - b.startPosition)
    .map((section, position) => ({
      ...sectionFieldsSchema.parse(section),
      id: section.id ?? uuid.v4(),
      setlistId,
      position,
    }));
  const lastStart = rows.at(-1)?.startPosition;
  if (lastStart !== undefined && lastStart > countSongs(db, setlistId)) {
    throw new RangeError(
      `startPosition ${lastStart} exceeds the song count of setlist ${setlistId}`,
    );
  }
  db.execute('DELETE FROM sections WHERE setlistId = ?', [setlistId]);
  insertRows(db, 'sections', rows);
}

export function createSection(db: SqlConnection, setlistId: string, fields: SectionFields): void {
  replaceSections(db, setlistId, [...listSections(db, setlistId), fields]);
}

export function renameSection(db: SqlConnection, sectionId: string, name: string): void {
  updateRow(db, 'sections', sectionId, { name: sectionFieldsSchema.shape.name.parse(name) });
}

/** Keeps the section's songs, which join the section above. */
export function deleteSection(db: SqlConnection, setlistId: string, sectionId: string): void {
  replaceSections(
    db,
    setlistId,
    listSections(db, setlistId).filter(section => section.id !== sectionId),
  );
}
