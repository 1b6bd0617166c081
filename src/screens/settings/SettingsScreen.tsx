import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { version } from '../../../package.json';
import { DeferredContent } from '../../components/layout/DeferredContent';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { Column, PaddedColumn } from '../../theme/layout';
import { BodyText, Caption } from '../../theme/typography';
import { AppearanceSettings } from './AppearanceSettings';
import { LibrarySettings } from './LibrarySettings';
import { MetronomeSettings } from './MetronomeSettings';

export function SettingsScreen(): ReactNode {
  const t = useTranslate();

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <DeferredContent>
        <ScrollView>
          <PaddedColumn gap={32}>
            <AppearanceSettings />
            <MetronomeSettings />
            <LibrarySettings />
            <Column gap={4}>
              <BodyText weight="medium" align="center">
                {t('settings.version', { version })}
              </BodyText>
              <Caption align="center">{t('settings.privacy')}</Caption>
            </Column>
          </PaddedColumn>
        </ScrollView>
      </DeferredContent>
    </Screen>
  );
}
