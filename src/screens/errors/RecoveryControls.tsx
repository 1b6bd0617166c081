import type { ReactNode } from 'react';

import { RestoreButton } from '../../components/backup/RestoreButton';
import { SnapshotList } from '../../components/backup/SnapshotList';
import { useProgressDialog } from '../../components/backup/useProgressDialog';
import { useRestore } from '../../components/backup/useRestore';
import { useLibrary } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { Column } from '../../theme/layout';

/** Restores a backup in place of a database that does not open. */
export function RecoveryControls(): ReactNode {
  const t = useTranslate();
  const { recreateLibrary } = useLibrary();
  const runWithProgress = useProgressDialog();
  const restore = useRestore({
    describeLoss: () => t('backup.keepsOldFile'),
    async replaceLibrary(library) {
      await runWithProgress(t('backup.progress.restore'), () => recreateLibrary(library));
      return true;
    },
  });

  return (
    <Column gap={32}>
      <RestoreButton restore={restore} />
      <SnapshotList restore={restore} />
    </Column>
  );
}
