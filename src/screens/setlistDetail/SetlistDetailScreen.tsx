import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { ListIllustration } from '../../components/illustrations/ListIllustration';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ResumeBanner } from '../../components/session/ResumeBanner';
import { useSetlistMenu } from '../../components/setlist/useSetlistMenu';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { joinDetails } from '../../locales/formatters';
import { getAverageScore } from '../../model/score';
import type { RouteProps } from '../../navigation/routes';
import { useActiveSession } from '../../queries/useActiveSession';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { SongList } from './SongList';
import { StartControls } from './StartControls';

export function SetlistDetailScreen({ navigation, route }: RouteProps<'SetlistDetail'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const { formatAverage } = useFormatters();
  const isNarrow = useNarrowLayout();
  const showSetlistMenu = useSetlistMenu();
  const setlist = useLiveQuery(store => store.getSetlistOverview(setlistId), [setlistId]);
  const activeSession = useActiveSession();
  const average = getAverageScore(setlist.scoreCounts);

  const header = (
    <Header
      title={setlist.name}
      subtitle={joinDetails(
        t('common.songCount', { count: setlist.songCount }),
        average !== null && t('scores.confidenceValue', { value: formatAverage(average) }),
      )}
      setlistColor={setlist.color}
      actions={[
        {
          icon: 'chart-line',
          label: t('progress.title'),
          onPress: () => navigation.navigate('Progress', { setlistId }),
        },
        {
          icon: 'dots-vertical',
          label: t('setlistMenu.label'),
          onPress: () => showSetlistMenu(setlist),
        },
      ]}
    />
  );

  return (
    <Screen header={header} footer={<StartControls setlist={setlist} />}>
      {activeSession?.setlistId === setlistId && <ResumeBanner session={activeSession} />}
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
