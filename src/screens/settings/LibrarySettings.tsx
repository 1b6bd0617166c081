import type { ReactNode } from 'react';

import { RestoreControls } from '../../components/backup/RestoreControls';
import { useSnapshotGuard } from '../../components/backup/useSnapshotGuard';
import { Button } from '../../components/controls/Button';
import { Section } from '../../components/layout/Section';
import { useStore } from '../../contexts/LibraryContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useBusyState } from '../../hooks/useBusyState';
import { formatLocalDate } from '../../model/localDate';
import { sumSongCounts } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { createBackupBytes } from '../../services/snapshots';
import { Caption } from '../../theme/typography';

export function LibrarySettings(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const store = useStore();
  const { fileExchange } = useServices();
  const { settings } = useSettings();
  const runAction = useAction();
  const runWithSnapshot = useSnapshotGuard('restore');
  const { isBusy, runWhileBusy } = useBusyState();

  function shareBackup(): Promise<void> {
    return fileExchange.shareFile('backup', {
      name: `setmark-backup-${formatLocalDate(new Date())}.json`,
      bytes: createBackupBytes(store, settings),
    });
  }

  function describeLoss(): string {
    const setlists = store.listSetlists();
    return t('backup.replacesLibrary', {
      setlists: t('common.setlistCount', { count: setlists.length }),
      songs: t('common.songCount', { count: sumSongCounts(setlists) }),
    });
  }

  return (
    <Section title={t('settings.library')}>
      <Caption>{t('backup.intro')}</Caption>
      <Button
        icon="export-variant"
        label={t('settings.export')}
        onPress={() => navigation.navigate('Export', {})}
      />
      <Button
        variant="accent"
        icon="archive-arrow-up-outline"
        label={t('backup.create')}
        isBusy={isBusy}
        onPress={() => runAction(() => runWhileBusy(shareBackup), t('errors.shareFailed'))}
      />
      <RestoreControls
        describeLoss={describeLoss}
        replaceLibrary={library => runWithSnapshot(() => store.replaceLibrary(library))}
      />
    </Section>
  );
}
