import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { ResultCard } from '../../components/practice/ResultCard';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { PracticeCalendar } from '../../model/dueDate';
import type { NextDueSong } from '../../model/practicePlan';
import { PaddedColumn } from '../../theme/layout';
import { FieldLabel } from '../../theme/typography';

interface NothingDueProps {
  /** Null when the library has no songs, or only excluded ones. */
  nextDueSong: NextDueSong | null;
  calendar: PracticeCalendar;
}

export function NothingDue({ nextDueSong, calendar }: NothingDueProps): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();

  if (!nextDueSong) {
    return (
      <Container>
        <ResultCard
          icon="music-note-plus"
          title={t('today.noSongs')}
          message={t('today.noSongsMessage')}
        />
      </Container>
    );
  }
  const { title, dueDate } = nextDueSong;
  const message =
    dueDate === calendar.tomorrow
      ? t('today.nextTomorrow', { title })
      : t('today.nextOnDate', { title, date: formatDay(dueDate, 'weekdayDayMonth') });

  return (
    <Container gap={16}>
      <ResultCard
        icon="check-circle"
        title={t('today.nothingDue')}
        message={message}
        isHighlighted
      />
      <FieldLabel role="heading">{t('today.upcoming')}</FieldLabel>
    </Container>
  );
}

const Container = styled(PaddedColumn)`
  padding-bottom: 0;
`;
