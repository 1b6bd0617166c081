import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import { COLUMN_FIELDS } from '../../exchange/fields';
import { createExcerpt, formatField } from '../../exchange/messages';
import { getShortText } from '../../exchange/parse/cells/textCell';
import {
  assignColumn,
  type ColumnDescription,
  type ColumnRole,
} from '../../exchange/parse/editLayout';
import { MAX_SEARCHED_ROW_COUNT } from '../../exchange/parse/findHeader';
import { createLayout, type Layout } from '../../exchange/parse/layout';
import type { SheetSummary } from '../../exchange/parse/readSheet';
import type { Table } from '../../exchange/table';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { MenuRow } from './MenuRow';
import { PagedItems } from './PagedItems';

export interface LayoutEditorProps {
  table: Table;
  layout: Layout;
  sheet: SheetSummary;
  onChangeLayout(layout: Layout): void;
}

const EXCERPT_CELL_COUNT = 8;

export function LayoutEditor({
  table,
  layout,
  sheet,
  onChangeLayout,
}: LayoutEditorProps): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');

  const headerItems = table.rows.slice(0, MAX_SEARCHED_ROW_COUNT).map(({ rowNumber, cells }) => ({
    value: rowNumber,
    label: t('import.rowName', { row: rowNumber }),
    description: createExcerpt(
      joinLabels(...Object.values(cells).slice(0, EXCERPT_CELL_COUNT).map(getShortText)),
    ),
  }));
  const roleItems: { value: ColumnRole; label: string }[] = [
    { value: null, label: t('import.leaveOut') },
    { value: 'noteLine', label: t('import.addToNotes') },
    ...COLUMN_FIELDS.map(field => ({ value: field, label: formatField(tSpreadsheet, field) })),
  ];

  function renderColumn({
    columnIndex,
    letter,
    headerText,
    sampleText,
    role,
  }: ColumnDescription): ReactNode {
    return (
      <MenuRow
        title={
          headerText
            ? joinDetails(letter, createExcerpt(headerText))
            : t('import.columnName', { letter })
        }
        description={createExcerpt(sampleText)}
        value={role}
        items={roleItems}
        onChange={newRole => onChangeLayout(assignColumn(layout, columnIndex, newRole))}
      />
    );
  }

  return (
    <View>
      <MenuRow
        title={t('import.headerRow')}
        value={layout.headerRowNumber}
        items={[{ value: null, label: t('import.noHeader') }, ...headerItems]}
        onChange={rowNumber =>
          onChangeLayout({ ...createLayout(table, rowNumber), roundsBpm: layout.roundsBpm })
        }
      />
      <PagedItems items={sheet.columns} initialCount={20} renderItem={renderColumn} />
    </View>
  );
}
