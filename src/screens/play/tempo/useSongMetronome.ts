import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { type Metronome, useMetronome } from '../../../components/metronome/useMetronome';
import { useSettings } from '../../../contexts/SettingsContext';
import type { PlayState } from '../../../model/playState';
import { useSongState } from '../useSongState';

export interface PracticeTempo {
  bpm: number;
  /** The metronome climbs from `bpm` to the song's tempo. */
  hasRamp: boolean;
}

export interface SongMetronome extends Pick<Metronome, 'isRunning' | 'stopMetronome'> {
  /** Null while the metronome is stopped. */
  beatClock: Metronome['beatClock'] | null;
  /** The audible tempo, or else the one that it would start at. Null for a song with no BPM. */
  bpm: number | null;
  /** Null until the user sets one for this song. */
  practiceTempo: PracticeTempo | null;
  changePracticeTempo(tempo: PracticeTempo): void;
  toggleMetronome(): void;
}

/** The metronome for the current song. Each song starts stopped, or by itself in Perform. */
export function useSongMetronome({ song, mode, isAtBreak, stepCount }: PlayState): SongMetronome {
  const { countInBars, autoStartMetronome } = useSettings().settings;
  const { isRunning, currentBpm, beatClock, startMetronome, stopMetronome } = useMetronome();
  // Editing the song's BPM also ends its practice tempo.
  const [practiceTempo, setPracticeTempo] = useSongState<PracticeTempo | null>(
    `${stepCount}:${song.bpm}`,
    null,
  );
  const songBpm = isAtBreak ? null : song.bpm;

  function startAtTempo(tempo: PracticeTempo | null): void {
    if (songBpm !== null) {
      startMetronome({
        bpm: tempo?.bpm ?? songBpm,
        meter: song.meter,
        barCount: countInBars,
        targetBpm: tempo?.hasRamp ? songBpm : null,
      });
    }
  }

  const toggleMetronome = useLatestCallback(() =>
    isRunning ? stopMetronome() : startAtTempo(practiceTempo),
  );

  const handleSongChange = useLatestCallback(() => {
    if (isRunning) {
      stopMetronome();
    }
    if (mode === 'perform' && autoStartMetronome) {
      startAtTempo(null);
    }
  });
  useEffect(handleSongChange, [stepCount, handleSongChange]);

  return {
    isRunning,
    beatClock: isRunning ? beatClock : null,
    // Without a practice tempo, `currentBpm` can still be the previous song's for one render.
    bpm: practiceTempo ? (currentBpm ?? practiceTempo.bpm) : songBpm,
    practiceTempo,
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
