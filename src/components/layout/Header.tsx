import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import type { SetlistColor } from '../../model/setlist';
import { ReadableColumn } from '../../theme/layout';
import { Caption, Heading } from '../../theme/typography';
import { IconButton } from '../IconButton';

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leadingButton?: 'back' | 'close' | 'none';
  actions?: ReactNode;
  /** Marks the screen with the colour of the setlist that it belongs to. */
  setlistColor?: SetlistColor;
}

const LEADING_ICONS = { back: 'arrow-left', close: 'close' } as const;
const MAX_LARGE_TITLE_LENGTH = 20;

export function Header({
  title,
  subtitle,
  leadingButton = 'back',
  actions,
  setlistColor,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <Panel
      $color={setlistColor}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <ReadableColumn>
        <Bar>
          {leadingButton !== 'none' && (
            <IconButton
              icon={LEADING_ICONS[leadingButton]}
              label={t(`common.${leadingButton}`)}
              onPress={() => navigation.goBack()}
            />
          )}
          <Titles $isFirst={leadingButton === 'none'}>
            <Heading $size={title.length > MAX_LARGE_TITLE_LENGTH ? 23 : 27} numberOfLines={2}>
              {title}
            </Heading>
            {subtitle !== undefined && <Caption numberOfLines={2}>{subtitle}</Caption>}
          </Titles>
          {actions}
        </Bar>
        {children && <Extension>{children}</Extension>}
      </ReadableColumn>
    </Panel>
  );
}

const Panel = styled.View<{ $color?: SetlistColor }>`
  background-color: ${({ theme }) => theme.surface};
  ${({ $color }) => $color && `border-bottom-width: 4px; border-bottom-color: ${$color};`}
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: flex-start;
  padding: 6px 8px 4px;
`;

const Titles = styled.View<{ $isFirst: boolean }>`
  flex: 1;
  min-height: 48px;
  justify-content: center;
  padding: 6px 0 6px ${({ $isFirst }) => ($isFirst ? 8 : 4)}px;
`;

const Extension = styled.View`
  padding: 0 16px 12px;
`;
