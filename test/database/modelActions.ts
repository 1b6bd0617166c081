import { pickItem, type Random } from '../../dev/library/seededRandom';
import { SCORES } from '../../src/model/score';
import { appendNameSuffix, SETLIST_COLORS } from '../../src/model/setlist';
import { shuffleItems } from '../../src/model/shuffle';
import type { Store } from '../../src/database/store';
import { createSongFields } from '../support/storeFixtures';
import {
  findOrAddEntry,
  listIncompleteIds,
  removeSong,
  requeueOrFinish,
  type Model,
  type ModelSession,
  type ModelSetlist,
  type ModelSong,
} from './referenceModel';

/** Randomly chosen operands. An action runs only when those that its group needs exist. */
export interface ActionContext {
  store: Store;
  model: Model;
  random: Random;
  text: string;
  setlist: ModelSetlist;
  song: ModelSong;
  session: ModelSession;
}

/** Applies one write to both the Store and the model. */
type Actions = Record<string, (context: ActionContext) => Promise<void>>;

const color = SETLIST_COLORS.blue;

/** Appends to the model a song that the Store has created, under the id that the Store chose. */
function appendSong(store: Store, setlist: ModelSetlist, song: Omit<ModelSong, 'id'>) {
  setlist.songs.push({ ...song, id: store.listSongs(setlist.id)[setlist.songs.length].id });
}

export const LIBRARY_ACTIONS: Actions = {
  async createSetlist({ store, model, text: name }) {
    model.setlists.push({ id: await store.createSetlist({ name, color }), name, songs: [] });
  },
  async importNewSetlist({ store, model, text: name }) {
    const titles = ['One', 'Two', 'Three'];
    const songs = titles.map(title => createSongFields({ title }));
    await store.importSetlists([{ kind: 'create', name, songs }]);
    const setlist = { id: store.listSetlists().at(-1)!.id, name, songs: [] };
    model.setlists.push(setlist);
    titles.forEach(title => appendSong(store, setlist, { title, lastScore: null }));
  },
  async replaceLibrary({ store }) {
    await store.replaceLibrary(store.readLibrary());
  },
};

export const SETLIST_ACTIONS: Actions = {
  async saveSetlist({ store, setlist, text: name }) {
    await store.saveSetlist(setlist.id, { name, color });
    setlist.name = name;
  },
  async duplicateSetlist({ store, model, setlist }) {
    const id = await store.duplicateSetlist(setlist.id, '(copy)');
    const copy = { id, name: appendNameSuffix(setlist.name, '(copy)'), songs: [] };
    setlist.songs.forEach(song => appendSong(store, copy, song));
    model.setlists.splice(model.setlists.indexOf(setlist) + 1, 0, copy);
  },
  async resetScores({ store, setlist }) {
    await store.resetScores(setlist.id);
    setlist.songs = setlist.songs.map(song => ({ ...song, lastScore: null }));
  },
  async deleteSetlist({ store, model, setlist }) {
    await store.deleteSetlist(setlist.id);
    model.setlists = model.setlists.filter(other => other !== setlist);
    model.sessions = model.sessions.filter(session => session.setlistId !== setlist.id);
  },
  async createSong({ store, setlist, text: title }) {
    await store.createSong(setlist.id, createSongFields({ title }));
    appendSong(store, setlist, { title, lastScore: null });
  },
  async importAppendedSong({ store, setlist, text: title }) {
    const songs = [createSongFields({ title })];
    await store.importSetlists([{ kind: 'append', setlistId: setlist.id, songs }]);
    appendSong(store, setlist, { title, lastScore: null });
  },
};

export const SONG_ACTIONS: Actions = {
  async saveSong({ store, song, text: title }) {
    await store.saveSong(song.id, createSongFields({ title }));
    song.title = title;
  },
  async moveSong({ store, model, setlist, song, session }) {
    const target = model.setlists.find(other => other !== setlist);
    if (target) {
      await store.saveAndMoveSong(song.id, createSongFields({ title: song.title }), target.id);
      removeSong(setlist, song, session);
      target.songs.push(song);
    }
  },
  async reorderSong({ store, setlist, song, random }) {
    const position = Math.floor(random() * setlist.songs.length);
    await store.reorderSong(song.id, position);
    setlist.songs = setlist.songs.filter(other => other !== song).toSpliced(position, 0, song);
  },
  async copySongs({ store, model, song, random }) {
    const target = pickItem(model.setlists, random);
    await store.copySongs([song.id], target.id);
    appendSong(store, target, song);
  },
  async deleteSong({ store, setlist, song, session }) {
    await store.deleteSongs([song.id]);
    removeSong(setlist, song, session);
  },
  async importUpdatedSong({ store, setlist, song, text: title }) {
    const updates = [{ songId: song.id, fields: createSongFields({ title }) }];
    await store.importSetlists([{ kind: 'update', setlistId: setlist.id, updates }]);
    setlist.songs = [{ ...song, title }, ...setlist.songs.filter(other => other !== song)];
  },
  async startSession({ store, model, setlist, session, random }) {
    const songOrder = shuffleItems(setlist.songs, random).map(song => song.id);
    const id = await store.startSession(setlist.id, 'shuffle', songOrder);
    if (session) {
      session.status = 'abandoned';
    }
    const setlistId = setlist.id;
    model.sessions.push({
      id,
      setlistId,
      status: 'active',
      songOrder,
      currentIndex: 0,
      entries: [],
    });
  },
};

export const SESSION_ACTIONS: Actions = {
  async recordScore({ store, model, session, random }) {
    const songId = session.songOrder[session.currentIndex];
    const score = pickItem([...SCORES, null, null], random);
    await store.recordScore(session.id, songId, score, false);

    const entry = findOrAddEntry(session, songId);
    if (score !== null) {
      Object.assign(entry, { outcome: 'scored', score });
      const songs = model.setlists.flatMap(setlist => setlist.songs);
      songs.find(song => song.id === songId)!.lastScore = score;
    } else if (entry.outcome === 'pending') {
      entry.outcome = 'skipped';
    }
    if (session.currentIndex < session.songOrder.length - 1) {
      session.currentIndex += 1;
    } else if (listIncompleteIds(session).length === 0) {
      session.status = 'finished';
    }
  },
  async recordHintShown({ store, session }) {
    const songId = session.songOrder[session.currentIndex];
    await store.recordHintShown(session.id, songId);
    findOrAddEntry(session, songId).hintShown = true;
  },
  async setCurrentIndex({ store, session, random }) {
    session.currentIndex = Math.floor(random() * session.songOrder.length);
    await store.setCurrentIndex(session.id, session.currentIndex);
  },
  async playIncompleteSongs({ store, session }) {
    await store.playIncompleteSongs(session.id);
    requeueOrFinish(session, session.songOrder);
  },
  async finishSession({ store, session }) {
    await store.finishSession(session.id);
    for (const songId of listIncompleteIds(session)) {
      findOrAddEntry(session, songId).outcome = 'skipped';
    }
    session.status = 'finished';
  },
  async abandonSession({ store, session }) {
    await store.abandonSession(session.id);
    session.status = 'abandoned';
  },
};
