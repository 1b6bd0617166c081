import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../../components/controls/Button';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Section } from '../../components/layout/Section';
import { useMetronome } from '../../components/metronome/useMetronome';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { COUNT_IN_BAR_COUNTS, MAX_BEATS_PER_BAR, MIN_BEATS_PER_BAR } from '../../model/settings';
import { Fill, Row } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText, Caption } from '../../theme/typography';
import { Stepper } from './Stepper';
import { useSettingsForm } from './useSettingsForm';

const PREVIEW_BPM = 120;
const PREVIEW_BAR_COUNT = 1;

export function MetronomeSettings(): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { formatPercent } = useFormatters();
  const { settings, changeSettings } = useSettingsForm();
  const { isRunning, toggleMetronome } = useMetronome();
  const volumePercent = Math.round(settings.metronomeVolume * 100);

  return (
    <Section title={t('play.metronome')}>
      <Row aria-hidden>
        <BodyText weight="medium">{t('settings.volume')}</BodyText>
        <BodyText color="muted">{formatPercent(settings.metronomeVolume)}</BodyText>
      </Row>
      <Row gap={16}>
        <Fill>
          <Slider
            accessibilityLabel={t('settings.volume')}
            aria-valuenow={volumePercent}
            value={volumePercent}
            minimumValue={0}
            maximumValue={100}
            step={5}
            onValueChange={percent =>
              changeSettings({ metronomeVolume: Math.round(percent) / 100 })
            }
            minimumTrackTintColor={theme.accent}
            maximumTrackTintColor={theme.outline}
            thumbTintColor={theme.accent}
            style={styles.slider}
          />
        </Fill>
        <Button
          variant={isRunning ? 'filled' : 'accent'}
          icon="volume-high"
          label={t('settings.listen')}
          onPress={() =>
            toggleMetronome({ bpm: PREVIEW_BPM, meter: '', barCount: PREVIEW_BAR_COUNT })
          }
        />
      </Row>
      <ChoiceRow
        role="checkbox"
        label={t('settings.accent')}
        isChecked={settings.accentFirstBeat}
        onPress={() => changeSettings({ accentFirstBeat: !settings.accentFirstBeat })}
      />
      <Stepper
        label={t('settings.beatsPerBar')}
        value={settings.beatsPerBar}
        min={MIN_BEATS_PER_BAR}
        max={MAX_BEATS_PER_BAR}
        onChange={beatsPerBar => changeSettings({ beatsPerBar })}
      />
      <BodyText weight="medium">{t('settings.countIn')}</BodyText>
      <SegmentedControl
        label={t('settings.countIn')}
        options={[
          { value: null, label: t('settings.countInOff') },
          ...COUNT_IN_BAR_COUNTS.map(count => ({
            value: count,
            label: String(count),
          })),
        ]}
        selectedValue={settings.countInBars}
        onSelect={countInBars => changeSettings({ countInBars })}
      />
      <Caption>
        {settings.countInBars === null
          ? t('settings.runsUntilStopped')
          : t('settings.stopsAfter', { count: settings.countInBars })}
      </Caption>
    </Section>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: MIN_TARGET_SIZE } });
