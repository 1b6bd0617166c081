import { type ReactNode, useEffect } from 'react';

import { FloatingButton } from '../../components/controls/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useStackNavigation } from '../../navigation/routes';
import { useHasSetlists } from '../../queries/useHasSetlists';
import { NoSetlists } from './NoSetlists';
import { SetlistList } from './SetlistList';

export function SetlistsScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const setToast = useSetToast();
  const hasSetlists = useHasSetlists();

  // The actions of this screen's toasts navigate, which would be out of place on another screen.
  useEffect(() => navigation.addListener('blur', () => setToast(null)), [navigation, setToast]);

  return (
    <Screen
      header={<TabHeader title={t('setlists.title')} />}
      floatingButton={
        hasSetlists && (
          <FloatingButton
            icon="plus"
            label={t('setlistEditor.newTitle')}
            onPress={() => navigation.navigate('SetlistEditor', {})}
          />
        )
      }
    >
      {hasSetlists ? <SetlistList /> : <NoSetlists />}
    </Screen>
  );
}
