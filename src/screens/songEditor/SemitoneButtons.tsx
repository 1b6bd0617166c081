import { type ReactNode, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import {
  findTonality,
  type KeyAndChord,
  transposeSong,
} from '../../model/transposition/transposeSong';

interface SemitoneButtonsProps {
  song: KeyAndChord;
  onTranspose(song: KeyAndChord): void;
}

interface Transposition {
  source: KeyAndChord;
  semitones: number;
  result: KeyAndChord;
}

export function SemitoneButtons({ song, onTranspose }: SemitoneButtonsProps): ReactNode {
  const t = useTranslate();
  const lastTranspositionRef = useRef<Transposition | null>(null);
  const isDisabled = findTonality(song) === null;

  // Consecutive taps start from the typed text, because a step such as "Fis" to "G" loses its notation.
  function transposeBy(step: number): void {
    const last = lastTranspositionRef.current;
    const isConsecutive =
      last?.result.key === song.key && last.result.startChord === song.startChord;
    const source = isConsecutive ? last.source : song;
    const semitones = isConsecutive ? last.semitones + step : step;
    const result = transposeSong(source, semitones);
    lastTranspositionRef.current = { source, semitones, result };
    onTranspose(result);
    AccessibilityInfo.announceForAccessibility(joinLabels(result.key, result.startChord));
  }

  return (
    <ButtonRow>
      <Button
        icon="minus"
        label={t('songEditor.semitone')}
        aria-label={t('songEditor.semitoneDown')}
        disabled={isDisabled}
        onPress={() => transposeBy(-1)}
      />
      <Button
        icon="plus"
        label={t('songEditor.semitone')}
        aria-label={t('songEditor.semitoneUp')}
        disabled={isDisabled}
        onPress={() => transposeBy(1)}
      />
    </ButtonRow>
  );
}
