import { useState } from 'react';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { useToday } from '../../hooks/useToday';
import type { LocalDate } from '../../model/localDate';
import { SETLIST_NAME_MAX_LENGTH } from '../../model/setlist';
import { normalizeText, truncateText } from '../../model/text';

export interface SetlistName {
  inputText: string;
  /** A valid name, also while the input is blank. */
  value: string;
  isEdited: boolean;
  setInputText(text: string): void;
}

function toSetlistName(text: string): string {
  return truncateText(normalizeText(text), SETLIST_NAME_MAX_LENGTH);
}

/** The input follows `foundName`, from the text or the file, until the user types in it. */
export function useSetlistName(foundName: string, date: LocalDate | null): SetlistName {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const today = useToday();
  const [typedName, setTypedName] = useState<string | null>(null);
  const inputText = typedName ?? toSetlistName(foundName);

  return {
    inputText,
    value:
      toSetlistName(inputText) ||
      t('paste.defaultName', { date: formatDay(date ?? today, 'dayMonth') }),
    isEdited: typedName !== null,
    setInputText: setTypedName,
  };
}
