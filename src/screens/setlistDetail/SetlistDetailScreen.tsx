import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useNarrowLayout } from '../../components/layout/useNarrowLayout';
import { ListIllustration } from '../../components/ListIllustration';
import { ResumeBanner } from '../../components/ResumeBanner';
import { ScoreDot } from '../../components/ScoreDot';
import { useSetlistMenu } from '../../components/useSetlistMenu';
import type { ScreenProps } from '../../contexts/routes';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useLiveQuery } from '../../contexts/useLiveQuery';
import { joinDetails } from '../../locales/formatters';
import { getAverageScore } from '../../model/score';
import { SongList } from './SongList';
import { StartControls } from './StartControls';

export function SetlistDetailScreen({
  navigation,
  route,
}: ScreenProps<'SetlistDetail'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const { formatAverage } = useFormatters();
  const isNarrow = useNarrowLayout();
  const showSetlistMenu = useSetlistMenu();
  const setlist = useLiveQuery(store => store.getSetlistOverview(setlistId));
  const { activeSession } = useLiveQuery(store => ({ activeSession: store.getActiveSession() }));
  const average = getAverageScore(setlist.scoreCounts);

  const header = (
    <Header
      title={setlist.name}
      subtitle={joinDetails(
        t('common.songCount', { count: setlist.songCount }),
        average !== null && t('scores.confidenceValue', { value: formatAverage(average) }),
      )}
      setlistColor={setlist.color}
      actions={
        <>
          <IconButton
            icon="chart-line"
            label={t('progress.title')}
            onPress={() => navigation.navigate('Progress', { setlistId })}
          />
          <IconButton
            icon="dots-vertical"
            label={t('setlistMenu.label')}
            onPress={() => showSetlistMenu(setlist)}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header} footer={<StartControls setlist={setlist} />}>
      {activeSession?.setlistId === setlistId && (
        <ResumeBanner session={activeSession} setlistName={setlist.name} />
      )}
      {setlist.songCount > 0 ? (
        <DeferredContent>
          <SongList setlistId={setlistId} />
        </DeferredContent>
      ) : (
        <EmptyState
          title={t('setlistDetail.emptyTitle')}
          message={t('setlistDetail.emptyMessage')}
          illustration={
            !isNarrow && (
              <ListIllustration>
                <ScoreDot score={null} />
                <ScoreDot score={null} />
              </ListIllustration>
            )
          }
        >
          <Button
            icon="playlist-plus"
            label={t('setlistMenu.actions.addFromOtherSets')}
            onPress={() => navigation.navigate('AddSongs', { setlistId })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
