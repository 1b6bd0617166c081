import type { ReactNode } from 'react';

import { Section } from '../../components/layout/Section';
import { useTranslate } from '../../contexts/TranslationContext';
import type { Layout } from '../../exchange/parse/layout';
import type { SheetSummary } from '../../exchange/parse/readSheet';
import type { Table } from '../../exchange/table';
import { PagedItems } from './PagedItems';
import { SheetColumns } from './SheetColumns';

interface ColumnsSectionProps {
  tables: readonly Table[];
  /** `layouts` and `sheets` have one element per table, in the same order. */
  layouts: readonly Layout[];
  sheets: readonly SheetSummary[];
  onChangeLayouts(layouts: Layout[]): void;
}

export function ColumnsSection({
  tables,
  layouts,
  sheets,
  onChangeLayouts,
}: ColumnsSectionProps): ReactNode {
  const t = useTranslate();
  const filledSheets = [...sheets.entries()].filter(([, sheet]) => sheet.ignoredReason !== 'empty');
  if (filledSheets.length === 0) {
    return null;
  }

  return (
    <Section title={t('import.columns')}>
      <PagedItems
        items={filledSheets}
        initialCount={5}
        renderItem={([sheetIndex, sheet]) => (
          <SheetColumns
            table={tables[sheetIndex]!}
            layout={layouts[sheetIndex]!}
            sheet={sheet}
            showsSheetName={filledSheets.length > 1}
            onChangeLayout={changed =>
              onChangeLayouts(
                layouts.map((layout, index) => (index === sheetIndex ? changed : layout)),
              )
            }
          />
        )}
      />
    </Section>
  );
}
