import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';

interface RoundingChoiceProps {
  /** The number of decimal BPMs. With none, nothing renders. */
  count: number;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function RoundingChoice({ count, isChecked, onChange }: RoundingChoiceProps): ReactNode {
  const t = useTranslate();

  return (
    count > 0 && (
      <ChoiceRow
        role="checkbox"
        label={t('import.roundBpm')}
        description={t('import.affectedValueCount', { count })}
        isChecked={isChecked}
        onPress={() => onChange(!isChecked)}
      />
    )
  );
}
