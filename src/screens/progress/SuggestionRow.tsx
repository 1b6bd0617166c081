import type { ReactNode } from 'react';

import { TouchableRow } from '../../components/controls/Touchable';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { PracticeSuggestion } from '../../model/progress';
import { isWeakScore } from '../../model/score';
import { Fill } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';

interface SuggestionRowProps {
  suggestion: PracticeSuggestion;
  onPress(): void;
}

export function SuggestionRow({ suggestion, onPress }: SuggestionRowProps): ReactNode {
  const t = useTranslate();
  const { title, lastScore, neededHint, staleDayCount } = suggestion;
  const reasons = [
    isWeakScore(lastScore) && t('progress.reasons.lowScore'),
    neededHint && t('progress.reasons.neededHint'),
    staleDayCount !== null && t('progress.reasons.stale', { count: staleDayCount }),
  ];

  return (
    <TouchableRow aria-label={joinLabels(title, ...reasons)} onPress={onPress}>
      <ScoreDot score={lastScore} />
      <Fill>
        <RowTitle numberOfLines={1}>{title}</RowTitle>
        <Caption>{joinDetails(...reasons)}</Caption>
      </Fill>
    </TouchableRow>
  );
}
