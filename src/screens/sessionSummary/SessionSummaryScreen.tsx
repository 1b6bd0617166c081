import type { ReactNode } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useTapLock } from '../../hooks/useTapLock';
import { joinDetails } from '../../locales/formatters';
import type { RouteProps } from '../../navigation/routes';
import { useSessionOverview } from '../../queries/useSessionSummary';
import { EntryList } from './EntryList';
import { PerformanceList } from './PerformanceList';
import { RetryControls } from './RetryControls';

export function SessionSummaryScreen({
  navigation,
  route,
}: RouteProps<'SessionSummary'>): ReactNode {
  const { sessionId, isFromHistory = false } = route.params;
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const session = useSessionOverview(sessionId);
  const isLocked = useTapLock(sessionId);
  const isPerformance = session.mode === 'perform';
  const subtitle = joinDetails(
    session.setlistName,
    t(`modes.${session.mode}`),
    isFromHistory && formatDateTime(session.startedAt),
    session.status === 'abandoned' && t('progress.endedEarly'),
  );

  return (
    <Screen
      header={
        <Header
          title={t('summary.title')}
          subtitle={subtitle}
          leadingButton={isFromHistory ? 'back' : 'none'}
          setlistColor={session.setlistColor ?? undefined}
        />
      }
      footer={
        isPerformance ? (
          <PrimaryButton
            label={t('common.done')}
            isLocked={isLocked}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <RetryControls session={session} isLocked={isLocked} />
        )
      }
    >
      <DeferredContent>
        {isPerformance ? (
          <PerformanceList session={session} />
        ) : (
          <EntryList session={session} isFromHistory={isFromHistory} isLocked={isLocked} />
        )}
      </DeferredContent>
    </Screen>
  );
}
