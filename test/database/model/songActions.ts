import { createSongFields } from '../../support/storeFixtures';
import type { ActionContext, Actions } from './actionContext';
import { getGroup, listSongs, type ModelSong } from './referenceModel';
import { addToSession, removeFromSession } from './sessionRules';
import { editSong, FIELDS, removeSongReferences } from './songRules';

/** Each step has already checked the stored usual values against the model. */
function readUsualValues(store, song: ModelSong) {
  const { title, key, bpm } = store.getRepertoireSong(store.getSong(song.id).identity);
  return { title, key, bpm };
}

export function pickEditedFields({ song, pickFields, pickSubset }: ActionContext) {
  const { title, key, bpm } = song;
  const changes = pickSubset([...FIELDS]).map(field => [field, pickFields()[field]]);
  return { title, key, bpm, ...Object.fromEntries(changes) };
}

export function moveSongs(
  { model, setlist, otherSetlist, session }: ActionContext,
  songs: ModelSong[],
) {
  setlist.items = setlist.items.filter(item => !songs.includes(item));
  otherSetlist.items.push(...songs);
  if (session?.setlistId === setlist.id) {
    removeFromSession(model, songs);
  }
  addToSession(
    model,
    otherSetlist,
    songs.map(song => song.id),
  );
}

export const SONG_ACTIONS: Actions = {
  async saveSong(context) {
    const { store, model, song, scope } = context;
    const fields = pickEditedFields(context);
    await store.saveSong(song.id, createSongFields(fields), scope);
    editSong(model, song, fields, scope);
  },
  async applyUsualValues({ store, model, song }) {
    const usualValues = readUsualValues(store, song);
    await store.applyUsualValues(song.id);
    editSong(model, song, usualValues);
  },
  async addRepertoireSong({ store, model, song, pick, addSongScore, appendStoredSongs }) {
    const target = pick(model.setlists);
    const usualValues = readUsualValues(store, song);
    await store.addRepertoireSongs([store.getSong(song.id)!.identity], target.id);
    appendStoredSongs(target, [addSongScore(usualValues)]);
  },
  async copySongs({ store, model, setlist, pick, pickSubset, appendStoredSongs }) {
    const target = pick(model.setlists);
    const songs = pickSubset(listSongs(setlist));
    await store.copySongs(
      songs.map(song => song.id),
      target.id,
    );
    appendStoredSongs(target, songs);
  },
  async deleteSongs({ store, model, setlist, pickSubset }) {
    const songs = pickSubset(listSongs(setlist));
    await store.deleteSongs(songs.map(song => song.id));
    setlist.items = setlist.items.filter(item => !songs.includes(item));
    removeSongReferences(model, songs);
  },
  async toggleExclusion({ store, model, song }) {
    const wasExcluded = model.excludedGroups.delete(getGroup(song));
    await store.setSongExcluded(store.getSong(song.id)!.identity, !wasExcluded);
    if (!wasExcluded) {
      model.excludedGroups.add(getGroup(song));
    }
  },
};

export const MOVE_ACTIONS: Actions = {
  async moveSongs(context) {
    const { store, setlist, otherSetlist, pickSubset } = context;
    const songs = pickSubset(listSongs(setlist));
    await store.moveSongs(
      songs.map(song => song.id),
      otherSetlist.id,
    );
    moveSongs(context, songs);
  },
  async saveAndMoveSong(context) {
    const { store, model, song, otherSetlist, scope } = context;
    const fields = pickEditedFields(context);
    await store.saveAndMoveSong(song.id, createSongFields(fields), otherSetlist.id, scope);
    editSong(model, song, fields, scope);
    moveSongs(context, [song]);
  },
};
