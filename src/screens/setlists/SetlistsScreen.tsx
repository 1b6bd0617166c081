import type { ReactNode } from 'react';

import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useTranslate } from '../../contexts/TranslationContext';
import { useStackNavigation } from '../../navigation/routes';
import { useActiveSession } from '../../queries/useActiveSession';
import { useSetlists } from '../../queries/useSetlists';
import { NoSetlists } from './NoSetlists';
import { SetlistList } from './SetlistList';

export function SetlistsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const t = useTranslate();
  const setlists = useSetlists();
  const activeSession = useActiveSession();
  const header = <TabHeader title={t('setlists.title')} />;

  if (setlists.length === 0) {
    return (
      <Screen header={header}>
        <NoSetlists />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="accent"
          icon="plus"
          fontSize={20}
          label={t('setlistEditor.newTitle')}
          onPress={() => navigation.navigate('SetlistEditor', {})}
        />
      }
    >
      <SetlistList setlists={setlists} activeSession={activeSession} />
    </Screen>
  );
}
