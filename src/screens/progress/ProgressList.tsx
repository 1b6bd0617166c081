import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { EmptyState } from '../../components/layout/EmptyState';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { ListSectionTitle } from '../../components/layout/Section';
import { PastSessionRow } from '../../components/session/PastSessionRow';
import { Readiness } from '../../components/setlist/Readiness';
import { useTranslate } from '../../contexts/TranslationContext';
import type { PracticeSuggestion } from '../../model/practiceReason';
import type { SetlistOverview } from '../../model/setlist';
import { usePastSessions } from '../../queries/useSessionHistory';
import { PaddedColumn } from '../../theme/layout';
import { AverageChart } from './AverageChart';
import { NeedsWork } from './NeedsWork';

interface ProgressListProps {
  setlist: SetlistOverview;
  suggestions: readonly PracticeSuggestion[];
}

/** A setlist's figures and practice suggestions, above its past sessions. */
export function ProgressList({ setlist, suggestions }: ProgressListProps): ReactNode {
  const t = useTranslate();
  const sessions = usePastSessions(setlist.id);

  if (setlist.songCount === 0 && sessions.length === 0) {
    return (
      <EmptyState
        illustration={<Icon name="chart-line" size={64} color="outline" />}
        title={t('setlistDetail.emptyTitle')}
        message={t('progress.noSongsMessage')}
      />
    );
  }

  const overview = (
    <>
      <Figures gap={16}>
        <Readiness scoreCounts={setlist.scoreCounts} songCount={setlist.songCount} />
        <AverageChart sessions={sessions} />
      </Figures>
      {setlist.songCount > 0 && <NeedsWork suggestions={suggestions} />}
      {sessions.length > 0 && <ListSectionTitle>{t('progress.pastSessions')}</ListSectionTitle>}
    </>
  );

  return (
    <FlatList
      {...LIST_BATCHING}
      tabIndex={0}
      data={sessions}
      initialNumToRender={3}
      ListHeaderComponent={overview}
      renderItem={({ item }) => <PastSessionRow session={item} />}
    />
  );
}

const Figures = styled(PaddedColumn)`
  padding-bottom: 0;
`;
