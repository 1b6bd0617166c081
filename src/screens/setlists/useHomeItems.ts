import { useState } from 'react';

import { useToday } from '../../hooks/useToday';
import { isPastGig } from '../../model/isPastGig';
import { countDaysBetween, type LocalDate } from '../../model/localDate';
import {
  type ScheduledSetlist,
  type SetlistSchedule,
  useSetlistSchedule,
} from '../../queries/useSetlistSchedule';

export type HomeItem =
  | { type: 'setlist'; id: string; setlist: ScheduledSetlist; countdownDays?: number }
  | { type: 'pastToggle'; id: string; pastCount: number; isExpanded: boolean };

interface HomeItems {
  items: HomeItem[];
  /** The setlist that was last added while the list was mounted. */
  addedSetlistId: string | null;
  loadMoreItems(): void;
  setIsPastExpanded(isExpanded: boolean): void;
}

/** Fills a tablet. Launch reads no more than this, whatever the library's size. */
const INITIAL_LIMIT = 12;

function createItems(schedule: SetlistSchedule, today: LocalDate): HomeItem[] {
  const { currentSetlists, pastSetlists, pastCount, totalCount } = schedule;
  const items = currentSetlists.map((setlist, index): HomeItem => ({
    type: 'setlist',
    id: setlist.id,
    setlist,
    countdownDays: index === 0 && setlist.date ? countDaysBetween(today, setlist.date) : undefined,
  }));
  const hasUnloadedSetlists = currentSetlists.length < totalCount - pastCount;
  if (pastCount === 0 || hasUnloadedSetlists) {
    return items;
  }
  return [
    ...items,
    { type: 'pastToggle', id: 'pastToggle', pastCount, isExpanded: pastSetlists.length > 0 },
    ...pastSetlists.map((setlist): HomeItem => ({ type: 'setlist', id: setlist.id, setlist })),
  ];
}

/** The rows of the home screen. An added setlist is always among them. */
export function useHomeItems(): HomeItems {
  const today = useToday();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const [isPastExpanded, setIsPastExpanded] = useState<boolean | null>(null);
  const [addedSetlistId, setAddedSetlistId] = useState<string | null>(null);
  const schedule = useSetlistSchedule(today, limit, isPastExpanded);
  const { totalCount, newestSetlist } = schedule;
  const [previousCount, setPreviousCount] = useState(totalCount);

  if (totalCount !== previousCount) {
    setPreviousCount(totalCount);
    if (totalCount > previousCount && newestSetlist) {
      setAddedSetlistId(newestSetlist.id);
      setLimit(Math.max(limit, totalCount));
      setIsPastExpanded(isPastGig(newestSetlist, today) || isPastExpanded);
    }
  }

  return {
    items: createItems(schedule, today),
    addedSetlistId,
    loadMoreItems: () => setLimit(limit < totalCount ? 2 * limit : limit),
    setIsPastExpanded,
  };
}
