import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import { useScrollIntoView } from '../../components/forms/useScrollIntoView';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../../contexts/TranslationContext';
import { useToday } from '../../hooks/useToday';
import type { Formatters } from '../../locales/formatters';
import { getFirstWeekday } from '../../model/firstWeekday';
import type { LocalDate } from '../../model/localDate';
import { PAGE_PADDING } from '../../theme/metrics';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

interface MonthCalendarProps {
  selectedDate: LocalDate | null;
  onSelect(date: LocalDate): void;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Calendar announces each month to screen readers with the names in its global LocaleConfig. */
function setCalendarLocale({ localeTag, formatDay }: Formatters): void {
  const monthNames = Array.from({ length: 12 }, (_value, index) =>
    formatDay(`2000-${String(index + 1).padStart(2, '0')}-01`, 'shortMonth'),
  );
  LocaleConfig.locales[localeTag] = { ...LocaleConfig.locales[''], monthNames };
  LocaleConfig.defaultLocale = localeTag;
}

/** Scrolls into view when it mounts. Must be inside a FormScrollView. */
export function MonthCalendar({ selectedDate, onSelect }: MonthCalendarProps): ReactNode {
  const formatters = useFormatters();
  const { device } = useServices();
  const today = useToday();
  const panelRef = useScrollIntoView();

  useEffect(() => setCalendarLocale(formatters), [formatters]);

  return (
    <View ref={panelRef} collapsable={false} testID="calendar" style={styles.panel}>
      <Calendar
        current={selectedDate ?? today}
        firstDay={getFirstWeekday(device.getRegionCode())}
        markedDates={{
          [today]: { today: true },
          ...(selectedDate && { [selectedDate]: { selected: true } }),
        }}
        onDayPress={day => onSelect(day.dateString)}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
      />
    </View>
  );
}

// As wide as the screen, so that seven days are large enough to tap.
const styles = StyleSheet.create({
  panel: { marginHorizontal: -PAGE_PADDING },
});
