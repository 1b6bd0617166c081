import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { RoundingChoice } from '../import/RoundingChoice';
import type { PastedList, ReadingOptions } from './readPastedList';

interface ReadingChoicesProps {
  list: Pick<PastedList, 'lines' | 'decimalBpmCount' | 'repeatedSongCount'>;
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
      {list.repeatedSongCount > 0 && (
        <ChoiceRow
          role="checkbox"
          label={t('paste.omitRepeats')}
          description={t('paste.repeatedCount', { songCount: list.repeatedSongCount })}
          isChecked={!options.keepsRepeats}
          onPress={() => onChange({ ...options, keepsRepeats: !options.keepsRepeats })}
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
