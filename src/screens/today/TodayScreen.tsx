import type { ReactNode } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { SuggestionRow } from '../../components/practice/SuggestionRow';
import { ResumeBanner } from '../../components/session/ResumeBanner';
import { useStartSession } from '../../components/session/useStartSession';
import { useSettings } from '../../contexts/SettingsContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { useActiveSession } from '../../queries/useActiveSession';
import { usePracticeCalendar } from '../../queries/usePracticeCalendar';
import { usePracticePlan } from '../../queries/usePracticePlan';
import { ActionScrollView } from './ActionScrollView';
import { MinutesSelector } from './MinutesSelector';
import { NothingDue } from './NothingDue';
import { RecentSessions } from './RecentSessions';
import { WeekChart } from './WeekChart';

export function TodayScreen(): ReactNode {
  const t = useTranslate();
  const { settings } = useSettings();
  const calendar = usePracticeCalendar();
  const { suggestions, nextDueSong } = usePracticePlan(settings.practiceMinutes);
  const activeSession = useActiveSession();
  const startSession = useStartSession();
  // In landscape the controls move to the side panel, which leaves the list its height.
  const isLandscape = usePhoneLandscape();
  const songOrder = suggestions.map(suggestion => suggestion.songId);
  const hasSongs = songOrder.length > 0;

  const minutesSelector = hasSongs && <MinutesSelector />;
  const practiceButton = hasSongs && (
    <PrimaryButton
      icon="play"
      variant={activeSession ? 'accent' : 'filled'}
      label={
        nextDueSong ? t('today.practiceAhead') : t('today.practice', { count: songOrder.length })
      }
      onPress={() => startSession({ setlistId: null, mode: 'today', songOrder })}
    />
  );
  const list = (
    <>
      {activeSession && <ResumeBanner session={activeSession} />}
      {(nextDueSong || !hasSongs) && <NothingDue nextDueSong={nextDueSong} calendar={calendar} />}
      {suggestions.map(suggestion => (
        <SuggestionRow key={suggestion.songId} suggestion={suggestion} calendar={calendar} />
      ))}
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t('tabs.Today')}>{!isLandscape && minutesSelector}</TabHeader>}
      footer={
        isLandscape &&
        hasSongs && (
          <>
            {minutesSelector}
            {practiceButton}
          </>
        )
      }
    >
      <ActionScrollView list={list} action={!isLandscape && practiceButton}>
        <WeekChart />
        <DeferredContent>
          <RecentSessions />
        </DeferredContent>
      </ActionScrollView>
    </Screen>
  );
}
