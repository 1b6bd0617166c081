import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { CompletedEntry } from '../../model/session';
import { Fill, ListRow } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';

function describeChange(t: TFunction, { score, previousScore }: CompletedEntry): string | null {
  if (score === null) {
    return t('summary.entrySkipped');
  }
  if (previousScore === null) {
    return t('summary.firstScore');
  }
  if (score === previousScore) {
    return null;
  }
  return t(score > previousScore ? 'summary.upFrom' : 'summary.downFrom', { previousScore });
}

export function EntryRow({ entry }: { entry: CompletedEntry }): ReactNode {
  const t = useTranslate();
  const change = describeChange(t, entry);
  const label = joinLabels(
    entry.title,
    entry.score !== null && t('scores.confidenceValue', { value: entry.score }),
    change,
    entry.hintShown && t('summary.hintUsed'),
  );

  return (
    <ListRow accessible role="group" aria-label={label}>
      <ScoreDot score={entry.score} />
      <Fill>
        <RowTitle numberOfLines={2}>{entry.title}</RowTitle>
      </Fill>
      {entry.hintShown && <Icon name="lightbulb-on-outline" size={22} color="warning" />}
      {change !== null && <ChangeText align="right">{change}</ChangeText>}
    </ListRow>
  );
}

const ChangeText = styled(Caption)`
  max-width: 40%;
`;
