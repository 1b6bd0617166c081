import { type ReactNode, type Ref, useState, useSyncExternalStore } from 'react';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { PlaySession } from '../../services/playSession/playSession';
import { Fill } from '../../theme/layout';
import { MainControls } from './controls/MainControls';
import { PlayTopBar } from './controls/PlayTopBar';
import { TapLockProvider } from './controls/TapLock';
import { ToolRow } from './controls/ToolRow';
import type { PlayLayout } from './layout/playLayout';
import { BreakView } from './perform/BreakView';
import { SectionStatus } from './perform/SectionStatus';
import { SongView } from './SongView';
import { TempoSheet } from './tempo/TempoSheet';
import { useSongMetronome } from './tempo/useSongMetronome';
import { type SwipeTarget, useHandsFreeControls } from './useHandsFreeControls';
import { useHint } from './useHint';
import { useSessionActions } from './useSessionActions';
import { useSongAnnouncement } from './useSongAnnouncement';
import { useSongState } from './useSongState';

interface SessionViewProps {
  ref: Ref<SwipeTarget>;
  session: PlaySession;
  playLayout: PlayLayout;
}

/** The topmost component that renders on a song change. */
export function SessionView({ ref, session, playLayout }: SessionViewProps): ReactNode {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { song, order, isAtBreak, stepCount } = state;
  const { frame } = playLayout;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isTempoOpen, setIsTempoOpen] = useSongState(stepCount, false);
  const metronome = useSongMetronome(state);
  const actions = useSessionActions(session, metronome.stopMetronome, setIsDialogOpen);
  const { isHintVisible, toggleHint } = useHint(session, stepCount);
  const notesRef = useHandsFreeControls(
    ref,
    !isDialogOpen && !isTempoOpen,
    actions,
    metronome.toggleMetronome,
  );
  const canStepBack = order.currentIndex > 0;
  useAndroidBack(actions.requestExit);
  useSongAnnouncement(state);

  const slots = {
    topBar: (
      <PlayTopBar
        frame={frame}
        current={order.currentIndex + 1}
        total={order.songOrder.length}
        color={state.color}
        actions={actions}
      />
    ),
    status: frame.isPerform && <SectionStatus state={state} clock={session.clock} frame={frame} />,
    tools: (
      <ToolRow
        frame={frame}
        hasHint={song.hint !== '' && !isAtBreak}
        hasBpm={metronome.bpm !== null}
        isHintVisible={isHintVisible}
        isMetronomeRunning={metronome.isRunning}
        canStepBack={canStepBack}
        actions={actions}
        onToggleHint={toggleHint}
        onToggleMetronome={metronome.toggleMetronome}
      />
    ),
    mainControls: (
      <MainControls
        frame={frame}
        givenScore={state.completedScores.get(song.id) ?? null}
        canStepBack={canStepBack}
        actions={actions}
      />
    ),
  };

  return (
    <TapLockProvider contentKey={String(stepCount)}>
      <Fill aria-hidden={isTempoOpen} collapsable={false}>
        {isAtBreak ? (
          <BreakView state={state} frame={frame} slots={slots} />
        ) : (
          <SongView
            session={session}
            state={state}
            playLayout={playLayout}
            slots={slots}
            isHintVisible={isHintVisible}
            bpm={metronome.bpm}
            beatClock={metronome.beatClock}
            notesRef={notesRef}
            onPressTempo={() => setIsTempoOpen(true)}
            onShowFullText={actions.showFullText}
          />
        )}
      </Fill>
      {isTempoOpen && song.bpm !== null && (
        <TempoSheet
          songBpm={song.bpm}
          metronome={metronome}
          onClose={() => setIsTempoOpen(false)}
        />
      )}
    </TapLockProvider>
  );
}
