import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Icon, type IconName } from '../../components/controls/Icon';
import { ListIllustration } from '../../components/illustrations/ListIllustration';
import { ScoreDot } from '../../components/song/ScoreDot';
import { SETLIST_COLORS } from '../../model/setlist';
import { PaddedColumn } from '../../theme/layout';
import { PANEL_RADIUS } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';

interface StatusIllustrationProps {
  icon: IconName;
  isWarning?: boolean;
}

/** Draws a setlist with a status badge on its corner. */
export function StatusIllustration({ icon, isWarning }: StatusIllustrationProps): ReactNode {
  return (
    <PaddedColumn>
      <Sheet>
        <SheetHeader>
          <Icon name="playlist-music" color="onSwatch" />
        </SheetHeader>
        <PaddedColumn>
          <ListIllustration>
            <ScoreDot score={5} />
            <ScoreDot score={2} />
            <ScoreDot score={4} />
          </ListIllustration>
        </PaddedColumn>
      </Sheet>
      <Badge $fill={isWarning ? 'score3' : 'accent'}>
        <Icon name={icon} size={34} color={isWarning ? 'onSwatch' : 'onAccent'} />
      </Badge>
    </PaddedColumn>
  );
}

const Sheet = styled.View`
  overflow: hidden;
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme }) => theme.surface};
  transform: rotate(-4deg);
`;

const SheetHeader = styled.View`
  align-items: flex-start;
  padding: 8px 18px;
  background-color: ${SETLIST_COLORS.blue};
`;

const Badge = styled.View<{ $fill: ColorToken }>`
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 12px;
  border: 5px solid ${({ theme }) => theme.page};
  border-radius: 40px;
  background-color: ${({ theme, $fill }) => theme[$fill]};
`;
