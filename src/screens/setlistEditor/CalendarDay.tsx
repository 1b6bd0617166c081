import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Button } from '../../components/controls/Button';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';

/** What Calendar passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  marking?: { today?: boolean; selected?: boolean };
  onPress?(date: DateData): void;
}

export function CalendarDay({ date, marking, onPress }: CalendarDayProps): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const unselectedVariant = marking?.today ? 'accent' : 'plain';

  return (
    date && (
      <Button
        label={String(date.day)}
        aria-label={joinLabels(
          `${date.day} ${formatDay(date.dateString, 'monthYear')}`,
          formatDay(date.dateString, 'weekday'),
          marking?.today && t('setlists.today'),
        )}
        accessibilityState={{ selected: marking?.selected }}
        variant={marking?.selected ? 'filled' : unselectedVariant}
        onPress={() => onPress?.(date)}
        style={styles.day}
      />
    )
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', minWidth: 0, paddingHorizontal: 0 },
});
