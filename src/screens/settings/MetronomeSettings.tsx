import type { ReactNode } from 'react';

import { GroupedList, GroupedListItem, ItemCaption } from '../../components/layout/GroupedList';
import { useTranslate } from '../../contexts/TranslationContext';
import { COUNT_IN_BAR_COUNTS, MAX_BEATS_PER_BAR, MIN_BEATS_PER_BAR } from '../../model/settings';
import { SegmentedSetting } from './SegmentedSetting';
import { Stepper } from './Stepper';
import { SwitchSetting } from './SwitchSetting';
import { useSettingsForm } from './useSettingsForm';
import { VolumeSetting } from './VolumeSetting';

export function MetronomeSettings(): ReactNode {
  const t = useTranslate();
  const { settings, changeSettings } = useSettingsForm();

  return (
    <GroupedList title={t('settings.metronome')}>
      <VolumeSetting />
      <GroupedListItem>
        <Stepper
          label={t('settings.labels.beatsPerBar')}
          value={settings.beatsPerBar}
          min={MIN_BEATS_PER_BAR}
          max={MAX_BEATS_PER_BAR}
          onChange={beatsPerBar => changeSettings({ beatsPerBar })}
        />
        <ItemCaption>{t('settings.beatsPerBarDescription')}</ItemCaption>
      </GroupedListItem>
      <SwitchSetting
        label={t('settings.labels.accentFirstBeat')}
        isChecked={settings.accentFirstBeat}
        onChange={accentFirstBeat => changeSettings({ accentFirstBeat })}
      />
      <SegmentedSetting
        label={t('settings.labels.countInBars')}
        options={[
          { value: null, label: t('settings.countInOff') },
          ...COUNT_IN_BAR_COUNTS.map(count => ({ value: count, label: String(count) })),
        ]}
        selectedValue={settings.countInBars}
        onSelect={countInBars => changeSettings({ countInBars })}
      >
        <ItemCaption>
          {settings.countInBars === null
            ? t('settings.runsUntilStopped')
            : t('settings.stopsAfter', { count: settings.countInBars })}
        </ItemCaption>
      </SegmentedSetting>
      <SwitchSetting
        label={t('settings.labels.autoStartMetronome')}
        description={t('settings.autoStartDescription')}
        isChecked={settings.autoStartMetronome}
        onChange={autoStartMetronome => changeSettings({ autoStartMetronome })}
      />
    </GroupedList>
  );
}
