import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useMetronome } from '../../components/metronome/useMetronome';
import { describeSong } from '../../components/song/SongLines';
import { useServices } from '../../contexts/ServicesContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTapLock } from '../../hooks/useTapLock';
import { joinLabels } from '../../locales/formatters';
import type { RouteProps } from '../../navigation/routes';
import { ControlButton } from './ControlButton';
import { MetronomeButton } from './MetronomeButton';
import { PlayFrame } from './PlayFrame';
import { PlayTopBar } from './PlayTopBar';
import { ScoreButtons } from './ScoreButtons';
import { SongHeading } from './SongHeading';
import { SongHint, SongNotes } from './SongNotes';
import { UpNext } from './UpNext';
import { useHint } from './useHint';
import { usePlayLayout } from './usePlayLayout';
import { usePlayState } from './usePlayState';
import { useSessionActions } from './useSessionActions';

export function PlayScreen({ route }: RouteProps<'Play'>): ReactNode {
  const t = useTranslate();
  const { device } = useServices();
  const { sessionId } = route.params;
  const { session, setlist, song, givenScore, nextSong } = usePlayState(sessionId);
  const actions = useSessionActions(sessionId, song.id);
  const { isHintVisible, toggleHint } = useHint(sessionId, song);
  const metronome = useMetronome();
  const { stopMetronome } = metronome;
  const layout = usePlayLayout();
  const { isCompact } = layout;
  const isLocked = useTapLock(song.id);
  const progress = { current: session.currentIndex + 1, total: session.songOrder.length };
  const announcement = joinLabels(t('play.progressSpoken', progress), describeSong(t, song));

  useAndroidBack(actions.requestExit);

  // The cleanup runs when the song changes.
  useEffect(() => stopMetronome, [song.id, stopMetronome]);

  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  // On a short screen it follows the notes, so that long notes push it out of view.
  const upNext = nextSong && <UpNext song={nextSong} />;

  return (
    <PlayFrame
      layout={layout}
      topBar={
        <PlayTopBar
          {...progress}
          color={setlist.color}
          onExit={actions.requestExit}
          onShowRunningOrder={actions.showRunningOrder}
        />
      }
      heading={<SongHeading song={song} layout={layout} />}
      hint={isHintVisible && <SongHint song={song} />}
      notes={<SongNotes song={song}>{!layout.isTall && upNext}</SongNotes>}
      upNext={layout.isTall && upNext}
      scoreButtons={
        <ScoreButtons
          selectedScore={givenScore}
          layout={layout}
          isLocked={isLocked}
          onSelect={actions.completeSong}
        />
      }
      hintButton={
        song.hint !== '' && (
          <ControlButton
            variant={isCompact && isHintVisible ? 'filled' : 'accent'}
            icon={isHintVisible ? 'lightbulb-on' : 'lightbulb-outline'}
            label={isHintVisible ? t('play.hideHint') : t('play.showHint')}
            isIconOnly={isCompact}
            onPress={toggleHint}
          />
        )
      }
      metronomeButton={
        song.bpm !== null && (
          <MetronomeButton metronome={metronome} bpm={song.bpm} isCompact={isCompact} />
        )
      }
      backButton={
        <ControlButton
          icon="chevron-left"
          label={t('common.back')}
          isIconOnly={isCompact}
          isLocked={isLocked}
          disabled={session.currentIndex === 0}
          onPress={actions.showPreviousSong}
        />
      }
      nextButton={
        <ControlButton
          trailingIcon="chevron-right"
          label={t('play.next')}
          isIconOnly={isCompact}
          isLocked={isLocked}
          onPress={() => actions.completeSong(null)}
        />
      }
    />
  );
}
