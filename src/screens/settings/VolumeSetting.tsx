import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../../components/controls/Button';
import { GroupedListItem } from '../../components/layout/GroupedList';
import { useMetronome } from '../../components/metronome/useMetronome';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { SettingRow } from './SettingRow';
import { useSettingsForm } from './useSettingsForm';

/** Long enough to move the slider while it plays. */
const PREVIEW_OPTIONS = { bpm: 120, meter: '', barCount: 4 };

export function VolumeSetting(): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { formatPercent } = useFormatters();
  const { settings, changeSettings } = useSettingsForm();
  const { isRunning, toggleMetronome } = useMetronome();
  const label = t('settings.labels.metronomeVolume');
  const volumePercent = Math.round(settings.metronomeVolume * 100);

  return (
    <GroupedListItem>
      <SettingRow label={label} description={formatPercent(settings.metronomeVolume)}>
        <Button
          variant={isRunning ? 'selected' : 'neutral'}
          icon={isRunning ? 'stop' : 'play'}
          label={t('settings.listen')}
          accessibilityState={{ selected: isRunning }}
          onPress={() => toggleMetronome(PREVIEW_OPTIONS)}
        />
      </SettingRow>
      <Slider
        accessibilityLabel={label}
        aria-valuenow={volumePercent}
        value={volumePercent}
        minimumValue={0}
        maximumValue={100}
        step={5}
        onValueChange={percent => changeSettings({ metronomeVolume: Math.round(percent) / 100 })}
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.outline}
        thumbTintColor={theme.accent}
        style={styles.slider}
      />
    </GroupedListItem>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: MIN_TARGET_SIZE, marginBottom: -8 } });
