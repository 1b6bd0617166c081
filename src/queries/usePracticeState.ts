import type { PracticeState } from '../model/repertoire';
import { useLiveQuery } from './useLiveQuery';

export function usePracticeState(identity: string): PracticeState {
  return useLiveQuery(store => store.getRepertoireSong(identity), [identity]);
}
