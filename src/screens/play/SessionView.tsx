import type { ReactNode, Ref } from 'react';

import type { PlaySession } from '../../services/playSession/playSession';
import { MainControls } from './controls/MainControls';
import { PlayTopBar } from './controls/PlayTopBar';
import { TapLockProvider } from './controls/TapLock';
import { ToolRow } from './controls/ToolRow';
import type { PlayLayout } from './layout/playLayout';
import { BreakView } from './perform/BreakView';
import { SectionStatus } from './perform/SectionStatus';
import type { NotesPager } from './song/SongNotes';
import { SongView } from './SongView';
import type { SongMetronome } from './tempo/useSongMetronome';
import { useHint } from './useHint';
import { usePlayState } from './usePlayState';
import type { SessionActions } from './useSessionActions';

interface SessionViewProps {
  session: PlaySession;
  playLayout: PlayLayout;
  actions: SessionActions;
  metronome: SongMetronome;
  notesRef: Ref<NotesPager>;
  onPressTempo(): void;
}

/** The topmost component that renders on a song change. */
export function SessionView({
  session,
  playLayout,
  actions,
  metronome,
  notesRef,
  onPressTempo,
}: SessionViewProps): ReactNode {
  const state = usePlayState(session);
  const { song, order, isAtBreak, stepCount } = state;
  const { frame } = playLayout;
  const { isHintVisible, toggleHint } = useHint(session, stepCount);
  const canStepBack = order.currentIndex > 0;

  const toolRow = (
    <ToolRow
      frame={frame}
      hasHint={song.hint !== '' && !isAtBreak}
      hasBpm={song.bpm !== null && !isAtBreak}
      isHintVisible={isHintVisible}
      isMetronomeRunning={metronome.isRunning}
      canStepBack={canStepBack}
      actions={actions}
      onToggleHint={toggleHint}
      onToggleMetronome={metronome.toggleMetronome}
    />
  );
  const slots = {
    topBar: (
      <PlayTopBar
        session={session}
        frame={frame}
        total={order.songOrder.length}
        actions={actions}
      />
    ),
    status: frame.isPerform && <SectionStatus state={state} clock={session.clock} frame={frame} />,
    // Without labels, the row includes the step buttons.
    tools: frame.hasControlLabels ? (
      toolRow
    ) : (
      <TapLockProvider stepCount={stepCount}>{toolRow}</TapLockProvider>
    ),
    mainControls: (
      <TapLockProvider stepCount={stepCount}>
        <MainControls
          frame={frame}
          givenScore={state.completedScores.get(song.id) ?? null}
          canStepBack={canStepBack}
          actions={actions}
        />
      </TapLockProvider>
    ),
  };

  return isAtBreak ? (
    <BreakView state={state} frame={frame} slots={slots} />
  ) : (
    <SongView
      session={session}
      state={state}
      playLayout={playLayout}
      slots={slots}
      isHintVisible={isHintVisible}
      bpm={metronome.practiceBpm ?? song.bpm}
      beatClock={metronome.beatClock}
      notesRef={notesRef}
      onPressTempo={onPressTempo}
      onShowFullText={actions.showFullText}
    />
  );
}
