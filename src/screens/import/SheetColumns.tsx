import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import { createExcerpt, formatField, formatIgnoredSheet } from '../../exchange/messages';
import { LENGTH_UNITS } from '../../exchange/parse/cells/lengthCell';
import { MATCH_RANKS, matchHeader } from '../../exchange/parse/matchHeader';
import { joinLabels } from '../../locales/formatters';
import { Card, Column } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { getColumnName, IgnoredColumns } from './IgnoredColumns';
import { LayoutEditor, type LayoutEditorProps } from './LayoutEditor';
import { MenuRow } from './MenuRow';

const MAX_OMITTED_LABEL_COUNT = 8;

function MappingSummary({ sheet }: Pick<LayoutEditorProps, 'sheet'>): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const standardFields = new Set<string>();
  const mappings = new Set<string>();
  const noteColumns = new Set<string>();
  for (const description of sheet.columns) {
    const { role, headerText } = description;
    if (role === 'noteLine') {
      noteColumns.add(getColumnName(t, description));
    } else if (role) {
      const field = formatField(tSpreadsheet, role);
      const match = matchHeader(headerText);
      if (field === headerText || (match?.field === role && match.rank === MATCH_RANKS.exported)) {
        standardFields.add(field);
      } else {
        mappings.add(t('import.columnMapping', { column: getColumnName(t, description), field }));
      }
    }
  }
  const labels = sheet.omittedLabels.slice(0, MAX_OMITTED_LABEL_COUNT).map(createExcerpt);
  const lines = [
    joinLabels(...mappings),
    standardFields.size > 0 &&
      t('import.standardColumns', { fields: joinLabels(...standardFields) }),
    mappings.size + standardFields.size === 0 && t('import.noColumns'),
    noteColumns.size > 0 && t('import.noteColumns', { columns: joinLabels(...noteColumns) }),
    sheet.leadingRowCount > 0 && t('import.leadingRows', { count: sheet.leadingRowCount }),
    labels.length > 0 && t('import.omittedRows', { labels: joinLabels(...labels) }),
  ];
  return (
    <Column gap={4}>
      {lines.filter(Boolean).map((line, index) => (
        <Caption key={index}>{line}</Caption>
      ))}
    </Column>
  );
}

/** Says how one sheet's columns are read and what is left out, and lets the user change it. */
export function SheetColumns(props: LayoutEditorProps & { showsSheetName: boolean }): ReactNode {
  const { sheet, layout, onChangeLayout } = props;
  const { sheetName, ignoredReason, lengthUnit } = sheet;
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      {props.showsSheetName && <BodyText weight="semiBold">{sheetName}</BodyText>}
      {sheetName !== null && ignoredReason !== null ? (
        <Notice
          level="warning"
          message={formatIgnoredSheet(tSpreadsheet, sheetName, ignoredReason)}
        />
      ) : (
        <MappingSummary sheet={sheet} />
      )}
      {lengthUnit !== null && (
        <MenuRow
          title={t('import.lengthUnit')}
          value={lengthUnit}
          items={LENGTH_UNITS.map(unit => ({
            value: unit,
            label: t(`import.lengthUnits.${unit}`),
          }))}
          onChange={unit => onChangeLayout({ ...layout, lengthUnit: unit })}
        />
      )}
      {isEditing ? <LayoutEditor {...props} /> : <IgnoredColumns {...props} />}
      <Button
        icon={isEditing ? 'check' : 'table-edit'}
        label={isEditing ? t('common.done') : t('import.change')}
        aria-expanded={isEditing}
        onPress={() => setIsEditing(!isEditing)}
      />
    </Card>
  );
}
