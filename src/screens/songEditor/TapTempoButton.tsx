import { type ReactNode, useRef } from 'react';

import { Button } from '../../components/controls/Button';
import { useTranslate } from '../../contexts/TranslationContext';
import { addTap, estimateBpm } from '../../model/tapTempo';

export function TapTempoButton({ onTempo }: { onTempo(bpm: number): void }): ReactNode {
  const t = useTranslate();
  const tapTimesMsRef = useRef<number[]>([]);

  function recordTap(): void {
    tapTimesMsRef.current = addTap(tapTimesMsRef.current, Date.now());
    const bpm = estimateBpm(tapTimesMsRef.current);
    if (bpm !== null) {
      onTempo(bpm);
    }
  }

  return <Button icon="gesture-tap" label={t('songEditor.tapTempo')} onPress={recordTap} />;
}
