import { createPracticeCalendar } from '../model/dueDate';
import type { LocalDate } from '../model/localDate';
import type { SetlistItem, SetlistOverview } from '../model/setlist';
import { useLiveQuery } from './useLiveQuery';

export interface ScheduledSetlist extends SetlistOverview {
  /** The number of ready songs that are due. Zero for a past gig. */
  overdueCount: number;
}

export interface SetlistSchedule {
  /** Coming gigs, and then undated setlists. */
  currentSetlists: ScheduledSetlist[];
  /** Empty while they are collapsed. */
  pastSetlists: ScheduledSetlist[];
  pastCount: number;
  totalCount: number;
  newestSetlist: SetlistItem | null;
}

/**
 * Reads at most `limit` setlists of each group. A null `isPastExpanded` expands the past gigs only
 * if there are no other setlists.
 */
export function useSetlistSchedule(
  today: LocalDate,
  limit: number,
  isPastExpanded: boolean | null,
): SetlistSchedule {
  return useLiveQuery(
    store => {
      const overviews = store.listCurrentSetlists(today, limit);
      const setlistIds = overviews.map(setlist => setlist.id);
      const overdueCounts = store.countOverdueSongs(setlistIds, createPracticeCalendar(today));
      const currentSetlists = overviews.map((setlist, index) => ({
        ...setlist,
        overdueCount: overdueCounts[index]!,
      }));
      const includesPast = isPastExpanded ?? currentSetlists.length === 0;
      const pastSetlists = includesPast ? store.listPastSetlists(today, limit) : [];
      return {
        currentSetlists,
        pastSetlists: pastSetlists.map(setlist => ({ ...setlist, overdueCount: 0 })),
        pastCount: store.countPastSetlists(today),
        totalCount: store.countSetlists(),
        newestSetlist: store.getNewestSetlist(),
      };
    },
    [today, limit, isPastExpanded],
  );
}
