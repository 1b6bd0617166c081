import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { Score } from '../../model/score';
import { getScoreColor } from '../../theme/palettes';
import { Caption } from '../../theme/typography';

/** Decorative: the enclosing row's accessible name includes the score. */
export function ScoreDot({ score }: { score: Score | null }): ReactNode {
  return (
    <Dot $score={score} aria-hidden>
      {score !== null && (
        <Caption $weight="semiBold" $color="onAccent">
          {score}
        </Caption>
      )}
    </Dot>
  );
}

const Dot = styled.View<{ $score: Score | null }>`
  min-width: 30px;
  min-height: 30px;
  padding: 0 8px;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  ${({ theme, $score }) =>
    $score === null
      ? `border: 2px solid ${theme.outline};`
      : `background-color: ${theme[getScoreColor($score)]};`}
`;
