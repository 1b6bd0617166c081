import type { ReactNode } from 'react';
import { Bar } from 'react-native-progress';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { SetlistColor } from '../../model/setlist';
import { Fill, Row } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';

interface PlayTopBarProps {
  current: number;
  total: number;
  color: SetlistColor;
  onExit(): void;
  onShowRunningOrder(): void;
}

export function PlayTopBar({
  current,
  total,
  color,
  onExit,
  onShowRunningOrder,
}: PlayTopBarProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const progressText = t('play.progress', { current, total });

  return (
    <>
      <ButtonBar gap={0}>
        <IconButton icon="close" label={t('play.exit')} onPress={onExit} />
        <RunningOrderButton
          aria-label={joinLabels(progressText, t('play.runningOrder'))}
          onPress={onShowRunningOrder}
        >
          <Fill>
            <BodyText weight="medium" align="center">
              {progressText}
            </BodyText>
          </Fill>
          <Icon name="playlist-music-outline" size={28} />
        </RunningOrderButton>
      </ButtonBar>
      <ProgressTrack aria-hidden>
        <Bar
          progress={current / total}
          animated={false}
          width={null}
          height={6}
          borderWidth={0}
          borderRadius={3}
          color={color}
          unfilledColor={theme.line}
        />
      </ProgressTrack>
    </>
  );
}

const ButtonBar = styled(Row)`
  padding: 4px 4px 2px;
`;

const RunningOrderButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  min-height: ${MIN_TARGET_SIZE}px;
  padding-right: 12px;
`;

const ProgressTrack = styled.View`
  margin: 0 16px;
`;
