import { type ReactNode, useRef, useState } from 'react';

import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { useScrollIntoView } from '../../components/forms/useScrollIntoView';
import { Grid } from '../../components/layout/Grid';
import { useTranslate } from '../../contexts/TranslationContext';
import { useFontScale } from '../../hooks/useFontScale';
import {
  canonicalizeKey,
  formatKey,
  KEY_TONICS,
  type KeyMode,
  parseKey,
} from '../../model/musicalKey';
import { Column } from '../../theme/layout';

interface KeyGridProps {
  keyText: string;
  onSelect(keyText: string): void;
}

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

export function KeyGrid({ keyText, onSelect }: KeyGridProps): ReactNode {
  const t = useTranslate();
  const columnCount = useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE ? 3 : 4;
  const [chosenMode, setChosenMode] = useState<KeyMode>('major');
  const containerRef = useScrollIntoView();
  const otherModeTextRef = useRef('');
  const selectedKey = parseKey(keyText);
  const mode = selectedKey?.mode ?? chosenMode;

  function selectMode(nextMode: KeyMode): void {
    setChosenMode(nextMode);
    if (selectedKey && nextMode !== mode) {
      // Returning to a mode restores its spelling: "Gb" becomes "F#m", and then "Gb" again.
      const nextText = formatKey({ ...selectedKey, mode: nextMode });
      const previousText = otherModeTextRef.current;
      otherModeTextRef.current = keyText;
      onSelect(canonicalizeKey(previousText) === nextText ? previousText : nextText);
    }
  }

  return (
    <Column ref={containerRef} collapsable={false}>
      <Grid columnCount={columnCount} role="radiogroup" aria-label={t('songEditor.chooseKey')}>
        {KEY_TONICS[mode].map((_tonic, pitchClass) => {
          const label = formatKey({ pitchClass, mode });
          const isSelected = pitchClass === selectedKey?.pitchClass;
          return (
            <Button
              key={pitchClass}
              role="radio"
              aria-checked={isSelected}
              variant={isSelected ? 'selected' : 'neutral'}
              fontSize={19}
              label={label}
              onPress={() => onSelect(label)}
            />
          );
        })}
      </Grid>
      <SegmentedControl
        label={t('songEditor.keyMode')}
        options={[
          { value: 'major', label: t('songEditor.major') },
          { value: 'minor', label: t('songEditor.minor') },
        ]}
        selectedValue={mode}
        onSelect={selectMode}
      />
    </Column>
  );
}
