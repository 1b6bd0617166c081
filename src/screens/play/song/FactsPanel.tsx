import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { BeatBar, type BeatBarProps } from '../../../components/metronome/BeatBar';
import { SongFact } from '../../../components/song/SongFact';
import { useTranslate } from '../../../contexts/TranslationContext';
import type { Song } from '../../../model/song';
import { MIN_TARGET_SIZE, PANEL_RADIUS } from '../../../theme/metrics';
import {
  BEAT_BAR_MARGIN,
  FACTS_PADDING,
  type FactsLayout,
  TEMPO_ARROW_SIZE,
} from '../layout/factsLayout';
import { GAP, type PlayFrame } from '../layout/playFrame';

interface TempoButtonProps {
  bpm: number | null;
  isPracticeTempo: boolean;
  valueSize: number;
  labelSize: number | null;
  onPress(): void;
}

function TempoButton({
  bpm,
  isPracticeTempo,
  valueSize,
  labelSize,
  onPress,
}: TempoButtonProps): ReactNode {
  const t = useTranslate();
  const unit = t('song.fields.bpm');
  const action = t('play.practiceTempo');
  // The accessible name begins with the visible text.
  const value = labelSize === null ? `${bpm} ${unit}` : `${unit} ${bpm}`;

  return (
    <Touchable aria-label={`${value}, ${action}`} onPress={onPress} style={styles.tempoButton}>
      <SongFact
        field="bpm"
        value={bpm}
        valueSize={valueSize}
        labelSize={labelSize}
        color={isPracticeTempo ? 'warning' : 'ink'}
        trailing={<Icon name="menu-down" size={TEMPO_ARROW_SIZE} color="accent" />}
        isAccessible={false}
      />
    </Touchable>
  );
}

interface FactsPanelProps extends Pick<BeatBarProps, 'beatClock'> {
  song: Song;
  /** The tempo that the metronome plays, which can differ from the song's. */
  bpm: number | null;
  frame: PlayFrame;
  layout: FactsLayout;
  onPressTempo(): void;
}

export function FactsPanel({
  song,
  bpm,
  frame,
  layout,
  beatClock,
  onPressTempo,
}: FactsPanelProps): ReactNode {
  const theme = useTheme();
  const { rows, valueSize, height } = layout;
  const labelSize = layout.hasLabels ? frame.labelSize : null;

  return (
    <View
      style={[
        styles.panel,
        bpm !== null && styles.withBeatBar,
        { height, backgroundColor: theme.surface },
      ]}
    >
      {rows.map((fields, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {fields.map(field =>
            field === 'bpm' && !frame.isPerform ? (
              <TempoButton
                key={field}
                bpm={bpm}
                isPracticeTempo={bpm !== song.bpm}
                valueSize={valueSize}
                labelSize={labelSize}
                onPress={onPressTempo}
              />
            ) : (
              <SongFact
                key={field}
                field={field}
                value={song[field]}
                valueSize={valueSize}
                labelSize={labelSize}
              />
            ),
          )}
        </View>
      ))}
      {bpm !== null && (
        <BeatBar meter={song.meter} height={frame.beatBarHeight} beatClock={beatClock} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: FACTS_PADDING.horizontal,
    paddingVertical: FACTS_PADDING.vertical,
    borderRadius: PANEL_RADIUS,
  },
  withBeatBar: { paddingBottom: FACTS_PADDING.vertical + BEAT_BAR_MARGIN },
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  tempoButton: { flexGrow: 1, minHeight: MIN_TARGET_SIZE },
});
