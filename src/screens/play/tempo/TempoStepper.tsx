import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useTranslate } from '../../../contexts/TranslationContext';
import { MAX_BPM, MIN_BPM } from '../../../model/song';
import { Row } from '../../../theme/layout';
import { BodyText } from '../../../theme/typography';

interface TempoStepperProps {
  bpm: number;
  songBpm: number;
  onChange(bpm: number): void;
}

export function TempoStepper({ bpm, songBpm, onChange }: TempoStepperProps): ReactNode {
  const t = useTranslate();
  const buttonProps = { isIconOnly: true, fontSize: 36, style: styles.button };

  return (
    <Row>
      <Button
        {...buttonProps}
        icon="minus"
        label={t('play.slower')}
        disabled={bpm <= MIN_BPM}
        onPress={() => onChange(bpm - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <BodyText size={64} weight="semiBold">
          {bpm}
        </BodyText>
        <BodyText color="muted">{t('play.ofSongTempo', { bpm: songBpm })}</BodyText>
      </View>
      <Button
        {...buttonProps}
        icon="plus"
        label={t('play.faster')}
        disabled={bpm >= MAX_BPM}
        onPress={() => onChange(bpm + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { width: 72, height: 72 },
  value: { flex: 1, alignItems: 'center' },
});
