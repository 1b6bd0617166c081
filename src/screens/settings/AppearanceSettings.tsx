import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { GroupedList } from '../../components/layout/GroupedList';
import { useTranslate } from '../../contexts/TranslationContext';
import { PLAY_TEXT_SIZES, THEME_SETTINGS } from '../../model/settings';
import { CORNER_RADIUS } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import { LanguagePicker } from './LanguagePicker';
import { SegmentedSetting } from './SegmentedSetting';
import { useSettingsForm } from './useSettingsForm';

const THEME_ICONS = {
  system: 'circle-half-full',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function AppearanceSettings(): ReactNode {
  const t = useTranslate();
  const { settings, changeSettings } = useSettingsForm();

  return (
    <GroupedList title={t('settings.appearance')}>
      <LanguagePicker
        selectedLanguage={settings.language}
        onSelect={language => changeSettings({ language })}
      />
      <SegmentedSetting
        label={t('settings.labels.theme')}
        options={THEME_SETTINGS.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        selectedValue={settings.theme}
        onSelect={theme => changeSettings({ theme })}
      />
      <SegmentedSetting
        label={t('settings.labels.playTextSize')}
        options={PLAY_TEXT_SIZES.map(value => ({ value, label: t(`settings.textSizes.${value}`) }))}
        selectedValue={settings.playTextSize}
        onSelect={playTextSize => changeSettings({ playTextSize })}
      >
        <SamplePanel aria-hidden>
          <BodyText size={settings.playTextSize} maxFontScale={1} weight="medium" color="hint">
            {t('settings.textSample')}
          </BodyText>
        </SamplePanel>
      </SegmentedSetting>
    </GroupedList>
  );
}

// Fits the largest size, so that a change does not move the rows below.
const SamplePanel = styled.View`
  height: 64px;
  align-items: center;
  justify-content: center;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.hintTint};
`;
