import { useSettings } from '../../contexts/SettingsContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import type { Settings } from '../../model/settings';

interface SettingsForm {
  settings: Settings;
  changeSettings(changes: Partial<Settings>): void;
}

/** Unlike useAction, it accepts a change while the previous one is still being saved. */
export function useSettingsForm(): SettingsForm {
  const t = useTranslate();
  const { settings, updateSettings } = useSettings();
  const setToast = useSetToast();

  function changeSettings(changes: Partial<Settings>): void {
    updateSettings(changes).catch(() =>
      setToast({ level: 'error', message: t('errors.saveFailed') }),
    );
  }

  return { settings, changeSettings };
}
