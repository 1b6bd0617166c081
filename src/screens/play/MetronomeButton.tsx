import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { ButtonFrame } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import type { Metronome } from '../../components/metronome/useMetronome';
import { useSettings } from '../../contexts/SettingsContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { BeatIndicator } from './BeatIndicator';

interface MetronomeButtonProps {
  metronome: Metronome;
  bpm: number;
  isCompact: boolean;
}

export function MetronomeButton({ metronome, bpm, isCompact }: MetronomeButtonProps): ReactNode {
  const t = useTranslate();
  const { beatsPerBar, countInBars } = useSettings().settings;
  const { isRunning, beatClock, toggleMetronome } = metronome;

  return (
    <Frame
      aria-label={isRunning ? t('play.metronomeRunning') : t('play.metronome')}
      onPress={() => toggleMetronome({ bpm, meter: '', barCount: countInBars })}
      variant={isRunning ? 'filled' : 'accent'}
      $isCompact={isCompact}
    >
      {isRunning ? (
        <BeatIndicator beatsPerBar={beatsPerBar} beatClock={beatClock} />
      ) : (
        <>
          <Icon name="metronome" size={30} color="accent" />
          <Icon name="play" size={28} color="accent" />
        </>
      )}
    </Frame>
  );
}

const Frame = styled(ButtonFrame)<{ $isCompact: boolean }>`
  min-height: ${({ $isCompact }) => ($isCompact ? 48 : 56)}px;
  padding: 0 4px;
`;
