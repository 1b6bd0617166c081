import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { LocalDate } from '../../model/localDate';
import { Column, Fill, Row } from '../../theme/layout';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText, FieldLabel, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { MonthCalendar } from './MonthCalendar';

interface GigDatePickerProps {
  date: LocalDate | null;
  onChange(date: LocalDate | null): void;
}

/** A field that expands into a calendar. */
export function GigDatePicker({ date, onChange }: GigDatePickerProps): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('setlistEditor.date');
  const dateText = date ? formatDay(date, 'fullDate') : t('setlistEditor.noDate');

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectDate(selectedDate: LocalDate | null): void {
    setIsExpanded(false);
    onChange(selectedDate);
  }

  return (
    <Column gap={4}>
      <FieldLabel aria-hidden>{label}</FieldLabel>
      <Border gap={0} $isFocused={isExpanded}>
        <Toggle
          aria-label={joinLabels(dateText, label)}
          aria-expanded={isExpanded}
          onPress={toggleCalendar}
        >
          <Icon name="calendar-blank-outline" color="muted" />
          <Fill>
            <BodyText color={date ? 'ink' : 'muted'} maxFontScale={MAX_HEADING_FONT_SCALE}>
              {dateText}
            </BodyText>
          </Fill>
          {date === null && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
          )}
        </Toggle>
        {date !== null && (
          <IconButton
            icon="close"
            label={t('setlistEditor.clearDate')}
            onPress={() => selectDate(null)}
          />
        )}
      </Border>
      {isExpanded && <MonthCalendar selectedDate={date} onSelect={selectDate} />}
    </Column>
  );
}

const Border = styled(Row)<{ $isFocused: boolean }>`
  border: 1px solid ${({ theme, $isFocused }) => ($isFocused ? theme.accent : theme.outline)};
  border-radius: ${CORNER_RADIUS}px;
`;

const Toggle = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${MIN_TARGET_SIZE + 2}px;
  padding: 4px 12px;
`;
