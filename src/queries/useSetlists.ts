import type { Setlist, SetlistOverview } from '../model/setlist';
import { useLiveQuery } from './useLiveQuery';

/** In library order. */
export function useSetlists(): SetlistOverview[] {
  return useLiveQuery(store => store.listSetlists(), []);
}

export function useSetlist(setlistId: string): Setlist {
  return useLiveQuery(store => store.getSetlist(setlistId), [setlistId]);
}

export function useSetlistOverview(setlistId: string): SetlistOverview {
  return useLiveQuery(store => store.getSetlistOverview(setlistId), [setlistId]);
}

export function useSetlistCount(): number {
  return useLiveQuery(store => store.countSetlists(), []);
}
