import type { ReactNode } from 'react';

import { ListSectionTitle } from '../../components/layout/Section';
import { PastSessionRow } from '../../components/session/PastSessionRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { useRecentSessions } from '../../queries/useSessionHistory';

const MAX_SESSION_COUNT = 10;

export function RecentSessions(): ReactNode {
  const t = useTranslate();
  const sessions = useRecentSessions(MAX_SESSION_COUNT);

  return (
    <>
      {sessions.length > 0 && <ListSectionTitle>{t('today.recentSessions')}</ListSectionTitle>}
      {sessions.map(session => (
        <PastSessionRow key={session.id} session={session} hasSetlistName />
      ))}
    </>
  );
}
