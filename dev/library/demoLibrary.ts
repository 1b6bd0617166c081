import type { Store } from '../../src/database/store';
import type { Library } from '../../src/model/library';
import { SETLIST_COLORS } from '../../src/model/setlist';
import { buildLibrary } from './buildLibrary';
import demoSongs from './demoSongs.json';

/** The songs and artists are fictional. */
export function createDemoLibrary(): Library {
  const { blue, pink, gold, green } = SETLIST_COLORS;
  return buildLibrary([
    { name: 'Friday Gig', color: blue, songs: demoSongs.fridayGig, sessionCount: 10 },
    { name: 'Wedding, first set', color: pink, songs: demoSongs.wedding, sessionCount: 7 },
    { name: 'Jazz trio', color: gold, songs: demoSongs.jazzTrio, sessionCount: 2 },
    { name: 'New originals', color: green, songs: demoSongs.originals },
  ]);
}

/** Adds the demo setlists after the stored ones, unless they were added before. */
export async function addDemoLibrary(store: Store): Promise<void> {
  const demo = createDemoLibrary();
  if (demo.setlists.some(setlist => store.getSetlist(setlist.id))) {
    return;
  }
  const stored = store.readLibrary();
  await store.replaceLibrary({
    setlists: [...stored.setlists, ...demo.setlists].map((setlist, position) => ({
      ...setlist,
      position,
    })),
    songs: [...stored.songs, ...demo.songs],
    sections: [...stored.sections, ...demo.sections],
    playTimes: [...stored.playTimes, ...demo.playTimes],
    excludedSongs: stored.excludedSongs,
    sessions: [...stored.sessions, ...demo.sessions],
    sessionEntries: [...stored.sessionEntries, ...demo.sessionEntries],
  });
}
