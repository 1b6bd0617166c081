import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ListSectionTitle, Section } from '../../components/layout/Section';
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
  const songs = useLiveQuery(store => store.listSongProgress(setlistId));
  const sessions = useLiveQuery(store => store.listPastSessions(setlistId));
  const suggestions = suggestPractice(songs, Date.now());

  const openSummary = useCallback(
    (sessionId: string) =>
      navigation.navigate('SessionSummary', { sessionId, isFromHistory: true }),
    [navigation],
  );

  const overview = (
    <>
      <Figures $gap={16}>
        <Readiness scores={songs.map(song => song.lastScore)} />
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
        tabIndex={0}
        data={sessions}
        initialNumToRender={4}
        ListHeaderComponent={overview}
        renderItem={({ item }) => <PastSessionRow session={item} onPress={openSummary} />}
      />
    </Screen>
  );
}

const Figures = styled(PaddedColumn)`
  padding-bottom: 0;
`;
