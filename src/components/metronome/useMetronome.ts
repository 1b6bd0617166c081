import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useCurrentToast, useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { type BeatAccent, getBarAccents } from '../../model/meter';
import type { ClickPattern } from '../../services/clicker/clicker';
import { findTempoStep, getTempoSteps } from '../../services/clicker/tempoSteps';
import type { BeatClock } from './beatClock';

export interface MetronomeOptions {
  bpm: number;
  /** '' uses the beats per bar from Settings. */
  meter: string;
  /** Null plays until stopped. A ramp ignores it and always plays until stopped. */
  barCount: number | null;
  /** When it is above `bpm`, the tempo ramps up to it and then holds. */
  targetBpm?: number | null;
}

/** Every function keeps its identity between renders. */
export interface Metronome {
  isRunning: boolean;
  /** The audible tempo, or null when stopped. */
  currentBpm: number | null;
  /** For `getBarPosition`. Null while nothing is audible. */
  beatClock: SharedValue<BeatClock | null>;
  /** Restarts the metronome if it is running. Restarts are debounced, so call it on every tap. */
  startMetronome(options: MetronomeOptions): void;
  stopMetronome(): void;
  toggleMetronome(options: MetronomeOptions): void;
}

function createPattern(options: MetronomeOptions, accents: BeatAccent[]): ClickPattern {
  const { bpm, barCount, targetBpm = null } = options;
  return targetBpm !== null && targetBpm > bpm
    ? { bpm, accents, barCount: null, targetBpm }
    : { bpm, accents, barCount, targetBpm: null };
}

/** The metronome stops when its component unmounts, loses focus or goes to the background. */
export function useMetronome(): Metronome {
  const errorMessage = useTranslate()('errors.metronomeUnavailable');
  const { clicker } = useServices();
  const { beatsPerBar, accentFirstBeat, metronomeVolume } = useSettings().settings;
  const toast = useCurrentToast();
  const setToast = useSetToast();
  const [currentBpm, setCurrentBpm] = useState<number | null>(null);
  const beatClock = useSharedValue<BeatClock | null>(null);
  const isRunning = currentBpm !== null;

  const stopMetronome = useLatestCallback(() => {
    clicker.stopClicks();
    beatClock.set(null);
    setCurrentBpm(null);
  });

  const startMetronome = useLatestCallback((options: MetronomeOptions) => {
    const accents = getBarAccents(options.meter, beatsPerBar, accentFirstBeat);
    const pattern = createPattern(options, accents);
    const tempoSteps = getTempoSteps(pattern);
    if (toast?.message === errorMessage) {
      setToast(null);
    }
    beatClock.set(null);
    setCurrentBpm(pattern.bpm);
    clicker.startClicks(pattern, metronomeVolume, {
      onPosition(positionMs) {
        const trackStartTimeMs = Date.now() - positionMs;
        beatClock.set({ trackStartTimeMs, tempoSteps, beatsPerBar: pattern.accents.length });
        setCurrentBpm(findTempoStep(tempoSteps, positionMs).bpm);
      },
      onEnd: stopMetronome,
      onError() {
        stopMetronome();
        setToast({ level: 'error', message: errorMessage });
      },
    });
  });

  const toggleMetronome = useLatestCallback((options: MetronomeOptions) =>
    isRunning ? stopMetronome() : startMetronome(options),
  );

  useEffect(() => clicker.setVolume(metronomeVolume), [clicker, metronomeVolume]);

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

  return {
    isRunning,
    currentBpm,
    beatClock,
    startMetronome,
    stopMetronome,
    toggleMetronome,
  };
}
