import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { TouchableRow } from '../../components/controls/Touchable';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { COLUMN_FIELDS, type ColumnField } from '../../exchange/fields';
import { createExcerpt, formatField } from '../../exchange/messages';
import {
  assignColumn,
  type ColumnDescription,
  type Layout,
  setHasHeader,
} from '../../exchange/parse/layout';
import type { SheetSummary } from '../../exchange/parse/preview';
import type { Table } from '../../exchange/table';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { Fill } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { PagedItems } from './PagedItems';

export interface LayoutEditorProps {
  table: Table;
  layout: Layout;
  sheet: SheetSummary;
  onChangeLayout(layout: Layout): void;
}

export function LayoutEditor({
  table,
  layout,
  sheet,
  onChangeLayout,
}: LayoutEditorProps): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const { showMenu } = useDialogs();
  const hasHeader = layout.headerRowNumber !== null;

  function getFieldLabel(field: ColumnField | null): string {
    return field ? formatField(tSpreadsheet, field) : t('import.leaveOut');
  }

  function getColumnTitle({ letter, headerText }: ColumnDescription): string {
    return headerText
      ? joinDetails(letter, createExcerpt(headerText))
      : t('import.columnName', { letter });
  }

  async function chooseField(column: ColumnDescription): Promise<void> {
    const chosenLayout = await showMenu({
      title: getColumnTitle(column),
      items: [...COLUMN_FIELDS, null].map(field => ({
        value: assignColumn(layout, column.columnIndex, field),
        label: getFieldLabel(field),
        isCurrent: field === column.field,
      })),
    });
    if (chosenLayout) {
      onChangeLayout(chosenLayout);
    }
  }

  function renderColumn(column: ColumnDescription): ReactNode {
    const title = getColumnTitle(column);
    const sample = createExcerpt(column.sampleText);
    const fieldLabel = getFieldLabel(column.field);
    return (
      <ColumnRow
        aria-label={joinLabels(title, sample, fieldLabel)}
        onPress={() => chooseField(column)}
      >
        <Fill>
          <BodyText numberOfLines={1}>{title}</BodyText>
          <Caption numberOfLines={1}>{sample}</Caption>
        </Fill>
        <Caption weight="semiBold" color={column.field ? 'accent' : 'muted'}>
          {fieldLabel}
        </Caption>
        <Icon name="chevron-down" />
      </ColumnRow>
    );
  }

  return (
    <View>
      <ChoiceRow
        role="checkbox"
        label={t('import.hasHeader')}
        isChecked={hasHeader}
        onPress={() => onChangeLayout(setHasHeader(table, layout, !hasHeader))}
      />
      <PagedItems items={sheet.columns} initialCount={20} renderItem={renderColumn} />
    </View>
  );
}

const ColumnRow = styled(TouchableRow)`
  gap: 4px;
  padding: 8px 0;
`;
