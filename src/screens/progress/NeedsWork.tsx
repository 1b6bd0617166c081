import { type ReactNode, useState } from 'react';
import styled from 'styled-components/native';

import { Button } from '../../components/controls/Button';
import { ListSectionTitle } from '../../components/layout/Section';
import { SuggestionRow } from '../../components/practice/SuggestionRow';
import { useTranslate } from '../../contexts/TranslationContext';
import type { PracticeSuggestion } from '../../model/practiceReason';
import { usePracticeCalendar } from '../../queries/usePracticeCalendar';
import { PAGE_PADDING } from '../../theme/metrics';
import { Caption } from '../../theme/typography';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 50;

/** Starts with a few rows, so that the past sessions below stay within reach. */
export function NeedsWork({
  suggestions,
}: {
  suggestions: readonly PracticeSuggestion[];
}): ReactNode {
  const t = useTranslate();
  const calendar = usePracticeCalendar();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(suggestions.length - rowCount, ROWS_PER_PAGE);

  return (
    <>
      <ListSectionTitle>{t('progress.needsWork')}</ListSectionTitle>
      {suggestions.length === 0 && <EmptyText>{t('progress.nothingNeedsWork')}</EmptyText>}
      {suggestions.slice(0, rowCount).map(suggestion => (
        <SuggestionRow key={suggestion.songId} suggestion={suggestion} calendar={calendar} />
      ))}
      {nextPageSize > 0 && (
        <Button
          variant="plain"
          trailingIcon="chevron-down"
          label={t('progress.showMore', { rowCount: nextPageSize })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}

const EmptyText = styled(Caption)`
  padding: 4px ${PAGE_PADDING}px;
`;
