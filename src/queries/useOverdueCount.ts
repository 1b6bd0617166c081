import { useLiveQuery } from './useLiveQuery';
import { usePracticeCalendar } from './usePracticeCalendar';

/** Returns how many of the setlist's ready songs are due. */
export function useOverdueCount(setlistId: string): number {
  const calendar = usePracticeCalendar();
  return useLiveQuery(store => store.countOverdueSongs(setlistId, calendar), [setlistId, calendar]);
}
