import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { RoundingChoice } from '../import/RoundingChoice';
import type { PastedList, ReadingOptions } from './readPastedList';

interface ReadingChoicesProps {
  list: Pick<PastedList, 'lines' | 'decimalBpmCount'>;
  options: ReadingOptions;
  onChange(options: ReadingOptions): void;
}

export function ReadingChoices({ list, options, onChange }: ReadingChoicesProps): ReactNode {
  const t = useTranslate();

  return (
    <>
      {list.lines.some(line => line.role === 'song' && line.song.artist !== '') && (
        <ChoiceRow
          role="checkbox"
          label={t('paste.swap')}
          isChecked={options.isSwapped}
          onPress={() => onChange({ ...options, isSwapped: !options.isSwapped })}
        />
      )}
      <RoundingChoice
        count={list.decimalBpmCount}
        isChecked={options.roundsBpm}
        onChange={roundsBpm => onChange({ ...options, roundsBpm })}
      />
    </>
  );
}
