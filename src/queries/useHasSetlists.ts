import { useLiveQuery } from './useLiveQuery';

export function useHasSetlists(): boolean {
  return useLiveQuery(store => store.countSetlists() > 0, []);
}
