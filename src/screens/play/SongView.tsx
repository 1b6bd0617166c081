import type { ReactNode, Ref } from 'react';

import type { BeatBarProps } from '../../components/metronome/BeatBar';
import { getUpNextItem, type PlayState } from '../../model/playState';
import type { PlaySession } from '../../services/playSession/playSession';
import type { PlayLayout } from './layout/playLayout';
import { computeTextLayout } from './layout/textLayout';
import { type FrameSlots, PlayColumns } from './PlayColumns';
import { FactsPanel } from './song/FactsPanel';
import { FullScreenNotes } from './song/FullScreenNotes';
import { SongHeading } from './song/SongHeading';
import { SongHint } from './song/SongHint';
import { type NotesPager, SongNotes } from './song/SongNotes';
import { SongTransition } from './song/SongTransition';
import { UpNext } from './song/UpNext';
import { useStepFlag } from './useStepFlag';

interface SongViewProps extends Pick<BeatBarProps, 'beatClock'> {
  session: PlaySession;
  state: PlayState;
  playLayout: PlayLayout;
  slots: FrameSlots;
  isHintVisible: boolean;
  /** The tempo that the metronome plays. */
  bpm: number | null;
  notesRef: Ref<NotesPager>;
  onPressTempo(): void;
  onShowFullText(): void;
}

export function SongView({
  session,
  state,
  playLayout,
  slots,
  isHintVisible,
  bpm,
  beatClock,
  notesRef,
  onPressTempo,
  onShowFullText,
}: SongViewProps): ReactNode {
  const { song } = state;
  const { frame, layOutSong } = playLayout;
  const [isExpanded, setIsExpanded] = useStepFlag(session, state.stepCount);
  const hint = isHintVisible ? song.hint : '';
  const nextItem = getUpNextItem(state);
  const layout = layOutSong({ ...song, hint, hasUpNext: nextItem !== null });
  const isTruncated = layout.title.isTruncated || layout.facts?.isTruncated;

  if (isExpanded) {
    const { size } = computeTextLayout(frame, { hint: '', notes: song.notes });
    return (
      <FullScreenNotes song={song} beatClock={beatClock} onClose={() => setIsExpanded(false)}>
        <SongNotes ref={notesRef} songId={song.id} notes={song.notes} size={size} />
      </FullScreenNotes>
    );
  }

  const facts = layout.facts && (
    <FactsPanel
      song={song}
      bpm={bpm}
      frame={frame}
      layout={layout.facts}
      beatClock={beatClock}
      onPressTempo={onPressTempo}
    />
  );
  return (
    <PlayColumns
      frame={frame}
      slots={slots}
      isCentered={song.notes === ''}
      headingWidth={layout.headingWidth}
      heading={
        <>
          <SongHeading
            title={song.title}
            subtitle={song.artist}
            layout={layout.title}
            subtitleSize={frame.labelSize}
            onShowFullText={isTruncated ? onShowFullText : undefined}
          />
          {frame.hasTwoColumns && !layout.hasFactsInSecondColumn && facts}
        </>
      }
      details={
        <>
          {(!frame.hasTwoColumns || layout.hasFactsInSecondColumn) && facts}
          {hint !== '' && <SongHint hint={hint} size={layout.text.size} />}
          {song.notes !== '' && (
            <SongNotes
              ref={notesRef}
              songId={song.id}
              notes={song.notes}
              size={layout.text.size}
              onExpand={() => setIsExpanded(true)}
            />
          )}
          <SongTransition session={session} />
        </>
      }
      upNext={nextItem && layout.upNext && <UpNext item={nextItem} frame={frame} />}
    />
  );
}
