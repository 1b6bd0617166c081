import { planPractice, type PracticePlan } from '../model/practicePlan';
import type { PracticeSuggestion } from '../model/practiceReason';
import { suggestSetlistPractice } from '../model/progress';
import type { SetlistItem } from '../model/setlist';
import { useLiveQuery } from './useLiveQuery';
import { usePracticeCalendar } from './usePracticeCalendar';

export function usePracticePlan(minutes: number): PracticePlan {
  const calendar = usePracticeCalendar();
  return useLiveQuery(
    store => planPractice(store.listPracticeCandidates(calendar, minutes), calendar, minutes),
    [calendar, minutes],
  );
}

export function useSetlistSuggestions({ id, date }: SetlistItem): PracticeSuggestion[] {
  const calendar = usePracticeCalendar();
  return useLiveQuery(
    store => suggestSetlistPractice(store.listSongProgress(id), date, calendar),
    [id, date, calendar],
  );
}
