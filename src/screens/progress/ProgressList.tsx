import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { ListSectionTitle, Section } from '../../components/layout/Section';
import { Readiness } from '../../components/setlist/Readiness';
import { useTranslate } from '../../contexts/TranslationContext';
import { suggestPractice } from '../../model/progress';
import type { SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { PaddedColumn } from '../../theme/layout';
import { AverageChart } from './AverageChart';
import { PastSessionRow } from './PastSessionRow';
import { SuggestionRow } from './SuggestionRow';

/** A setlist's figures and practice suggestions, above its past sessions. */
export function ProgressList({ setlist }: { setlist: SetlistOverview }): ReactNode {
  const { id: setlistId, scoreCounts, songCount } = setlist;
  const t = useTranslate();
  const navigation = useStackNavigation();
  const sessions = useLiveQuery(store => store.listPastSessions(setlistId), [setlistId]);
  const suggestions = useLiveQuery(
    store => suggestPractice(store.listSongProgress(setlistId), Date.now()),
    [setlistId],
  );

  function openSummary(sessionId: string): void {
    navigation.navigate('SessionSummary', { sessionId, isFromHistory: true });
  }

  const overview = (
    <>
      <Figures gap={16}>
        <Readiness scoreCounts={scoreCounts} songCount={songCount} />
        <Section title={t('progress.chartTitle')}>
          <AverageChart sessions={sessions} />
        </Section>
      </Figures>
      {suggestions.length > 0 && <ListSectionTitle>{t('progress.needsWork')}</ListSectionTitle>}
      {suggestions.map(suggestion => (
        <SuggestionRow
          key={suggestion.id}
          suggestion={suggestion}
          onPress={() => navigation.navigate('SongEditor', { setlistId, songId: suggestion.id })}
        />
      ))}
      {sessions.length > 0 && <ListSectionTitle>{t('progress.pastSessions')}</ListSectionTitle>}
    </>
  );

  return (
    <FlatList
      {...LIST_BATCHING}
      tabIndex={0}
      data={sessions}
      initialNumToRender={1}
      ListHeaderComponent={overview}
      renderItem={({ item }) => <PastSessionRow session={item} onPress={openSummary} />}
    />
  );
}

const Figures = styled(PaddedColumn)`
  padding-bottom: 0;
`;
