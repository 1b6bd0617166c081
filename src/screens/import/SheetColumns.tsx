import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import { EXPORT_HEADERS } from '../../exchange/fields';
import { createExcerpt, formatField, formatIgnoredSheet } from '../../exchange/messages';
import type { ColumnDescription } from '../../exchange/parse/layout';
import { joinLabels } from '../../locales/formatters';
import { Fill, Row } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { LayoutEditor, type LayoutEditorProps } from './LayoutEditor';

/** Says how one sheet's columns are read and what is left out, and lets the user change it. */
export function SheetColumns(props: LayoutEditorProps & { showsSheetName: boolean }): ReactNode {
  const { sheetName, columns, ignoredColumns, ignoredReason, leadingRowCount } = props.sheet;
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const [isEditing, setIsEditing] = useState(false);

  function getColumnName({ headerText, letter }: ColumnDescription): string {
    return createExcerpt(headerText) || t('import.columnName', { letter });
  }

  const standardFields: string[] = [];
  const mappings: string[] = [];
  for (const column of columns) {
    if (column.field !== null) {
      const field = formatField(tSpreadsheet, column.field);
      if ([field, EXPORT_HEADERS[column.field]].includes(column.headerText)) {
        standardFields.push(field);
      } else {
        mappings.push(t('import.columnMapping', { column: getColumnName(column), field }));
      }
    }
  }

  return (
    <>
      <Row>
        <Fill>
          {props.showsSheetName && <BodyText weight="medium">{sheetName}</BodyText>}
          {mappings.length > 0 && <Caption>{joinLabels(...mappings)}</Caption>}
          {standardFields.length > 0 && (
            <Caption>
              {t('import.standardColumns', { fields: joinLabels(...standardFields) })}
            </Caption>
          )}
          {mappings.length + standardFields.length === 0 && (
            <Caption>{t('import.noColumns')}</Caption>
          )}
          {ignoredReason === null && ignoredColumns.length > 0 && (
            <Caption color="warning" numberOfLines={6}>
              {t('import.ignoredColumns', {
                columns: joinLabels(...ignoredColumns.map(getColumnName)),
              })}
            </Caption>
          )}
          {leadingRowCount > 0 && (
            <Caption color="warning">{t('import.leadingRows', { count: leadingRowCount })}</Caption>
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
