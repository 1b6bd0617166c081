import { useMemo } from 'react';

import { useToday } from '../hooks/useToday';
import { createPracticeCalendar, type PracticeCalendar } from '../model/dueDate';

/** Changes at local midnight. */
export function usePracticeCalendar(): PracticeCalendar {
  const today = useToday();
  return useMemo(() => createPracticeCalendar(today), [today]);
}
