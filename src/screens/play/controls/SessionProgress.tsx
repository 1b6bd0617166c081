// Both components read the session themselves, so that a song change does not render the top bar.
import type { ReactNode } from 'react';
import { Bar } from 'react-native-progress';
import { useTheme } from 'styled-components/native';

import { useTranslate } from '../../../contexts/TranslationContext';
import type { PlaySession } from '../../../services/playSession/playSession';
import { BodyText } from '../../../theme/typography';
import { type PlayFrame, PROGRESS_BAR_HEIGHT } from '../layout/playFrame';
import { usePlayState } from '../usePlayState';

interface ProgressProps {
  session: PlaySession;
  frame: PlayFrame;
  total: number;
}

export function ProgressText({
  session,
  frame,
  total,
  hasNoun,
}: ProgressProps & { hasNoun: boolean }): ReactNode {
  const t = useTranslate();
  const current = usePlayState(session).order.currentIndex + 1;

  return (
    <BodyText size={frame.labelSize} weight="medium" align="center" numberOfLines={1}>
      {hasNoun ? t('play.progress', { current, total }) : `${current} / ${total}`}
    </BodyText>
  );
}

export function SessionProgressBar({ session, frame, total }: ProgressProps): ReactNode {
  const theme = useTheme();
  const { order, color } = usePlayState(session);
  const current = order.currentIndex + 1;

  return (
    <Bar
      // A mounted Bar applies new progress in a second commit. A new one starts with it.
      key={current}
      progress={current / total}
      animated={false}
      width={frame.columnWidth}
      height={PROGRESS_BAR_HEIGHT}
      borderWidth={0}
      borderRadius={PROGRESS_BAR_HEIGHT / 2}
      color={color ?? theme.accent}
      unfilledColor={theme.raised}
    />
  );
}
