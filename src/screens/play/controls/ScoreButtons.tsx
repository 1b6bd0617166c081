import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../../components/controls/Icon';
import { useTranslate } from '../../../contexts/TranslationContext';
import { joinLabels } from '../../../locales/formatters';
import { type Score, SCORES } from '../../../model/score';
import { CORNER_RADIUS } from '../../../theme/metrics';
import { getScoreColor } from '../../../theme/palettes';
import { BodyText } from '../../../theme/typography';
import { GAP, type PlayFrame } from '../layout/playFrame';
import { StepTouchable } from './StepTouchable';

interface ScoreButtonProps {
  score: Score;
  frame: PlayFrame;
  isSelected: boolean;
  onSelect(score: Score): void;
}

function ScoreButtonBase({ score, frame, isSelected, onSelect }: ScoreButtonProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();

  return (
    <StepTouchable
      label={joinLabels(
        String(score),
        t(`scores.names.${score}`),
        isSelected && t('scores.current'),
      )}
      onPress={() => onSelect(score)}
      contentStyle={{
        height: frame.mainControlHeight,
        backgroundColor: theme[getScoreColor(score)],
      }}
    >
      <BodyText size={frame.labelSize + 6} weight="semiBold" color="onSwatch">
        {score}
      </BodyText>
      {isSelected && (
        <View style={[styles.ring, { borderColor: theme.ink }]}>
          <View style={[styles.tick, { backgroundColor: theme.ink }]}>
            <Icon name="check-bold" size={12} color="page" />
          </View>
        </View>
      )}
    </StepTouchable>
  );
}

const ScoreButton = memo(ScoreButtonBase);

interface ScoreButtonsProps extends Pick<ScoreButtonProps, 'frame' | 'onSelect'> {
  selectedScore: Score | null;
}

export function ScoreButtons({ frame, selectedScore, onSelect }: ScoreButtonsProps): ReactNode {
  const t = useTranslate();

  return (
    <>
      {frame.hasScoreLabels && (
        <View aria-hidden style={styles.endLabels}>
          <BodyText size={frame.labelSize} color="muted">
            {t('scores.names.1')}
          </BodyText>
          <BodyText size={frame.labelSize} color="muted">
            {t('scores.names.5')}
          </BodyText>
        </View>
      )}
      <View role="group" aria-label={t('scores.groupLabel')} style={styles.row}>
        {SCORES.map(score => (
          <ScoreButton
            key={score}
            score={score}
            frame={frame}
            isSelected={score === selectedScore}
            onSelect={onSelect}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  endLabels: { flexDirection: 'row', justifyContent: 'space-between' },
  row: { flexDirection: 'row', gap: 5 },
  ring: { position: 'absolute', inset: 0, borderWidth: 4, borderRadius: CORNER_RADIUS },
  tick: {
    position: 'absolute',
    top: -1,
    right: -1,
    paddingLeft: 2,
    paddingBottom: 2,
    borderBottomLeftRadius: GAP,
    borderTopRightRadius: 4,
  },
});
