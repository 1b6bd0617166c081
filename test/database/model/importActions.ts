import { createSongFields } from '../../support/storeFixtures';
import type { Actions } from './actionContext';
import { listSections, listSongs, type ModelSetlist, type ModelSong } from './referenceModel';
import { reorderSession } from './sessionRules';
import { insertHeading } from './setlistActions';
import { moveSongs, pickEditedFields } from './songActions';
import { editSong } from './songRules';

function replaceItems(setlist: ModelSetlist, songs: ModelSong[], sections) {
  setlist.items = songs;
  sections.forEach(section => insertHeading(setlist, section));
}

export const IMPORT_ACTIONS: Actions = {
  async importNewSetlist({ store, model, name, date, pickFields, appendStoredSongs }) {
    const songs = Array.from({ length: 3 }, pickFields);
    await store.importSetlists([{ kind: 'create', name, date, songs }]);
    const setlist = { id: store.listSetlists().at(-1)!.id, name, date, items: [] };
    appendStoredSongs(setlist, songs);
    model.setlists.push(setlist);
  },
  async importAppendedSection({ store, setlist, name, pickFields, appendStoredSongs }) {
    const songs = [pickFields()];
    const sections = [{ name, startPosition: 0 }];
    await store.importSetlists([{ kind: 'append', setlistId: setlist.id, songs, sections }]);
    setlist.items.push({ heading: name });
    appendStoredSongs(setlist, songs);
  },
  async importUpdatedSong(context) {
    const { store, model, setlist, song, name, pick } = context;
    const fields = pickEditedFields(context);
    const updates = [{ songId: song.id, fields: createSongFields(fields) }];
    const sections = pick([undefined, [{ name, startPosition: 1 }]]);
    await store.importSetlists([{ kind: 'update', setlistId: setlist.id, updates, sections }]);
    editSong(model, song, fields);
    replaceItems(
      setlist,
      [...new Set([song, ...listSongs(setlist)])],
      sections ?? listSections(setlist),
    );
    reorderSession(model, setlist);
  },
  async importMovedSong(context) {
    const { store, model, setlist, song, name } = context;
    const fields = pickEditedFields(context);
    const sections = listSections({
      ...setlist,
      items: setlist.items.filter(item => item !== song),
    });
    await store.importSetlists([
      { kind: 'update', setlistId: setlist.id, updates: [], sections },
      {
        kind: 'createFromUpdates',
        name,
        updates: [{ songId: song.id, fields: createSongFields(fields) }],
      },
    ]);
    const otherSetlist = { id: store.listSetlists().at(-1)!.id, name, date: null, items: [] };
    model.setlists.push(otherSetlist);
    editSong(model, song, fields);
    moveSongs({ ...context, otherSetlist }, [song]);
    reorderSession(model, setlist);
  },
};
