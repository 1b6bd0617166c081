import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/controls/Button';
import { useTranslate } from '../../contexts/TranslationContext';
import { createExcerpt } from '../../exchange/messages';
import { assignColumn, type ColumnDescription } from '../../exchange/parse/editLayout';
import { joinLabels } from '../../locales/formatters';
import { WrappingRow } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import type { LayoutEditorProps } from './LayoutEditor';
import { PagedItems } from './PagedItems';

export function getColumnName(t: TFunction, { headerText, letter }: ColumnDescription): string {
  return createExcerpt(headerText) || t('import.columnName', { letter });
}

/** Names the columns that are left out. A tap adds one to the notes. */
export function IgnoredColumns({ sheet, layout, onChangeLayout }: LayoutEditorProps): ReactNode {
  const t = useTranslate();
  if (sheet.ignoredReason !== null || sheet.ignoredColumns.length === 0) {
    return null;
  }

  return (
    <>
      <Caption color="hint">{t('import.ignoredColumns')}</Caption>
      <WrappingRow>
        <PagedItems
          items={sheet.ignoredColumns}
          initialCount={6}
          renderItem={column => (
            <ColumnButton
              icon="plus"
              label={getColumnName(t, column)}
              aria-label={joinLabels(getColumnName(t, column), t('import.addToNotes'))}
              onPress={() => onChangeLayout(assignColumn(layout, column.columnIndex, 'noteLine'))}
            />
          )}
        />
      </WrappingRow>
    </>
  );
}

const ColumnButton = styled(Button)`
  max-width: 100%;
`;
