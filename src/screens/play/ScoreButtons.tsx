import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '../../components/controls/Touchable';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { type Score, SCORES } from '../../model/score';
import { Row } from '../../theme/layout';
import { CORNER_RADIUS } from '../../theme/metrics';
import { type ColorToken, getScoreColor } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';
import type { PlayLayout } from './usePlayLayout';

function getButtonHeight({ isCompact, isTall, hasTwoColumns }: PlayLayout): number {
  if (isTall && hasTwoColumns) {
    return 88;
  }
  return isCompact ? 56 : 68;
}

interface ScoreButtonsProps {
  selectedScore: Score | null;
  layout: PlayLayout;
  isLocked: boolean;
  onSelect(score: Score): void;
}

function ScoreButton({
  score,
  selectedScore,
  layout,
  isLocked,
  onSelect,
}: ScoreButtonsProps & { score: Score }): ReactNode {
  const t = useTranslate();
  const isSelected = score === selectedScore;
  const color = getScoreColor(score);

  return (
    <ScoreTarget
      aria-label={joinLabels(
        String(score),
        t(`scores.names.${score}`),
        isSelected && t('scores.current'),
      )}
      isLocked={isLocked}
      onPress={() => onSelect(score)}
      $color={color}
      $isSelected={isSelected}
      $minHeight={getButtonHeight(layout)}
    >
      <BodyText size={34} weight="semiBold" color={isSelected ? 'onAccent' : color}>
        {score}
      </BodyText>
    </ScoreTarget>
  );
}

export function ScoreButtons(props: ScoreButtonsProps): ReactNode {
  const t = useTranslate();

  return (
    <Row role="group" aria-label={t('scores.groupLabel')}>
      {SCORES.map(score => (
        <ScoreButton key={score} score={score} {...props} />
      ))}
    </Row>
  );
}

const ScoreTarget = styled(Touchable)<{
  $color: ColorToken;
  $isSelected: boolean;
  $minHeight: number;
}>`
  flex: 1;
  min-height: ${({ $minHeight }) => $minHeight}px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme, $color }) => theme[$color]};
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme, $color, $isSelected }) =>
    $isSelected ? theme[$color] : 'transparent'};
`;
