import { type ReactNode, useState } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useLibrary } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { RecoveryControls } from './RecoveryControls';
import { StatusIllustration } from './StatusIllustration';

const STATUS_ICONS = {
  unreadable: 'alert-outline',
  upgradeFailed: 'sync-alert',
  newer: 'arrow-up-bold',
} as const;

export function LibraryErrorScreen(): ReactNode {
  const t = useTranslate();
  const { state, retryOpen } = useLibrary();
  const { isBusy, runWhileBusy } = useBusyState();
  const runAction = useAction();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const { status } = state;
  if (status === 'open') {
    return null;
  }
  // An upgrade that keeps failing may be corruption that SQLite does not report as such.
  const canRestore = status === 'unreadable' || (status === 'upgradeFailed' && hasRetryFailed);

  function reopenLibrary(): Promise<void> {
    return runWhileBusy(retryOpen).catch(error => {
      setHasRetryFailed(true);
      throw error;
    });
  }

  return (
    <Screen header={<Header title={t('common.appName')} leadingButton="none" />}>
      <EmptyState
        illustration={
          <StatusIllustration icon={STATUS_ICONS[status]} isWarning={status !== 'newer'} />
        }
        title={t(`libraryError.${status}.title`)}
        message={t(`libraryError.${status}.message`)}
      >
        <PrimaryButton
          icon="refresh"
          label={t('libraryError.retry')}
          isBusy={isBusy}
          onPress={() => runAction(reopenLibrary, t('libraryError.retryFailed'))}
        />
        {canRestore && <RecoveryControls />}
      </EmptyState>
    </Screen>
  );
}
