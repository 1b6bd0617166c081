import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Score } from '../../../model/score';
import { GAP, type PlayFrame } from '../layout/playFrame';
import type { SessionActions } from '../useSessionActions';
import { ScoreButtons } from './ScoreButtons';
import { StepButton } from './StepButton';

const PERFORM_NEXT_SIZE_RATIO = 1.5;

interface MainControlsProps {
  frame: PlayFrame;
  givenScore: Score | null;
  canStepBack: boolean;
  actions: SessionActions;
}

/** The scores, or Perform's large Next. Without labels, the other step buttons join the tools. */
function MainControlsBase({
  frame,
  givenScore,
  canStepBack,
  actions,
}: MainControlsProps): ReactNode {
  const { labelSize, hasControlLabels } = frame;
  const backProps = {
    direction: 'back',
    disabled: !canStepBack,
    onPress: actions.showPreviousSong,
  } as const;
  const nextProps = { direction: 'next', onPress: actions.showNextSong } as const;

  if (frame.isPerform) {
    const fontSize = Math.round(labelSize * PERFORM_NEXT_SIZE_RATIO);
    return (
      <View style={[styles.row, { height: frame.mainControlHeight }]}>
        {hasControlLabels && <StepButton {...backProps} fontSize={fontSize} isIconOnly />}
        <StepButton
          {...nextProps}
          fontSize={fontSize}
          variant="filled"
          style={styles.performNext}
        />
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <ScoreButtons frame={frame} selectedScore={givenScore} onSelect={actions.scoreSong} />
      {hasControlLabels && (
        <View style={styles.row}>
          <StepButton {...backProps} fontSize={labelSize} variant="plain" />
          <StepButton {...nextProps} fontSize={labelSize} variant="plain" />
        </View>
      )}
    </View>
  );
}

export const MainControls = memo(MainControlsBase);

const styles = StyleSheet.create({
  column: { gap: GAP / 2 },
  row: { flexDirection: 'row', gap: GAP },
  performNext: { flex: 3 },
});
