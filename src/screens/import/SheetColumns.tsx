import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { joinLabels } from '../../locales/formatters';
import type { ColumnDescription } from '../../spreadsheet/layout';
import { createExcerpt, formatField, formatIgnoredSheet } from '../../spreadsheet/messages';
import { Fill, Row } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { LayoutEditor, type LayoutEditorProps } from './LayoutEditor';

/** Says how one sheet's columns are read and what is left out, and lets the user change it. */
export function SheetColumns(props: LayoutEditorProps): ReactNode {
  const { sheetName, columns, ignoredColumns, ignoredReason, leadingRowCount } = props.sheet;
  const { t } = useTranslation();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const [isEditing, setIsEditing] = useState(false);

  function getColumnName({ headerText, letter }: ColumnDescription): string {
    return createExcerpt(headerText) || t('import.columnName', { letter });
  }

  function describeMapping(column: ColumnDescription): string | null {
    if (column.field === null) {
      return null;
    }
    const names = { column: getColumnName(column), field: formatField(tSpreadsheet, column.field) };
    return names.column === names.field ? names.field : t('import.columnMapping', names);
  }

  return (
    <>
      <Row>
        <Fill>
          {sheetName !== null && <BodyText $weight="medium">{sheetName}</BodyText>}
          <Caption>{joinLabels(...columns.map(describeMapping)) || t('import.noColumns')}</Caption>
          {ignoredReason === null && ignoredColumns.length > 0 && (
            <Caption $color="warning" numberOfLines={6}>
              {t('import.ignoredColumns', {
                columns: joinLabels(...ignoredColumns.map(getColumnName)),
              })}
            </Caption>
          )}
          {leadingRowCount > 0 && (
            <Caption $color="warning">
              {t('import.leadingRows', { count: leadingRowCount })}
            </Caption>
          )}
        </Fill>
        <Button
          label={isEditing ? t('common.done') : t('import.change')}
          aria-expanded={isEditing}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
      {sheetName !== null && ignoredReason !== null && (
        <Notice
          level="warning"
          message={formatIgnoredSheet(tSpreadsheet, sheetName, ignoredReason)}
        />
      )}
      {isEditing && <LayoutEditor {...props} />}
    </>
  );
}
