import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';
import type { LayoutsProps } from './ColumnsSection';

export function RoundingChoice({ sheets, layouts, onChangeLayouts }: LayoutsProps): ReactNode {
  const t = useTranslate();
  const count = sheets.reduce((sum, sheet) => sum + sheet.decimalBpmCount, 0);
  const isChecked = layouts.some(layout => layout.roundsBpm);

  return (
    count > 0 && (
      <ChoiceRow
        role="checkbox"
        label={t('import.roundBpm')}
        description={t('import.affectedValueCount', { count })}
        isChecked={isChecked}
        onPress={() =>
          onChangeLayouts(layouts.map(layout => ({ ...layout, roundsBpm: !isChecked })))
        }
      />
    )
  );
}
