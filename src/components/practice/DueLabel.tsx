import type { ReactNode } from 'react';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { getValidDueDate } from '../../model/dueDate';
import { usePracticeCalendar } from '../../queries/usePracticeCalendar';
import { usePracticeState } from '../../queries/usePracticeState';
import { useSongExclusion } from '../../queries/useSongExclusion';
import { Caption } from '../../theme/typography';
import { describeDueDate } from './describeDueDate';

/** When a song is due, or that it is new or excluded from Today. */
export function DueLabel({ identity }: { identity: string }): ReactNode {
  const t = useTranslate();
  const formatters = useFormatters();
  const calendar = usePracticeCalendar();
  const state = usePracticeState(identity);
  const { isExcluded } = useSongExclusion(identity);

  if (isExcluded) {
    return <Caption>{t('due.excluded')}</Caption>;
  }
  if (state.lastScore === null) {
    return state.playDate === null && <Caption>{t('reasons.new')}</Caption>;
  }
  const dueDate = getValidDueDate(state, calendar);
  return <Caption>{describeDueDate(t, formatters, dueDate, calendar)}</Caption>;
}
