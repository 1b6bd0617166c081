import {
  getGroup,
  listCopies,
  type Model,
  type ModelFields,
  type ModelSetlist,
  type ModelSong,
} from './referenceModel';
import { addToSession, removeFromSession } from './sessionRules';

export const FIELDS = ['title', 'key', 'bpm'] as const;

/** The most recently given score among the copies. */
export function getSongScore(model: Model, group: string) {
  const [latest] = listCopies(model, group)
    .filter(copy => copy.lastScore !== null)
    .sort((a, b) => b.scoreTick - a.scoreTick);
  return { lastScore: latest?.lastScore ?? null, scoreTick: latest?.scoreTick ?? 0 };
}

/** Returns more than one value when tied copies were written together, so that either is right. */
export function listUsualValues(model: Model, group: string, field: keyof ModelFields) {
  const copies = listCopies(model, group);
  const countHolders = (song: ModelSong) =>
    song[field] ? copies.filter(copy => copy[field] === song[field]).length : 0;
  const compareCopies = (a: ModelSong, b: ModelSong) =>
    countHolders(b) - countHolders(a) || b.editTick - a.editTick;
  const [first] = [...copies].sort(compareCopies);
  return copies.filter(copy => compareCopies(copy, first) === 0).map(copy => copy[field]);
}

/** `storedIds` are all song ids of the setlist in the Store, which chooses them. */
export function appendSongs(model: Model, setlist: ModelSetlist, songs, storedIds: string[]) {
  const newIds = storedIds.slice(storedIds.length - songs.length);
  const editTick = ++model.tick;
  songs.forEach((song, index) => {
    setlist.items.push({ lastScore: null, scoreTick: 0, ...song, id: newIds[index], editTick });
  });
  addToSession(model, setlist, newIds);
}

/** Call after `songs` have left their setlist. */
export function removeSongReferences(model: Model, songs: ModelSong[]) {
  removeFromSession(model, songs);
  for (const group of songs.map(getGroup)) {
    if (listCopies(model, group).length === 0) {
      model.excludedGroups.delete(group);
    }
  }
}

/** The last copy takes the whole history. Another takes what was played on it in a setlist. */
function transferHistory(model: Model, song: ModelSong, oldGroup: string) {
  const wasLastCopy = listCopies(model, oldGroup).length === 0;
  for (const { setlistId, entries } of model.sessions) {
    for (const entry of entries.filter(({ group }) => group === oldGroup)) {
      if (wasLastCopy || (entry.songId === song.id && setlistId !== null)) {
        entry.group = getGroup(song);
      }
    }
  }
  if (wasLastCopy && model.excludedGroups.delete(oldGroup)) {
    model.excludedGroups.add(getGroup(song));
  }
}

function editCopy(model: Model, song: ModelSong, changes: Partial<ModelFields>) {
  if (Object.keys(changes).some(field => song[field] !== changes[field])) {
    const oldGroup = getGroup(song);
    Object.assign(song, changes, { editTick: model.tick });
    transferHistory(model, song, oldGroup);
  }
}

/** In all setlists, a new title goes to every copy, and another value to those with the old one. */
export function editSong(model: Model, song: ModelSong, fields: ModelFields, scope?: string) {
  const copies = scope === 'allSetlists' ? listCopies(model, getGroup(song)) : [];
  const changedFields = FIELDS.filter(field => song[field] !== fields[field]);
  model.tick += 1;
  for (const copy of copies.filter(other => other !== song)) {
    const sharedFields = changedFields.filter(
      field => field === 'title' || copy[field] === song[field],
    );
    editCopy(model, copy, Object.fromEntries(sharedFields.map(field => [field, fields[field]])));
  }
  model.tick += 1;
  editCopy(model, song, fields);
}
