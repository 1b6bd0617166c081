import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/forms/TextField';
import { useTranslate } from '../../contexts/TranslationContext';
import type { KeyAndChord } from '../../model/transposition/transposeSong';
import { Column } from '../../theme/layout';
import { FieldPair } from './FieldPair';
import type { InputRefs } from './inputRefs';
import { KeyGrid } from './KeyGrid';
import { SemitoneButtons } from './SemitoneButtons';
import { useSongField } from './useSongField';

/** The starting chord and the key, with the controls that change them. */
export function KeyFields({ inputRefs }: { inputRefs: InputRefs }): ReactNode {
  const t = useTranslate();
  const { startChordRef, keyRef, bpmRef } = inputRefs;
  const chordField = useSongField('startChord');
  const keyField = useSongField('key');
  const [isKeyGridOpen, setIsKeyGridOpen] = useState(false);

  function toggleKeyGrid(): void {
    Keyboard.dismiss();
    setIsKeyGridOpen(!isKeyGridOpen);
  }

  function setKeyAndChord({ key, startChord }: KeyAndChord): void {
    keyField.onChangeText(key);
    chordField.onChangeText(startChord);
  }

  return (
    <Column>
      <FieldPair>
        <TextField {...chordField} ref={startChordRef} nextInputRef={keyRef} />
        <TextField
          {...keyField}
          ref={keyRef}
          nextInputRef={bpmRef}
          trailing={
            <IconButton
              icon={isKeyGridOpen ? 'chevron-up' : 'chevron-down'}
              label={t('songEditor.chooseKey')}
              aria-expanded={isKeyGridOpen}
              onPress={toggleKeyGrid}
            />
          }
        />
      </FieldPair>
      {isKeyGridOpen && <KeyGrid keyText={keyField.value} onSelect={keyField.onChangeText} />}
      <SemitoneButtons
        song={{ key: keyField.value, startChord: chordField.value }}
        onTranspose={setKeyAndChord}
      />
    </Column>
  );
}
