import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';

import { WrappingRow } from '../../theme/layout';
import { PANEL_RADIUS } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { BodyText, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { Icon, type IconName } from '../controls/Icon';

type NoticeLevel = 'info' | 'success' | 'warning' | 'error';

const LEVEL_STYLES: Record<NoticeLevel, { icon: IconName; color: ColorToken; fill: ColorToken }> = {
  info: { icon: 'information-outline', color: 'muted', fill: 'surface' },
  success: { icon: 'check-circle-outline', color: 'accent', fill: 'accentTint' },
  warning: { icon: 'alert-outline', color: 'hint', fill: 'hintTint' },
  error: { icon: 'close-circle-outline', color: 'danger', fill: 'surface' },
};

interface NoticeProps extends PropsWithChildren {
  level: NoticeLevel;
  message: string;
  /** Separates a notice from content behind it. */
  isOutlined?: boolean;
}

/** `children` is a button beside the message. */
export function Notice({ level, message, isOutlined, children }: NoticeProps): ReactNode {
  const { icon, color, fill } = LEVEL_STYLES[level];

  return (
    <Frame $fill={fill} $border={isOutlined ? color : fill}>
      <Icon name={icon} size={22} color={color} />
      <Message>
        <BodyText size={18} maxFontScale={MAX_HEADING_FONT_SCALE}>
          {message}
        </BodyText>
      </Message>
      {children}
    </Frame>
  );
}

const Frame = styled(WrappingRow)<{ $fill: ColorToken; $border: ColorToken }>`
  justify-content: flex-end;
  padding: 8px 10px;
  border: 2px solid ${({ theme, $border }) => theme[$border]};
  border-radius: ${PANEL_RADIUS}px;
  background-color: ${({ theme, $fill }) => theme[$fill]};
`;

// The button wraps below a message that would be narrower than this.
const Message = styled.View`
  flex-grow: 1;
  width: ${({ theme }) => 100 * theme.fontScale}px;
`;
