import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import { loadSettings, saveSettings } from '../services/settingsStorage';
import { useServices } from './ServicesContext';

interface SettingsContextValue {
  settings: Settings;
  /** Applies `changes` immediately. Reverts them and rejects if they cannot be saved. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Renders nothing until the settings are read, so the first frame has the right theme. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { settingsStorage } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);
  const latestSettingsRef = useRef(DEFAULT_SETTINGS);

  const applySettings = useCallback((nextSettings: Settings) => {
    latestSettingsRef.current = nextSettings;
    setSettings(nextSettings);
  }, []);

  useEffect(() => {
    loadSettings(settingsStorage).then(applySettings);
  }, [settingsStorage, applySettings]);

  const updateSettings = useCallback(
    async (changes: Partial<Settings>) => {
      const previousSettings = latestSettingsRef.current;
      applySettings({ ...previousSettings, ...changes });
      try {
        await saveSettings(settingsStorage, latestSettingsRef.current);
      } catch (error) {
        applySettings(previousSettings);
        throw error;
      }
    },
    [settingsStorage, applySettings],
  );

  const value = useMemo(() => settings && { settings, updateSettings }, [settings, updateSettings]);
  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext);
}
