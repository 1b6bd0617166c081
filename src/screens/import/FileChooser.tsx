import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button, PrimaryButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SheetIllustration } from '../../components/SheetIllustration';
import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../contexts/useAction';
import { useBusyState } from '../../contexts/useBusyState';
import { FileTooLargeError } from '../../services/files';
import { SpreadsheetError } from '../../spreadsheet/errors';
import { MAX_FILE_BYTE_COUNT } from '../../spreadsheet/limits';
import { formatRefusal, type Notice } from '../../spreadsheet/messages';
import type { Spreadsheet } from '../../spreadsheet/table';

function toSpreadsheetError(error: unknown): SpreadsheetError {
  if (error instanceof SpreadsheetError) {
    return error;
  }
  const code = error instanceof FileTooLargeError ? 'fileTooLarge' : 'unreadable';
  return new SpreadsheetError(code, { cause: error });
}

export function FileChooser({ onRead }: { onRead(spreadsheet: Spreadsheet): void }): ReactNode {
  const t = useTranslate();
  const { t: tSpreadsheet } = useTranslation('spreadsheet');
  const { fileExchange } = useServices();
  const runAction = useAction();
  const reading = useBusyState();
  const sharing = useBusyState();
  const [refusal, setRefusal] = useState<Notice | null>(null);

  // The dynamic imports keep SheetJS out of start-up.
  async function readFile(): Promise<void> {
    try {
      const file = await fileExchange.pickFile('spreadsheet', MAX_FILE_BYTE_COUNT);
      if (file) {
        const { readSpreadsheet } = await import('../../spreadsheet/read/readSpreadsheet');
        onRead(readSpreadsheet(file.name, file.bytes));
      }
    } catch (error) {
      const notice = formatRefusal(tSpreadsheet, toSpreadsheetError(error));
      setRefusal(notice);
      AccessibilityInfo.announceForAccessibility(notice.title);
    }
  }

  async function shareTemplate(): Promise<void> {
    const { writeTemplate } = await import('../../spreadsheet/write/writeSpreadsheet');
    await fileExchange.shareFile('spreadsheet', writeTemplate());
  }

  const footer = (
    <>
      <Button
        icon="file-table-outline"
        label={t('import.template')}
        isBusy={sharing.isBusy}
        onPress={() =>
          runAction(() => sharing.runWhileBusy(shareTemplate), t('errors.shareFailed'))
        }
      />
      <PrimaryButton
        icon="folder-open-outline"
        label={t('import.chooseFile')}
        isBusy={reading.isBusy}
        onPress={() => runAction(() => reading.runWhileBusy(readFile))}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('import.title')} />} footer={footer}>
      {refusal ? (
        <EmptyState
          illustration={<Icon name="file-alert-outline" size={64} color="danger" />}
          title={refusal.title}
          message={refusal.detail}
        />
      ) : (
        <EmptyState
          illustration={<SheetIllustration />}
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      )}
    </Screen>
  );
}
