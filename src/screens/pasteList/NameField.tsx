import type { ReactNode } from 'react';

import { InputBox } from '../../components/forms/InputBox';
import { useTranslate } from '../../contexts/TranslationContext';
import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { Column } from '../../theme/layout';
import { FieldLabel } from '../../theme/typography';
import type { SetlistName } from './useSetlistName';

export function NameField({ name }: { name: SetlistName }): ReactNode {
  const label = useTranslate()('paste.nameLabel');

  return (
    <Column gap={4}>
      <FieldLabel aria-hidden>{label}</FieldLabel>
      <InputBox
        aria-label={label}
        value={name.inputText}
        placeholder={name.value}
        maxLength={Math.max(SETLIST_NAME_MAX_LENGTH, name.value.length)}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={name.setInputText}
      />
    </Column>
  );
}
