import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ListSectionTitle, Section } from '../../components/layout/Section';
import { LIST_BATCHING } from '../../components/listBatching';
import { Readiness } from '../../components/Readiness';
import type { ScreenProps } from '../../contexts/routes';
import { useLiveQuery } from '../../contexts/useLiveQuery';
import { suggestPractice } from '../../model/progress';
import { PaddedColumn } from '../../theme/layout';
import { AverageChart } from './AverageChart';
import { PastSessionRow } from './PastSessionRow';
import { SuggestionRow } from './SuggestionRow';

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactNode {
  const { setlistId } = route.params;
  const { t } = useTranslation();
  const setlist = useLiveQuery(store => store.getSetlist(setlistId));
  const sessions = useLiveQuery(store => store.listPastSessions(setlistId));
  const { scores, suggestions } = useLiveQuery(store => {
    const songs = store.listSongProgress(setlistId);
    return {
      scores: songs.map(song => song.lastScore),
      suggestions: suggestPractice(songs, Date.now()),
    };
  });

  function openSummary(sessionId: string): void {
    navigation.navigate('SessionSummary', { sessionId, isFromHistory: true });
  }

  const overview = (
    <>
      <Figures $gap={16}>
        <Readiness scores={scores} />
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
    <Screen
      header={
        <Header title={t('progress.title')} subtitle={setlist.name} setlistColor={setlist.color} />
      }
    >
      <FlatList
        {...LIST_BATCHING}
        tabIndex={0}
        data={sessions}
        initialNumToRender={1}
        ListHeaderComponent={overview}
        renderItem={({ item }) => <PastSessionRow session={item} onPress={openSummary} />}
      />
    </Screen>
  );
}

const Figures = styled(PaddedColumn)`
  padding-bottom: 0;
`;
