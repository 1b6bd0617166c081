import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { createI18n } from '../../locales/createI18n';
import { resolveLocale } from '../../locales/resolveLocale';
import type { Backup } from '../../model/backup';

export type BackupOrigin = 'file' | 'snapshot';

/** Returns the last step of a restore, which applies the backup's settings and shows the result. */
export function useSettingsRestore(): (backup: Backup, origin: BackupOrigin) => Promise<void> {
  const t = useTranslate();
  const { device } = useServices();
  const { settings, updateSettings } = useSettings();
  const setToast = useSetToast();

  return (backup, origin) => {
    // A snapshot never leaves the device, so it does not count as a backup.
    const isLatestBackup = origin === 'file' && backup.createdAt > (settings.lastBackupAt ?? '');
    const lastBackupAt = isLatestBackup ? backup.createdAt : settings.lastBackupAt;
    const restoredSettings = { ...settings, ...backup.settings, lastBackupAt };
    // `t` is bound to the language from before the restore.
    const { language } = resolveLocale(restoredSettings.language, device.getLocaleTags());
    return updateSettings(restoredSettings).then(
      () => setToast({ level: 'success', message: createI18n(language).t('backup.restored') }),
      () => setToast({ level: 'error', message: t('backup.settingsNotRestored') }),
    );
  };
}
