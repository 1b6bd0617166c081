import type { ReactNode } from 'react';

import { RestoreControls } from '../../components/backup/RestoreControls';
import { PrimaryButton } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { EmptyState } from '../../components/layout/EmptyState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useLibrary } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';

export function LibraryErrorScreen(): ReactNode {
  const t = useTranslate();
  const { state, retryOpen, recreateLibrary } = useLibrary();
  const runAction = useAction();
  const cause = state.status === 'newer' ? 'newer' : 'unreadable';

  return (
    <Screen header={<Header title={t('common.appName')} leadingButton="none" />}>
      <EmptyState
        illustration={<Icon name="database-alert-outline" size={64} color="warning" />}
        title={t(`libraryError.${cause}.title`)}
        message={t(`libraryError.${cause}.message`)}
      >
        <PrimaryButton
          label={t('libraryError.retry')}
          onPress={() => runAction(retryOpen, t('libraryError.retryFailed'))}
        />
        {cause === 'unreadable' && (
          <RestoreControls
            describeLoss={() => t('backup.keepsDamagedFile')}
            replaceLibrary={recreateLibrary}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
