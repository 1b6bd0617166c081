import { pickItem, type Random } from '../../../dev/library/seededRandom';
import type { Store } from '../../../src/database/store';
import { shuffleItems } from '../../../src/model/shuffle';
import { createSongFields } from '../../support/storeFixtures';
import { findActiveSession, getGroup, listSongs, type Model, TITLE_GROUPS } from './referenceModel';
import { appendSongs, getSongScore } from './songRules';

/** Chooses random operands. An action runs only when those that its group needs exist. */
export function createActionContext(store: Store, model: Model, random: Random, name: string) {
  const pick = <Item>(items: readonly Item[]) => pickItem(items, random);
  const pickFields = () =>
    createSongFields({
      title: pick(Object.keys(TITLE_GROUPS)),
      key: pick(['', 'G', 'Am']),
      bpm: pick([null, 96, 120]),
    });
  const setlist = pick(model.setlists);

  return {
    store,
    model,
    name,
    setlist,
    otherSetlist: pick(model.setlists.filter(other => other !== setlist)),
    song: setlist && pick(listSongs(setlist)),
    session: findActiveSession(model)!,
    date: pick([null, '2027-01-16']),
    scope: pick(['thisSetlist', 'allSetlists'] as const),
    pick,
    pickFields,
    pickIndex: (count: number) => Math.floor(random() * count),
    /** Returns up to `maxCount` items in random order, and at least one unless there is none. */
    pickSubset: <Item>(items: Item[], maxCount = 2) =>
      shuffleItems(items, random).slice(0, 1 + Math.floor(random() * maxCount)),
    addSongScore: fields => ({ ...fields, ...getSongScore(model, getGroup(fields)) }),
    /** Appends to the model the songs that the Store has appended to `target`. */
    appendStoredSongs: (target, songs) =>
      appendSongs(
        model,
        target,
        songs,
        store.listSongs(target.id).map(song => song.id),
      ),
  };
}

export type ActionContext = ReturnType<typeof createActionContext>;

/** Each applies one write to both the Store and the model. */
export type Actions = Record<string, (context: ActionContext) => Promise<void>>;
