import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { Card, Row } from '../../theme/layout';
import type { ColorToken } from '../../theme/palettes';
import { Caption, MAX_HEADING_FONT_SCALE, RowTitle } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';

interface ResultCardProps {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  message: string;
  /** Marks a goal that was reached. */
  isHighlighted?: boolean;
}

export function ResultCard({
  icon,
  iconColor = 'muted',
  title,
  message,
  isHighlighted,
}: ResultCardProps): ReactNode {
  const theme = useTheme();

  return (
    <Card accessible gap={4} style={isHighlighted && { backgroundColor: theme.accentTint }}>
      <Row>
        <Icon name={icon} size={28} color={isHighlighted ? 'accent' : iconColor} />
        <RowTitle weight="semiBold" maxFontScale={MAX_HEADING_FONT_SCALE}>
          {title}
        </RowTitle>
      </Row>
      <Caption maxFontScale={MAX_HEADING_FONT_SCALE}>{message}</Caption>
    </Card>
  );
}
