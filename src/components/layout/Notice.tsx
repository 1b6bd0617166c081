import type { ReactNode } from 'react';

import { OutlinedBox, Row } from '../../theme/layout';
import type { ColorToken } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';

type NoticeLevel = 'info' | 'success' | 'warning' | 'error';

const LEVEL_STYLES: Record<NoticeLevel, { icon: IconName; color: ColorToken }> = {
  info: { icon: 'information-outline', color: 'outline' },
  success: { icon: 'check-circle-outline', color: 'accent' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'close-circle-outline', color: 'danger' },
};

interface NoticeProps {
  level: NoticeLevel;
  message: string;
}

export function Notice({ level, message }: NoticeProps): ReactNode {
  const { icon, color } = LEVEL_STYLES[level];
  return (
    <OutlinedBox $color={color}>
      <Row>
        <Icon name={icon} size={22} color={color} />
        <BodyText $size={18}>{message}</BodyText>
      </Row>
    </OutlinedBox>
  );
}
