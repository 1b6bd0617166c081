import type { LocalDate } from '../model/localDate';
import type { SetlistItem, SetlistOverview } from '../model/setlist';
import { useLiveQuery } from './useLiveQuery';

export interface SetlistSchedule {
  /** Coming gigs, and then undated setlists. */
  currentSetlists: SetlistOverview[];
  /** Empty while they are collapsed. */
  pastSetlists: SetlistOverview[];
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
      const currentSetlists = store.listCurrentSetlists(today, limit);
      const includesPast = isPastExpanded ?? currentSetlists.length === 0;
      return {
        currentSetlists,
        pastSetlists: includesPast ? store.listPastSetlists(today, limit) : [],
        pastCount: store.countPastSetlists(today),
        totalCount: store.countSetlists(),
        newestSetlist: store.getNewestSetlist(),
      };
    },
    [today, limit, isPastExpanded],
  );
}
