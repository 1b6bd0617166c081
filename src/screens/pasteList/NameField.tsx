import type { ReactNode } from 'react';

import { InputBox } from '../../components/forms/InputBox';
import { useTranslate } from '../../contexts/TranslationContext';
import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { Column } from '../../theme/layout';
import { FieldLabel } from '../../theme/typography';

interface NameFieldProps {
  name: string;
  /** The name that the setlist gets while the field is blank. */
  defaultName: string;
  onChangeName(name: string): void;
}

export function NameField({ name, defaultName, onChangeName }: NameFieldProps): ReactNode {
  const label = useTranslate()('paste.nameLabel');

  return (
    <Column gap={4}>
      <FieldLabel aria-hidden>{label}</FieldLabel>
      <InputBox
        aria-label={label}
        value={name}
        placeholder={defaultName}
        maxLength={Math.max(SETLIST_NAME_MAX_LENGTH, defaultName.length)}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChangeName}
      />
    </Column>
  );
}
