import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, type PlayFrame } from '../layout/playFrame';
import type { SessionActions } from '../useSessionActions';
import { StepButton } from './StepButton';
import { HintTool, MetronomeTool } from './ToolButtons';

interface ToolRowProps {
  frame: PlayFrame;
  hasHint: boolean;
  hasBpm: boolean;
  isHintVisible: boolean;
  isMetronomeRunning: boolean;
  canStepBack: boolean;
  actions: SessionActions;
  onToggleHint(): void;
  onToggleMetronome(): void;
}

function ToolRowBase({
  frame,
  hasHint,
  hasBpm,
  isHintVisible,
  isMetronomeRunning,
  canStepBack,
  actions,
  onToggleHint,
  onToggleMetronome,
}: ToolRowProps): ReactNode {
  const hasStepButtons = !frame.hasControlLabels;
  const isEmpty = !hasHint && !hasBpm && !hasStepButtons && !frame.hasTwoColumns;
  const stepProps = { isIconOnly: true, fontSize: frame.labelSize };

  return (
    <View style={[styles.row, isEmpty && styles.hidden, { height: frame.toolHeight }]}>
      {hasStepButtons && (
        <StepButton
          {...stepProps}
          direction="back"
          disabled={!canStepBack}
          onPress={actions.showPreviousSong}
        />
      )}
      <HintTool
        frame={frame}
        isAvailable={hasHint}
        isActive={isHintVisible}
        onPress={onToggleHint}
      />
      <MetronomeTool
        frame={frame}
        isAvailable={hasBpm}
        isActive={isMetronomeRunning}
        onPress={onToggleMetronome}
      />
      {hasStepButtons && !frame.isPerform && (
        <StepButton {...stepProps} direction="next" onPress={actions.showNextSong} />
      )}
    </View>
  );
}

export const ToolRow = memo(ToolRowBase);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  hidden: { display: 'none' },
});
