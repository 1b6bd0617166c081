import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { useSetFocusedField } from '../../components/forms/FormScrollView';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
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
  const containerRef = useRef<View>(null);
  const otherModeTextRef = useRef('');
  const setFocusedField = useSetFocusedField();
  const selectedKey = parseKey(keyText);
  const mode = selectedKey?.mode ?? chosenMode;

  // The form then scrolls the whole grid into view.
  useEffect(() => {
    setFocusedField(containerRef.current);
    return () => setFocusedField(null);
  }, [setFocusedField]);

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
