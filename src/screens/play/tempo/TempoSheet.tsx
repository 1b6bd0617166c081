import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrimaryButton } from '../../../components/controls/Button';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { useTranslate } from '../../../contexts/TranslationContext';
import { MIN_BPM } from '../../../model/song';
import { Column } from '../../../theme/layout';
import { BottomSheet } from './BottomSheet';
import { TempoStepper } from './TempoStepper';
import type { SongMetronome } from './useSongMetronome';

const PERCENTAGES = [60, 80, 90, 100];

interface TempoSheetProps {
  songBpm: number;
  metronome: SongMetronome;
  onClose(): void;
}

export function TempoSheet({ songBpm, metronome, onClose }: TempoSheetProps): ReactNode {
  const t = useTranslate();
  const { isRunning, changePracticeTempo, toggleMetronome } = metronome;
  const tempo = metronome.practiceTempo ?? { bpm: songBpm, hasRamp: false };
  const audibleBpm = metronome.practiceBpm ?? songBpm;
  const getPercentageBpm = (percentage: number): number =>
    Math.max(Math.round((songBpm * percentage) / 100), MIN_BPM);

  return (
    <BottomSheet title={t('play.practiceTempo')} onClose={onClose}>
      <View style={styles.columns}>
        <Column style={styles.column}>
          <TempoStepper
            bpm={audibleBpm}
            songBpm={songBpm}
            onChange={bpm => changePracticeTempo({ ...tempo, bpm })}
          />
          <SegmentedControl
            label={t('play.tempoPercentage')}
            trackColor="page"
            // With a locale's space before the sign, the four do not fit a small phone.
            options={PERCENTAGES.map(value => ({ value, label: `${value}%` }))}
            selectedValue={PERCENTAGES.find(value => getPercentageBpm(value) === tempo.bpm) ?? 0}
            onSelect={value => changePracticeTempo({ ...tempo, bpm: getPercentageBpm(value) })}
          />
        </Column>
        <Column style={styles.column}>
          <ChoiceRow
            role="checkbox"
            label={t('play.speedUp', { bpm: songBpm })}
            isChecked={tempo.hasRamp}
            onPress={() => changePracticeTempo({ bpm: audibleBpm, hasRamp: !tempo.hasRamp })}
          />
          <PrimaryButton
            icon="metronome"
            fontSize={28}
            label={isRunning ? t('play.stopMetronome') : t('play.startMetronome')}
            onPress={toggleMetronome}
          />
        </Column>
      </View>
    </BottomSheet>
  );
}

// The columns stack where two do not fit side by side.
const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 8,
    columnGap: 32,
  },
  column: { flexGrow: 1, width: 288 },
});
