import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';

export interface Metronome {
  isRunning: boolean;
  /** The epoch time of a first beat according to the audio clock, or null until playback starts. */
  downbeatTimeMs: SharedValue<number | null>;
  toggleMetronome(bpm: number, barCount: number | null): void;
  stopMetronome(): void;
}

/** The metronome stops when its component unmounts, loses focus or goes to the background. */
export function useMetronome(): Metronome {
  const t = useTranslate();
  const { clicker } = useServices();
  const { beatsPerBar, accentFirstBeat, metronomeVolume } = useSettings().settings;
  const setToast = useSetToast();
  const [isRunning, setIsRunning] = useState(false);
  const downbeatTimeMs = useSharedValue<number | null>(null);

  const stopMetronome = useCallback(() => {
    clicker.stopClicks();
    setIsRunning(false);
  }, [clicker]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background') {
          stopMetronome();
        }
      });
      return () => {
        subscription.remove();
        stopMetronome();
      };
    }, [stopMetronome]),
  );

  function toggleMetronome(bpm: number, barCount: number | null): void {
    if (isRunning) {
      stopMetronome();
      return;
    }
    downbeatTimeMs.set(null);
    setIsRunning(true);
    clicker.startClicks({ bpm, beatsPerBar, accentFirstBeat, barCount }, metronomeVolume, {
      onPosition: positionMs => downbeatTimeMs.set(Date.now() - positionMs),
      onEnd: () => setIsRunning(false),
      onError() {
        setIsRunning(false);
        setToast({ level: 'error', message: t('errors.metronomeUnavailable') });
      },
    });
  }

  return { isRunning, downbeatTimeMs, toggleMetronome, stopMetronome };
}
