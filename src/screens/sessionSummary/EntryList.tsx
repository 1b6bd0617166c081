import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';

import { LIST_BATCHING } from '../../components/layout/listBatching';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SessionOverview } from '../../model/sessionOverview';
import { useCompletedEntries } from '../../queries/useSessionSummary';
import { PaddedColumn } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { EntryRow } from './EntryRow';
import { SessionFigures } from './SessionFigures';
import { SessionResult } from './SessionResult';
import { useScoreMenu } from './useScoreMenu';

interface EntryListProps {
  session: SessionOverview;
  /** Past sessions are read-only: a correction would replace scores given since. */
  isFromHistory: boolean;
  isLocked: boolean;
}

export function EntryList({ session, isFromHistory, isLocked }: EntryListProps): ReactNode {
  const t = useTranslate();
  const entries = useCompletedEntries(session.id);
  const { canChangeScore, openScoreMenu } = useScoreMenu(session.id);

  const overview = (
    <Overview gap={12}>
      <SessionResult session={session} entries={entries} isFromHistory={isFromHistory} />
      <SessionFigures session={session} entries={entries} />
      {!isFromHistory && <Caption size={15}>{t('summary.correctionHint')}</Caption>}
    </Overview>
  );

  return (
    <FlatList
      {...LIST_BATCHING}
      initialNumToRender={7}
      tabIndex={0}
      data={entries}
      keyExtractor={entry => entry.songId}
      ListHeaderComponent={overview}
      renderItem={({ item }) => (
        <EntryRow
          entry={item}
          isLocked={isLocked}
          onPress={!isFromHistory && canChangeScore(item) ? openScoreMenu : undefined}
        />
      )}
    />
  );
}

const Overview = styled(PaddedColumn)`
  padding-bottom: 4px;
`;
