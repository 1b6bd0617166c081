import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { type Metronome, useMetronome } from '../../../components/metronome/useMetronome';
import { useSettings } from '../../../contexts/SettingsContext';
import type { PlaySession } from '../../../services/playSession/playSession';
import { useSessionListener, useStepListener } from '../usePlayState';

export interface PracticeTempo {
  bpm: number;
  /** The metronome climbs from `bpm` to the song's tempo. */
  hasRamp: boolean;
}

export interface SongMetronome extends Pick<Metronome, 'isRunning' | 'stopMetronome'> {
  /** Null while the metronome is stopped. */
  beatClock: Metronome['beatClock'] | null;
  /** Null until the user sets one for this song. */
  practiceTempo: PracticeTempo | null;
  /** The BPM that `practiceTempo` has climbed to, or else the one that it would start at. */
  practiceBpm: number | null;
  changePracticeTempo(tempo: PracticeTempo): void;
  toggleMetronome(): void;
}

/** The metronome for the current song. Each song starts stopped, or by itself in Perform. */
export function useSongMetronome(session: PlaySession): SongMetronome {
  const { countInBars, autoStartMetronome } = useSettings().settings;
  const { isRunning, currentBpm, beatClock, startMetronome, stopMetronome } = useMetronome();
  const [practiceTempo, setPracticeTempo] = useState<PracticeTempo | null>(null);

  function startAtTempo(tempo: PracticeTempo | null): void {
    const { song, isAtBreak } = session.getState();
    if (song.bpm !== null && !isAtBreak) {
      startMetronome({
        bpm: tempo?.bpm ?? song.bpm,
        meter: song.meter,
        barCount: countInBars,
        targetBpm: tempo?.hasRamp ? song.bpm : null,
      });
    }
  }

  const toggleMetronome = useLatestCallback(() =>
    isRunning ? stopMetronome() : startAtTempo(practiceTempo),
  );

  const resetMetronome = useLatestCallback(() => {
    setPracticeTempo(null);
    if (isRunning) {
      stopMetronome();
    }
    if (session.getState().mode === 'perform' && autoStartMetronome) {
      startAtTempo(null);
    }
  });
  useEffect(resetMetronome, [resetMetronome]);
  useStepListener(session, resetMetronome);

  // Editing the song's BPM also ends its practice tempo.
  useSessionListener(session, (state, previousState) => {
    if (state.song.bpm !== previousState.song.bpm) {
      setPracticeTempo(null);
    }
  });

  return {
    isRunning,
    beatClock: isRunning ? beatClock : null,
    practiceTempo,
    practiceBpm: practiceTempo && (currentBpm ?? practiceTempo.bpm),
    changePracticeTempo(tempo) {
      setPracticeTempo(tempo);
      if (isRunning) {
        startAtTempo(tempo);
      }
    },
    toggleMetronome,
    stopMetronome,
  };
}
