import type { ReactNode } from 'react';

import { useDialogs } from '../../components/dialogs/useDialogs';
import { GroupedListButton } from '../../components/layout/GroupedList';
import { useTranslate } from '../../contexts/TranslationContext';
import { type Language, LANGUAGES } from '../../model/settings';

// Not translated: users must find their language while the app shows another one.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
};

interface LanguagePickerProps {
  selectedLanguage: Language | null;
  onSelect(language: Language | null): void;
}

export function LanguagePicker({ selectedLanguage, onSelect }: LanguagePickerProps): ReactNode {
  const t = useTranslate();
  const { showMenu } = useDialogs();
  const label = t('settings.labels.language');

  function getLanguageName(language: Language | null): string {
    return language === null ? t('settings.deviceLanguage') : LANGUAGE_NAMES[language];
  }

  async function chooseLanguage(): Promise<void> {
    const selection = await showMenu({
      title: label,
      items: [null, ...LANGUAGES].map(language => ({
        // Wrapped, because a null result means that the user cancelled.
        value: { language },
        label: getLanguageName(language),
        isCurrent: language === selectedLanguage,
      })),
    });
    if (selection) {
      onSelect(selection.language);
    }
  }

  return (
    <GroupedListButton
      icon="translate"
      label={label}
      description={getLanguageName(selectedLanguage)}
      onPress={chooseLanguage}
    />
  );
}
