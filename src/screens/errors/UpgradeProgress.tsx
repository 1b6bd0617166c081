import type { ReactNode } from 'react';

import { TaskProgressBar } from '../../components/backup/TaskProgressBar';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { StatusIllustration } from './StatusIllustration';

export function UpgradeProgress({ fraction }: { fraction: number }): ReactNode {
  const t = useTranslate();
  const isNarrow = useNarrowLayout();
  return (
    <Screen header={<Header title={t('common.appName')} leadingButton="none" />}>
      <EmptyState
        illustration={!isNarrow && <StatusIllustration icon="sync" />}
        title={t('libraryUpgrade.title')}
        message={t('libraryUpgrade.message')}
      >
        <TaskProgressBar label={t('libraryUpgrade.title')} fraction={fraction} />
      </EmptyState>
    </Screen>
  );
}
