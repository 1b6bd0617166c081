import { SETLIST_COLORS } from '../../../src/model/setlist';
import type { Actions } from './actionContext';
import { listSongs, type ModelSetlist } from './referenceModel';
import { reorderSession } from './sessionRules';
import { removeSongReferences } from './songRules';

const color = SETLIST_COLORS.blue;

/** The new heading follows any others at `startPosition`. */
export function insertHeading(setlist: ModelSetlist, { name, startPosition }) {
  const song = listSongs(setlist)[startPosition];
  setlist.items.splice(song ? setlist.items.indexOf(song) : Infinity, 0, { heading: name });
}

function getItemId(store, setlist: ModelSetlist, item) {
  const headings = setlist.items.filter(other => 'heading' in other);
  return item.id ?? store.listSections(setlist.id)[headings.indexOf(item)].id;
}

export const LIBRARY_ACTIONS: Actions = {
  async createSetlist({ store, model, name, date }) {
    model.setlists.push({
      id: await store.createSetlist({ name, color, date }),
      name,
      date,
      items: [],
    });
  },
  async pasteSetlist({ store, model, name, date, pickFields, addSongScore, appendStoredSongs }) {
    const songs = Array.from({ length: 4 }, pickFields);
    const section = { name: 'Encore', startPosition: 3 };
    const updates = songs.map(fields => ({ songId: null, fields }));
    const [id] = await store.importSetlists([
      { kind: 'createFromUpdates', name, date, updates, sections: [section] },
    ]);
    const setlist = { id, name, date, items: [] };
    appendStoredSongs(setlist, songs.map(addSongScore));
    insertHeading(setlist, section);
    model.setlists.push(setlist);
  },
  async replaceLibrary({ store }) {
    await store.replaceLibrary(store.readLibrary());
  },
};

export const SETLIST_ACTIONS: Actions = {
  async saveSetlist({ store, setlist, name, date }) {
    await store.saveSetlist(setlist.id, { name, color, date });
    Object.assign(setlist, { name, date });
  },
  async duplicateSetlist({ store, model, setlist, name, appendStoredSongs }) {
    const id = await store.duplicateSetlist(setlist.id, `(${name})`);
    const copy = { id, name: `${setlist.name} (${name})`, date: null, items: [] };
    appendStoredSongs(copy, listSongs(setlist));
    copy.items = setlist.items.map(item => ('heading' in item ? { ...item } : copy.items.shift()));
    model.setlists.splice(model.setlists.indexOf(setlist) + 1, 0, copy);
  },
  async resetScores({ store, setlist }) {
    await store.resetScores(setlist.id);
    listSongs(setlist).forEach(song => Object.assign(song, { lastScore: null }));
  },
  async deleteSetlist({ store, model, setlist }) {
    await store.deleteSetlist(setlist.id);
    model.setlists = model.setlists.filter(other => other !== setlist);
    model.sessions = model.sessions.filter(session => session.setlistId !== setlist.id);
    removeSongReferences(model, listSongs(setlist));
  },
  async createSection({ store, setlist, name, pickIndex }) {
    const section = { name, startPosition: pickIndex(listSongs(setlist).length + 1) };
    await store.createSection(setlist.id, section);
    insertHeading(setlist, section);
  },
  async renameSection({ store, setlist, name, pick }) {
    const item = pick(setlist.items.filter(other => 'heading' in other));
    if (item) {
      await store.renameSection(getItemId(store, setlist, item), name);
      item.heading = name;
    }
  },
  async deleteSection({ store, setlist, pick }) {
    const item = pick(setlist.items.filter(other => 'heading' in other));
    if (item) {
      await store.deleteSection(setlist.id, getItemId(store, setlist, item));
      setlist.items = setlist.items.filter(other => other !== item);
    }
  },
  async moveSetlistItem({ store, model, setlist, pick, pickIndex }) {
    const item = pick(setlist.items);
    const index = pickIndex(setlist.items.length);
    if (item) {
      await store.moveSetlistItem(setlist.id, getItemId(store, setlist, item), index);
      setlist.items = setlist.items.filter(other => other !== item).toSpliced(index, 0, item);
      reorderSession(model, setlist);
    }
  },
  async createSong({ store, setlist, pickFields, addSongScore, appendStoredSongs }) {
    const fields = pickFields();
    await store.createSong(setlist.id, fields);
    appendStoredSongs(setlist, [addSongScore(fields)]);
  },
};
