import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button, ButtonFrame } from '../../../components/controls/Button';
import { Icon, type IconName } from '../../../components/controls/Icon';
import { useTranslate } from '../../../contexts/TranslationContext';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { METRONOME_WIDTH_RATIO, type PlayFrame } from '../layout/playFrame';

interface ToolSlotProps extends PropsWithChildren {
  isAvailable: boolean;
  /** Undefined takes the remaining width. */
  width?: number;
  emptyIcon: IconName;
  emptyLabel?: string;
}

/**
 * A tool that the song lacks leaves an outline, so that no other control moves into its place. The
 * button stays mounted, because mounting it again would slow a song change.
 */
function ToolSlot({
  isAvailable,
  width,
  emptyIcon,
  emptyLabel,
  children,
}: ToolSlotProps): ReactNode {
  const theme = useTheme();

  return (
    <View style={width === undefined ? styles.flexibleSlot : { width }}>
      <View style={isAvailable ? styles.fill : styles.hidden}>{children}</View>
      <View
        aria-hidden
        style={[styles.outline, isAvailable && styles.hidden, { borderColor: theme.raised }]}
      >
        {emptyLabel === undefined ? (
          <Icon name={emptyIcon} size={28} color="outline" />
        ) : (
          <BodyText color="muted">{emptyLabel}</BodyText>
        )}
      </View>
    </View>
  );
}

interface ToolProps {
  frame: PlayFrame;
  isAvailable: boolean;
  isActive: boolean;
  onPress(): void;
}

export function HintTool({ frame, isAvailable, isActive, onPress }: ToolProps): ReactNode {
  const t = useTranslate();
  const { hasControlLabels } = frame;

  return (
    <ToolSlot
      isAvailable={isAvailable}
      emptyIcon="lightbulb-off-outline"
      emptyLabel={hasControlLabels ? t('play.noHint') : undefined}
    >
      <Button
        label={isActive ? t('play.hideHint') : t('play.showHint')}
        icon={isActive ? 'lightbulb-on' : 'lightbulb-outline'}
        iconColor="hint"
        fontSize={frame.labelSize}
        isIconOnly={!hasControlLabels}
        onPress={onPress}
        style={styles.button}
      />
    </ToolSlot>
  );
}

export function MetronomeTool({ frame, isAvailable, isActive, onPress }: ToolProps): ReactNode {
  const t = useTranslate();
  // In Perform, Next is the only filled button.
  const activeVariant = frame.isPerform ? 'selected' : 'filled';
  const color = isActive && !frame.isPerform ? 'onAccent' : 'ink';

  return (
    <ToolSlot
      isAvailable={isAvailable}
      width={frame.columnWidth * METRONOME_WIDTH_RATIO}
      emptyIcon="timer-off-outline"
    >
      <ButtonFrame
        aria-label={isActive ? t('play.metronomeRunning') : t('play.metronome')}
        variant={isActive ? activeVariant : 'neutral'}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name="metronome" size={frame.labelSize + 2} color={color} />
        <Icon name={isActive ? 'stop' : 'play'} size={frame.labelSize} color={color} />
      </ButtonFrame>
    </ToolSlot>
  );
}

const styles = StyleSheet.create({
  // Yoga uses minWidth as the flex basis, so it must equal that of the step buttons beside it.
  flexibleSlot: { flex: 1, minWidth: MIN_TARGET_SIZE },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  button: { flex: 1, paddingVertical: 0, paddingHorizontal: 2 },
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS,
  },
});
