import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useFontScale } from '../../hooks/useFontScale';
import type { RouteProps } from '../../navigation/routes';
import { usePlaySession } from '../../queries/usePlaySession';
import { SwipeArea } from './controls/SwipeArea';
import { UnscaledThemeProvider } from './PlayThemeProvider';
import { SessionView } from './SessionView';
import { TempoSheet } from './tempo/TempoSheet';
import { useSongMetronome } from './tempo/useSongMetronome';
import { useHandsFreeControls } from './useHandsFreeControls';
import { usePlayLayout } from './usePlayLayout';
import { useStepListener } from './usePlayState';
import { useSessionActions } from './useSessionActions';
import { useSessionReload } from './useSessionReload';
import { useSongAnnouncement } from './useSongAnnouncement';

/** Play, or Perform for a session in that mode. It does not render on a song change. */
export function PlayScreen({ route }: RouteProps<'Play'>): ReactNode {
  const { device } = useServices();
  const session = usePlaySession(route.params.sessionId);
  const playLayout = usePlayLayout(session.getState().mode === 'perform', useFontScale());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The song's BPM while the tempo sheet is open.
  const [tempoSheetBpm, setTempoSheetBpm] = useState<number | null>(null);
  const isTempoOpen = tempoSheetBpm !== null;
  const metronome = useSongMetronome(session);
  const actions = useSessionActions(session, metronome.stopMetronome, setIsDialogOpen);
  const { notesRef, handleSwipe } = useHandsFreeControls(
    !isDialogOpen && !isTempoOpen,
    actions,
    metronome.toggleMetronome,
  );
  const closeTempoSheet = (): void => setTempoSheetBpm(null);
  useStepListener(session, closeTempoSheet);
  useAndroidBack(actions.requestExit);
  useSongAnnouncement(session);
  useSessionReload(session);

  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  return (
    <UnscaledThemeProvider>
      <SwipeArea aria-hidden={isTempoOpen} onSwipe={handleSwipe}>
        <SessionView
          session={session}
          playLayout={playLayout}
          actions={actions}
          metronome={metronome}
          notesRef={notesRef}
          onPressTempo={() => setTempoSheetBpm(session.getState().song.bpm)}
        />
      </SwipeArea>
      {isTempoOpen && (
        <TempoSheet songBpm={tempoSheetBpm} metronome={metronome} onClose={closeTempoSheet} />
      )}
    </UnscaledThemeProvider>
  );
}
