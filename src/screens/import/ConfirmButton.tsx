import type { ReactNode } from 'react';

import { useProgressDialog } from '../../components/backup/useProgressDialog';
import { useSnapshotGuard } from '../../components/backup/useSnapshotGuard';
import { PrimaryButton } from '../../components/controls/Button';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import type { ProgressListener } from '../../model/runSteps';
import { useStackNavigation } from '../../navigation/routes';
import { useImportWriter } from '../../queries/useImportLibrary';
import type { ImportPlanState } from './useImportPlan';

interface ConfirmButtonProps {
  plan: ImportPlanState['plan'];
  songCount: number;
}

export function ConfirmButton({ plan, songCount: count }: ConfirmButtonProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const setToast = useSetToast();
  const runAction = useAction();
  const writeImports = useImportWriter();
  const runWithProgress = useProgressDialog();
  const runWithSnapshot = useSnapshotGuard('import');
  const { isBusy, runWhileBusy } = useBusyState();
  const editsSetlists = plan.imports.some(({ kind }) => kind === 'update');

  async function importSongs(): Promise<void> {
    const writePlan = (onProgress: ProgressListener): Promise<unknown> =>
      writeImports(plan.imports, onProgress);
    if (!editsSetlists) {
      await runWithProgress(t('backup.progress.import'), writePlan);
    } else if (!(await runWithSnapshot(writePlan))) {
      return;
    }
    navigation.popTo('Tabs', { screen: 'Setlists' });
    setToast({
      level: 'success',
      message: editsSetlists ? t('import.updated') : t('import.imported', { count }),
    });
  }

  return (
    <PrimaryButton
      label={t('import.confirm', { count })}
      disabled={!plan.isComplete}
      isBusy={isBusy}
      onPress={() => runAction(() => runWhileBusy(importSongs))}
    />
  );
}
