import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button, PrimaryButton } from '../../components/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { LIST_BATCHING } from '../../components/listBatching';
import { useStartSession } from '../../components/useStartSession';
import { useTapLock } from '../../components/useTapLock';
import type { ScreenProps } from '../../contexts/routes';
import { useLiveQuery } from '../../contexts/useLiveQuery';
import { joinDetails } from '../../locales/formatters';
import { getDurationMinutes } from '../../model/session';
import { EntryRow } from './EntryRow';
import { SessionFigures } from './SessionFigures';

export function SessionSummaryScreen({
  navigation,
  route,
}: ScreenProps<'SessionSummary'>): ReactNode {
  const { sessionId, isFromHistory } = route.params;
  const { t } = useTranslation();
  const session = useLiveQuery(store => store.getSession(sessionId));
  const entries = useLiveQuery(store => store.listCompletedEntries(sessionId));
  const setlist = useLiveQuery(store => store.getSetlist(session.setlistId));
  const weakCount = useLiveQuery(store => store.countWeakSongs(session.setlistId));
  const startSession = useStartSession(setlist.id, nextSessionId =>
    navigation.replace('Play', { sessionId: nextSessionId }),
  );
  const isLocked = useTapLock(sessionId);
  const minutes = getDurationMinutes(session);

  return (
    <Screen
      header={
        <Header
          title={t('summary.title')}
          subtitle={joinDetails(
            setlist.name,
            t(`modes.${session.mode}`),
            minutes !== null && t('summary.minutes', { minutes }),
          )}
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
            onPress={() => startSession('retry')}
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
      <FlatList
        {...LIST_BATCHING}
        initialNumToRender={7}
        tabIndex={0}
        data={entries}
        keyExtractor={entry => entry.songId}
        ListHeaderComponent={<SessionFigures entries={entries} />}
        renderItem={({ item }) => <EntryRow entry={item} />}
      />
    </Screen>
  );
}
