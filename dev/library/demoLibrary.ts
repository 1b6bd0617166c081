import { nextFriday } from 'date-fns/nextFriday';

import type { Store } from '../../src/database/store';
import type { Library } from '../../src/model/library';
import { addCalendarDays, formatLocalDate } from '../../src/model/localDate';
import { SETLIST_COLORS } from '../../src/model/setlist';
import { buildLibrary, type SetlistSpec } from './buildLibrary';
import demoSongs from './demoSongs.json';

function listDemoSetlists(): SetlistSpec[] {
  const { blue, pink, gold, green, purple, orange } = SETLIST_COLORS;
  const { fridayGig, wedding, jazzTrio, originals } = demoSongs;
  const friday = formatLocalDate(nextFriday(new Date()));
  const danceSongs = wedding.slice(2, 6);
  const transposedSong = { ...fridayGig[1]!, startChord: 'Gm7', key: 'Dm' };

  return [
    {
      name: 'Friday Gig',
      color: blue,
      date: friday,
      songs: [...fridayGig.slice(0, 5), ...danceSongs, ...fridayGig.slice(5)],
      sections: [
        { name: 'Set 1', startPosition: 0 },
        { name: 'Set 2', startPosition: 5 },
        { name: 'Encore', startPosition: 10 },
      ],
      sessionCount: 10,
    },
    {
      name: 'Wedding',
      color: pink,
      date: addCalendarDays(friday, 22),
      songs: [...wedding, transposedSong, fridayGig[0]!],
      sessionCount: 7,
    },
    { name: 'Jazz trio', color: gold, songs: jazzTrio, sessionCount: 5, historyDayCount: 6 },
    { name: 'New originals', color: green, songs: originals },
    {
      name: 'Harbour festival',
      color: purple,
      date: addCalendarDays(friday, -34),
      songs: fridayGig,
      isPerformed: true,
    },
    {
      name: 'The Anchor',
      color: orange,
      date: addCalendarDays(friday, -63),
      songs: [...fridayGig.slice(0, 3), ...danceSongs],
      isPerformed: true,
    },
  ];
}

/** The songs and artists are fictional. Dates are relative to today. */
export function createDemoLibrary(): Library {
  return buildLibrary(listDemoSetlists());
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
