import { useToday } from '../hooks/useToday';
import type { PracticeWeek } from '../model/practiceWeek';
import type { SessionOverview } from '../model/sessionOverview';
import { useLiveQuery } from './useLiveQuery';

/** Newest first. */
export function usePastSessions(setlistId: string): SessionOverview[] {
  return useLiveQuery(store => store.listPastSessions(setlistId), [setlistId]);
}

/** Sessions of every kind, newest first. */
export function useRecentSessions(maxCount: number): SessionOverview[] {
  return useLiveQuery(store => store.listRecentSessions(maxCount), [maxCount]);
}

export function usePracticeWeek(): PracticeWeek {
  const today = useToday();
  return useLiveQuery(store => store.getPracticeWeek(today), [today]);
}
