import type { PropsWithChildren, ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { useStackNavigation } from '../../navigation/routes';
import { Header } from './Header';

/** The header of each tab, with Import, Settings and Help. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();

  return (
    <Header
      title={title}
      leadingButton="none"
      actions={[
        {
          icon: 'tray-arrow-down',
          label: t('import.title'),
          onPress: () => navigation.navigate('Import'),
        },
        {
          icon: 'cog-outline',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
        {
          icon: 'help-circle-outline',
          label: t('common.help'),
          onPress: () => navigation.navigate('Help'),
        },
      ]}
    >
      {children}
    </Header>
  );
}
