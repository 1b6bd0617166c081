import type { ReactNode } from 'react';

import { RestoreButton } from '../../components/backup/RestoreButton';
import { SnapshotList } from '../../components/backup/SnapshotList';
import { useProgressDialog } from '../../components/backup/useProgressDialog';
import { useRestore } from '../../components/backup/useRestore';
import { PrimaryButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { type FailureStatus, useLibrary } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { StatusIllustration } from './StatusIllustration';

const ILLUSTRATIONS = {
  unreadable: { icon: 'alert-outline', isWarning: true },
  upgradeFailed: { icon: 'sync-alert', isWarning: true },
  newer: { icon: 'arrow-up-bold' },
} as const;

export function OpenFailure({ status }: { status: FailureStatus }): ReactNode {
  const t = useTranslate();
  const isNarrow = useNarrowLayout();
  const { hasRetried, retryOpen, recreateLibrary } = useLibrary();
  const { isBusy, runWhileBusy } = useBusyState();
  const runAction = useAction();
  const runWithProgress = useProgressDialog();
  const restore = useRestore({
    describeLoss: () => t('backup.keepsOldFile'),
    async replaceLibrary(library) {
      await runWithProgress(t('backup.progress.restore'), onProgress =>
        recreateLibrary(library, onProgress),
      );
      return true;
    },
  });
  // An upgrade that keeps failing may be corruption that SQLite does not report as such.
  const canRestore = status === 'unreadable' || (status === 'upgradeFailed' && hasRetried);

  const footer = (
    <>
      {canRestore && <RestoreButton restore={restore} />}
      <PrimaryButton
        icon="refresh"
        label={t('libraryError.retry')}
        isBusy={isBusy}
        disabled={restore.isBusy}
        onPress={() => runAction(() => runWhileBusy(retryOpen), t('libraryError.retryFailed'))}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('common.appName')} leadingButton="none" />} footer={footer}>
      <EmptyState
        illustration={!isNarrow && <StatusIllustration {...ILLUSTRATIONS[status]} />}
        title={t(`libraryError.${status}.title`)}
        message={t(`libraryError.${status}.message`)}
      >
        {canRestore && <SnapshotList restore={restore} />}
      </EmptyState>
    </Screen>
  );
}
