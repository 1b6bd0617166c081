import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { useTranslate } from '../../contexts/TranslationContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { PRACTICE_MINUTE_OPTIONS } from '../../model/settings';
import { useSettingsForm } from '../settings/useSettingsForm';

/** Fits four options with their units in every language. */
const MIN_REGULAR_WIDTH = 320;

export function MinutesSelector(): ReactNode {
  const t = useTranslate();
  const { settings, changeSettings } = useSettingsForm();
  const isNarrow = useContentWidth() / useFontScale() < MIN_REGULAR_WIDTH;
  // Stacked options would take the list's height, so a narrow control has the unit only once.
  const isCompact = usePhoneLandscape() || isNarrow;
  const options = PRACTICE_MINUTE_OPTIONS.map(minutes => {
    const hasUnit = !isCompact || minutes === PRACTICE_MINUTE_OPTIONS.at(-1);
    return {
      value: minutes,
      label: hasUnit ? t('duration.minutes', { minutes }) : String(minutes),
    };
  });

  return (
    <SegmentedControl
      label={t('today.minutesLabel')}
      trackColor="page"
      options={options}
      selectedValue={settings.practiceMinutes}
      onSelect={practiceMinutes => changeSettings({ practiceMinutes })}
    />
  );
}
