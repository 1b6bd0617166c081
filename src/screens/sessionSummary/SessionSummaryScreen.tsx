import type { ReactNode } from 'react';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import { useTapLock } from '../../hooks/useTapLock';
import { joinDetails } from '../../locales/formatters';
import { countWeakScores } from '../../model/score';
import type { RouteProps } from '../../navigation/routes';
import { useLiveQuery } from '../../queries/useLiveQuery';
import { EntryList } from './EntryList';

export function SessionSummaryScreen({
  navigation,
  route,
}: RouteProps<'SessionSummary'>): ReactNode {
  const { sessionId, isFromHistory } = route.params;
  const t = useTranslate();
  const session = useLiveQuery(store => store.getSession(sessionId), [sessionId]);
  const setlist = useLiveQuery(
    store => store.getSetlistOverview(session.setlistId!),
    [session.setlistId],
  );
  const weakCount = countWeakScores(setlist.scoreCounts);
  const startSession = useStartSession('replace');
  const isLocked = useTapLock(sessionId);

  return (
    <Screen
      header={
        <Header
          title={t('summary.title')}
          subtitle={joinDetails(setlist.name, t(`modes.${session.mode}`))}
          leadingButton={isFromHistory ? 'back' : 'none'}
          setlistColor={setlist.color}
        />
      }
      footer={
        <>
          <PrimaryButton
            icon="replay"
            label={t('summary.retryWeak', { weakCount })}
            disabled={weakCount === 0}
            isLocked={isLocked}
            onPress={() => startSession({ setlistId: setlist.id, mode: 'retry' })}
          />
          <Button
            fontSize={20}
            label={t('common.done')}
            isLocked={isLocked}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <DeferredContent>
        <EntryList sessionId={sessionId} />
      </DeferredContent>
    </Screen>
  );
}
