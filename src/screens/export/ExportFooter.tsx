import { type ReactNode, useState } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { Notice } from '../../components/layout/Notice';
import { type StepRunner, useStepRunner } from '../../components/share/useStepRunner';
import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { SpreadsheetError } from '../../exchange/errors';
import { MAX_ROW_COUNT } from '../../exchange/limits';
import type { ExportSet } from '../../exchange/write/exportRows';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { type SetlistOverview, sumSongCounts } from '../../model/setlist';
import { mapInSteps, scaleSteps, type Steps } from '../../model/steps';
import { useExportSetReader } from '../../queries/useExportSetReader';
import type { NamedFile } from '../../services/files';

interface ExportFooterProps {
  selection: readonly SetlistOverview[];
  onSelect(setlistId: string): void;
}

/** Resolves to 'tooLarge' for a file that could not be imported, and to null when the user cancels. */
async function createExportFile(
  readSteps: Steps<ExportSet[]>,
  runWriteSteps: StepRunner,
): Promise<NamedFile | 'tooLarge' | null> {
  // The dynamic import keeps SheetJS out of start-up.
  const { writeSetlists } = await import('../../exchange/write/writeSpreadsheet');
  function* exportSets(): Steps<NamedFile> {
    const sets = yield* scaleSteps(readSteps, 0, 0.05);
    return yield* scaleSteps(writeSetlists(sets, new Date()), 0.05, 1);
  }
  try {
    return await runWriteSteps(exportSets());
  } catch (error) {
    if (error instanceof SpreadsheetError) {
      return 'tooLarge';
    }
    throw error;
  }
}

/** Needs a new `key` for each selection. */
export function ExportFooter({ selection, onSelect }: ExportFooterProps): ReactNode {
  const t = useTranslate();
  const { fileExchange } = useServices();
  const readExportSet = useExportSetReader();
  const runAction = useAction();
  const runWriteSteps = useStepRunner(t('export.writing'));
  const { isBusy, runWhileBusy } = useBusyState();
  const [isTooLarge, setIsTooLarge] = useState(sumSongCounts(selection) > MAX_ROW_COUNT);
  const filledSetlists = selection.filter(setlist => setlist.songCount > 0);
  const emptySetlists = selection.filter(setlist => setlist.songCount === 0);

  async function exportSelection(): Promise<void> {
    const readSteps = mapInSteps(filledSetlists, readExportSet, 1);
    const result = await createExportFile(readSteps, runWriteSteps);
    if (result === 'tooLarge') {
      setIsTooLarge(true);
    } else if (result) {
      await fileExchange.shareFile('spreadsheet', result);
    }
  }

  if (isTooLarge && filledSetlists.length > 1) {
    return (
      <>
        <Notice level="warning" message={t('export.libraryTooLarge')} />
        <PrimaryButton
          label={t('export.oneAtATime')}
          onPress={() => onSelect(filledSetlists[0]!.id)}
        />
      </>
    );
  }
  return (
    <>
      {isTooLarge && <Notice level="warning" message={t('export.setlistTooLarge')} />}
      {emptySetlists[0] && (
        <Notice
          level="warning"
          message={t('export.emptyLeftOut', {
            count: emptySetlists.length,
            name: emptySetlists[0].name,
          })}
        />
      )}
      <PrimaryButton
        icon="export-variant"
        label={t('export.confirm')}
        disabled={isTooLarge || filledSetlists.length === 0}
        isBusy={isBusy}
        onPress={() => runAction(() => runWhileBusy(exportSelection), t('errors.shareFailed'))}
      />
    </>
  );
}
