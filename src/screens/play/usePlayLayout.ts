import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FACT_FIELDS } from '../../components/song/factFields';
import { useSettings } from '../../contexts/SettingsContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { createPlayLayout, type PlayLayout } from './layout/playLayout';

/** Returns the size of the area inside the system bars. */
export function useSafeSize(): { width: number; height: number } {
  const frame = useSafeAreaFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { width: frame.width - left - right, height: frame.height - top - bottom };
}

export function usePlayLayout(isPerform: boolean, fontScale: number): PlayLayout {
  const t = useTranslate();
  const { width, height } = useSafeSize();
  const textSize = useSettings().settings.playTextSize;

  return useMemo(
    () =>
      createPlayLayout(
        { width, height, fontScale, textSize, isPerform },
        {
          facts: {
            startChord: t(FACT_FIELDS.startChord.labelKey),
            key: t(FACT_FIELDS.key.labelKey),
            bpm: t(FACT_FIELDS.bpm.labelKey),
          },
          scoreEnds: [t('scores.names.1'), t('scores.names.5')],
          hintButton: [t('play.showHint'), t('play.hideHint'), t('play.noHint')],
          stepButtons: [t('common.back'), t('play.next')],
        },
      ),
    [t, width, height, fontScale, textSize, isPerform],
  );
}
