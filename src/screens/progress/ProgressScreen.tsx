import type { ReactNode } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import type { RouteProps } from '../../navigation/routes';
import { useSetlistSuggestions } from '../../queries/usePracticePlan';
import { useSetlistOverview } from '../../queries/useSetlists';
import { ProgressList } from './ProgressList';

export function ProgressScreen({ route }: RouteProps<'Progress'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const setlist = useSetlistOverview(setlistId);
  const suggestions = useSetlistSuggestions(setlist);
  const startSession = useStartSession();
  const songOrder = suggestions.map(suggestion => suggestion.songId);

  return (
    <Screen
      header={
        <Header title={t('progress.title')} subtitle={setlist.name} setlistColor={setlist.color} />
      }
      footer={
        songOrder.length > 0 && (
          <PrimaryButton
            icon="play"
            label={t('today.practice', { count: songOrder.length })}
            onPress={() => startSession({ setlistId, mode: 'needsWork', songOrder })}
          />
        )
      }
    >
      <DeferredContent>
        <ProgressList setlist={setlist} suggestions={suggestions} />
      </DeferredContent>
    </Screen>
  );
}
