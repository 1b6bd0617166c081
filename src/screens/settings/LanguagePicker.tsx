import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { type Language, LANGUAGES } from '../../model/settings';
import { OutlinedBox } from '../../theme/layout';
import { FONT_FAMILIES, MIN_TARGET_SIZE } from '../../theme/metrics';

// Not translated: users must find their language while the app shows another one.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
};

// The native picker converts values to strings, so it cannot carry null.
const DEVICE_VALUE = 'device';

interface LanguagePickerProps {
  selectedLanguage: Language | null;
  onSelect(language: Language | null): void;
}

export function LanguagePicker({ selectedLanguage, onSelect }: LanguagePickerProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const colors = { color: theme.ink, backgroundColor: theme.page };

  return (
    <Frame $color="outline">
      <Picker<Language | typeof DEVICE_VALUE>
        accessibilityLabel={t('settings.language')}
        selectedValue={selectedLanguage ?? DEVICE_VALUE}
        onValueChange={value => onSelect(value === DEVICE_VALUE ? null : value)}
        dropdownIconColor={theme.ink}
        style={[styles.picker, colors]}
        itemStyle={[styles.wheel, colors]}
      >
        <Picker.Item value={DEVICE_VALUE} label={t('settings.deviceLanguage')} />
        {LANGUAGES.map(language => (
          <Picker.Item key={language} value={language} label={LANGUAGE_NAMES[language]} />
        ))}
      </Picker>
    </Frame>
  );
}

const Frame = styled(OutlinedBox)`
  padding: 0 8px;
  overflow: hidden;
`;

const font = { fontFamily: FONT_FAMILIES.medium, fontSize: 20 };

const styles = StyleSheet.create({
  picker: { ...font, minHeight: MIN_TARGET_SIZE, borderWidth: 0 },
  wheel: { ...font, height: 132 },
});
