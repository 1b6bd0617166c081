import type { ReactNode } from 'react';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { SheetIllustration } from '../../components/illustrations/SheetIllustration';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { Explanation } from '../../exchange/messages';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { useStackNavigation } from '../../navigation/routes';

interface FileChooserProps {
  refusal: Explanation | null;
  isBusy: boolean;
  onChooseFile(): void;
}

export function FileChooser({ refusal, isBusy, onChooseFile }: FileChooserProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { fileExchange } = useServices();
  const runAction = useAction();
  const sharing = useBusyState();

  async function shareTemplate(): Promise<void> {
    // The dynamic import keeps SheetJS out of start-up.
    const { writeTemplate } = await import('../../exchange/write/writeSpreadsheet');
    await fileExchange.shareFile('spreadsheet', writeTemplate());
  }

  const footer = (
    <>
      <Button
        variant="accent"
        icon="content-paste"
        label={t('import.pasteList')}
        isLocked={isBusy}
        onPress={() => navigation.navigate('PasteList')}
      />
      <PrimaryButton
        icon="folder-open-outline"
        label={t(refusal ? 'import.chooseAnotherFile' : 'import.chooseFile')}
        isBusy={isBusy}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('import.title')} />} footer={footer}>
      <EmptyState
        illustration={
          refusal ? (
            <Icon name="file-alert-outline" size={64} color="danger" />
          ) : (
            <SheetIllustration />
          )
        }
        title={refusal?.title ?? t('import.introTitle')}
        message={refusal?.detail ?? t('import.introMessage')}
      >
        <Button
          icon="file-table-outline"
          label={t('import.template')}
          isBusy={sharing.isBusy}
          onPress={() =>
            runAction(() => sharing.runWhileBusy(shareTemplate), t('errors.shareFailed'))
          }
        />
      </EmptyState>
    </Screen>
  );
}
