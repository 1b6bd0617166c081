import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { InputBox } from '../../components/forms/InputBox';
import { useTranslate } from '../../contexts/TranslationContext';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';

interface PasteFieldProps {
  text: string;
  onChangeText(text: string): void;
}

/** A native text input lays out all of its text, which takes seconds for a large file. */
const MAX_EDITABLE_LENGTH = 30_000;
const EXCERPT_LENGTH = 500;
const HEIGHT = 132;
const LANDSCAPE_HEIGHT = 72;

function countLines(text: string): number {
  return text.split('\n').length;
}

export function PasteField({ text, onChangeText }: PasteFieldProps): ReactNode {
  const t = useTranslate();
  const height = usePhoneLandscape() ? LANDSCAPE_HEIGHT : HEIGHT;
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;

  function changeText(newText: string): void {
    // After a paste, the keyboard would hide the songs that were found.
    if (countLines(newText) > countLines(text) + 1) {
      Keyboard.dismiss();
    }
    onChangeText(newText);
  }

  return (
    <InputBox
      aria-label={t('paste.fieldLabel')}
      placeholder={t('paste.placeholder')}
      value={isEditable ? text : `${text.slice(0, EXCERPT_LENGTH).toWellFormed()}…`}
      readOnly={!isEditable}
      onChangeText={changeText}
      autoFocus={text === ''}
      autoCorrect={false}
      spellCheck={false}
      multiline
      textAlignVertical="top"
      style={{ height }}
      trailing={
        !isEditable && (
          <IconButton icon="close" label={t('paste.clear')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
