import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { SheetIllustration } from '../../components/illustrations/SheetIllustration';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { SpreadsheetError } from '../../exchange/errors';
import { MAX_FILE_BYTE_COUNT } from '../../exchange/limits';
import { type Explanation, formatRefusal } from '../../exchange/messages';
import type { Spreadsheet } from '../../exchange/table';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { FileTooLargeError } from '../../services/files';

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
  const [refusal, setRefusal] = useState<Explanation | null>(null);

  // The dynamic imports keep SheetJS out of start-up.
  async function readFile(): Promise<void> {
    try {
      const file = await fileExchange.pickFile('spreadsheet', MAX_FILE_BYTE_COUNT);
      if (file) {
        const { readSpreadsheet } = await import('../../exchange/read/readSpreadsheet');
        onRead(readSpreadsheet(file.name, file.bytes));
      }
    } catch (error) {
      const notice = formatRefusal(tSpreadsheet, toSpreadsheetError(error));
      setRefusal(notice);
      AccessibilityInfo.announceForAccessibility(notice.title);
    }
  }

  async function shareTemplate(): Promise<void> {
    const { writeTemplate } = await import('../../exchange/write/writeSpreadsheet');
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
