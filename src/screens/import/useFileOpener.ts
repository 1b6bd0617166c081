import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useLibraryRestore } from '../../components/backup/useLibraryRestore';
import { type StepRunner, useStepRunner } from '../../components/share/useStepRunner';
import { SpreadsheetError } from '../../exchange/errors';
import { type Explanation, formatRefusal } from '../../exchange/messages';
import { detectLayouts } from '../../exchange/parse/layout';
import { createPreview } from '../../exchange/parse/preview';
import type { ImportFile } from '../../exchange/read/readImportFile';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { isBackupFile } from '../../model/backup';
import { scaleSteps, type Steps } from '../../model/steps';
import { useStackNavigation } from '../../navigation/routes';
import { FileTooLargeError, type NamedFile } from '../../services/files';
import type { PreviewedFile } from './useImportPlan';

/** Resolves to null when the user cancels. */
type FileSource = () => Promise<NamedFile | null>;

type ReadResult =
  | { kind: 'preview'; file: PreviewedFile }
  | Extract<ImportFile, { kind: 'list' }>
  | { kind: 'backup'; bytes: Uint8Array }
  | { kind: 'refused'; error: SpreadsheetError }
  | { kind: 'cancelled' };

interface FileOpener {
  /** `id` differs for each opened file. */
  openedFile: { id: number; file: PreviewedFile } | null;
  refusal: Explanation | null;
  isBusy: boolean;
  openFile(getFile: FileSource): void;
}

function* previewImportFile(
  readSteps: Steps<ImportFile>,
  fallbackSetName: string,
): Steps<ReadResult> {
  const file = yield* scaleSteps(readSteps, 0, 0.8);
  if (file.kind === 'list') {
    return file;
  }
  const { spreadsheet } = file;
  const layouts = yield* scaleSteps(detectLayouts(spreadsheet.tables), 0.8, 0.82);
  const preview = yield* scaleSteps(createPreview(spreadsheet, layouts, fallbackSetName), 0.82, 1);
  return { kind: 'preview', file: { spreadsheet, layouts, preview } };
}

async function readFile(
  getFile: FileSource,
  fallbackSetName: string,
  runReadSteps: StepRunner,
): Promise<ReadResult> {
  try {
    const file = await getFile();
    if (!file) {
      return { kind: 'cancelled' };
    }
    if (isBackupFile(file.bytes)) {
      return { kind: 'backup', bytes: file.bytes };
    }
    // The dynamic import keeps SheetJS out of start-up.
    const { readImportFile } = await import('../../exchange/read/readImportFile');
    const steps = previewImportFile(readImportFile(file.name, file.bytes), fallbackSetName);
    const result = await runReadSteps(steps);
    return result ?? { kind: 'cancelled' };
  } catch (cause) {
    const code = cause instanceof FileTooLargeError ? 'fileTooLarge' : 'unreadable';
    const error = cause instanceof SpreadsheetError ? cause : new SpreadsheetError(code, { cause });
    return { kind: 'refused', error };
  }
}

/** Opens a spreadsheet in the preview, a text file in "Paste a list", and a backup in Restore. */
export function useFileOpener(): FileOpener {
  const { t } = useTranslation('spreadsheet');
  const navigation = useStackNavigation();
  const runAction = useAction();
  const { restoreBytes } = useLibraryRestore();
  const runReadSteps = useStepRunner(t('reading'));
  const { isBusy, runWhileBusy } = useBusyState();
  const [openedFile, setOpenedFile] = useState<FileOpener['openedFile']>(null);
  const [refusal, setRefusal] = useState<Explanation | null>(null);

  async function showResult(result: ReadResult): Promise<void> {
    if (result.kind === 'preview') {
      setOpenedFile(previous => ({ id: (previous?.id ?? 0) + 1, file: result.file }));
    } else if (result.kind === 'list') {
      navigation.navigate('PasteList', { text: result.text, name: result.name });
    } else if (result.kind === 'refused') {
      const explanation = formatRefusal(t, result.error);
      setOpenedFile(null);
      setRefusal(explanation);
      AccessibilityInfo.announceForAccessibility(explanation.title);
    } else if (result.kind === 'backup' && (await restoreBytes(result.bytes))) {
      navigation.popTo('Tabs', { screen: 'Setlists' });
    }
  }

  return {
    openedFile,
    refusal,
    isBusy,
    openFile: getFile =>
      runAction(() =>
        runWhileBusy(() => readFile(getFile, t('fallbackSetName'), runReadSteps).then(showResult)),
      ),
  };
}
