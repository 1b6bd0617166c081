import type { ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { ExportField } from '../../exchange/fields';
import type { FieldChange } from '../../exchange/plan/songChanges';
import { joinDetails } from '../../locales/formatters';
import { formatLength } from '../../model/songLength';
import { Card, Row, WrappingRow } from '../../theme/layout';
import { Caption, FieldLabel } from '../../theme/typography';
import { CardText } from './CardText';

function ChangeLine({ change }: { change: FieldChange<ExportField> }): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();

  function formatValue(value: FieldChange['newValue']): string {
    if (!value) {
      return t('import.emptyValue');
    }
    if (change.field === 'date') {
      return formatDay(String(value), 'date');
    }
    return change.field === 'lengthSeconds' ? formatLength(Number(value)) : String(value);
  }

  const field = t(`song.fields.${change.field}`);
  const oldValue = formatValue(change.oldValue);
  const newValue = formatValue(change.newValue);

  return (
    <View
      accessible
      role="group"
      aria-label={t('import.changeSpoken', { field, oldValue, newValue })}
    >
      <FieldLabel>{field}</FieldLabel>
      <WrappingRow gap={4}>
        <Caption>{oldValue}</Caption>
        <NewValueRow gap={4}>
          <Icon name="arrow-right" size={20} color="accent" />
          <Caption weight="medium" color="ink">
            {newValue}
          </Caption>
        </NewValueRow>
      </WrappingRow>
    </View>
  );
}

interface ChangeCardProps {
  title: string;
  /** Absent when the card is about a setlist. */
  setlistName?: string;
  /** Absent for a new song. */
  changes?: FieldChange<ExportField>[];
}

export function ChangeCard({ title, setlistName, changes }: ChangeCardProps): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      <View>
        <CardText text={title} weight="semiBold" />
        {setlistName !== undefined && (
          <Caption numberOfLines={1}>
            {joinDetails(!changes && t('songEditor.newTitle'), setlistName)}
          </Caption>
        )}
      </View>
      {changes?.map(change => (
        <ChangeLine key={change.field} change={change} />
      ))}
    </Card>
  );
}

const NewValueRow = styled(Row)`
  align-items: flex-start;
  max-width: 100%;
`;
