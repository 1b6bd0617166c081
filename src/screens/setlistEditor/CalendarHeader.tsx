import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { addCalendarDays } from '../../model/localDate';
import { Row } from '../../theme/layout';
import { Caption, Heading } from '../../theme/typography';

/** What Calendar passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: { toString(format: string): string };
  firstDay: number;
  addMonth(count: number): void;
}

const REFERENCE_SUNDAY = '2000-01-02';

export function CalendarHeader({ month, firstDay, addMonth }: CalendarHeaderProps): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const weekDates = Array.from({ length: 7 }, (_value, index) =>
    addCalendarDays(REFERENCE_SUNDAY, firstDay + index),
  );

  return (
    <>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('setlistEditor.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Heading size={20} align="center" style={styles.cell}>
          {formatDay(month.toString('yyyy-MM-dd'), 'monthYear')}
        </Heading>
        <IconButton
          icon="chevron-right"
          label={t('setlistEditor.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weekDates.map(date => (
          <Caption key={date} size={14} maxFontScale={1.2} align="center" style={styles.cell}>
            {formatDay(date, 'shortWeekday')}
          </Caption>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
