import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Section } from '../../components/layout/Section';
import { useTranslate } from '../../contexts/TranslationContext';
import { PLAY_TEXT_SIZES, THEME_SETTINGS } from '../../model/settings';
import { Column } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { LanguagePicker } from './LanguagePicker';
import { useSettingsForm } from './useSettingsForm';

export function AppearanceSettings(): ReactNode {
  const t = useTranslate();
  const { settings, changeSettings } = useSettingsForm();

  return (
    <Column gap={16}>
      <Section title={t('settings.language')}>
        <LanguagePicker
          selectedLanguage={settings.language}
          onSelect={language => changeSettings({ language })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_SETTINGS.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
          selectedValue={settings.theme}
          onSelect={theme => changeSettings({ theme })}
        />
      </Section>
      <Section title={t('settings.textSize')}>
        <SegmentedControl
          label={t('settings.textSize')}
          options={PLAY_TEXT_SIZES.map(value => ({
            value,
            label: t(`settings.textSizes.${value}`),
          }))}
          selectedValue={settings.playTextSize}
          onSelect={playTextSize => changeSettings({ playTextSize })}
        />
        <BodyText size={settings.playTextSize} align="center" numberOfLines={1} aria-hidden>
          {t('settings.textSample')}
        </BodyText>
      </Section>
    </Column>
  );
}
