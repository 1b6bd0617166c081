import type { ReactNode } from 'react';

import { RestoreButton } from '../../components/backup/RestoreButton';
import { SnapshotList } from '../../components/backup/SnapshotList';
import { useBackupSharing } from '../../components/backup/useBackupSharing';
import { useLibraryRestore } from '../../components/backup/useLibraryRestore';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import {
  GroupedList,
  GroupedListButton,
  GroupedListItem,
  ItemCaption,
} from '../../components/layout/GroupedList';
import { Notice } from '../../components/layout/Notice';
import { useTranslate } from '../../contexts/TranslationContext';
import { useStackNavigation } from '../../navigation/routes';
import { BackupStatus } from './BackupStatus';
import { useSettingsForm } from './useSettingsForm';

export function LibrarySettings(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { settings, changeSettings } = useSettingsForm();
  const backup = useBackupSharing(lastBackupAt => changeSettings({ lastBackupAt }));
  const restore = useLibraryRestore();

  return (
    <>
      <GroupedList title={t('settings.library')}>
        <GroupedListItem>
          <BackupStatus lastBackupAt={settings.lastBackupAt} />
          <ItemCaption>{t('backup.intro')}</ItemCaption>
          {backup.refusal !== null && <Notice level="error" message={backup.refusal} />}
          <ButtonRow>
            <Button
              variant="filled"
              icon="archive-arrow-up-outline"
              label={t('backup.create')}
              isBusy={backup.isBusy}
              onPress={backup.shareBackup}
            />
            <RestoreButton restore={restore} />
          </ButtonRow>
        </GroupedListItem>
        <GroupedListButton
          icon="file-table-outline"
          label={t('settings.export')}
          description={t('settings.exportDescription')}
          aria-label={t('settings.export')}
          accessibilityHint={t('settings.exportDescription')}
          onPress={() => navigation.navigate('Export', {})}
        />
      </GroupedList>
      <SnapshotList restore={restore} />
    </>
  );
}
