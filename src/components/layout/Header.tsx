import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import type { SetlistColor } from '../../model/setlist';
import { ReadableColumn, Row } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Caption, Heading } from '../../theme/typography';
import { IconButton } from '../controls/IconButton';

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
  const t = useTranslate();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const isLandscape = usePhoneLandscape();
  // In landscape the keyboard leaves room for little more than one field.
  const isCollapsed = useKeyboardVisible() && isLandscape;
  const hasLeadingButton = leadingButton !== 'none';

  return (
    <Panel
      $color={setlistColor}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Content>
        {!isCollapsed && (
          <Row $gap={0}>
            {hasLeadingButton && (
              <IconButton
                icon={LEADING_ICONS[leadingButton]}
                label={t(`common.${leadingButton}`)}
                onPress={() => navigation.goBack()}
              />
            )}
            <Title $size={title.length > MAX_LARGE_TITLE_LENGTH ? 22 : 27} numberOfLines={2}>
              {title}
            </Title>
            {actions}
          </Row>
        )}
        {!isCollapsed && subtitle !== undefined && (
          <Subtitle $isIndented={hasLeadingButton} numberOfLines={1} ellipsizeMode="middle">
            {subtitle}
          </Subtitle>
        )}
        {children && <Extension>{children}</Extension>}
      </Content>
    </Panel>
  );
}

const Panel = styled.View<{ $color?: SetlistColor }>`
  background-color: ${({ theme }) => theme.surface};
  ${({ $color }) => $color && `border-bottom-width: 4px; border-bottom-color: ${$color};`}
`;

const Content = styled(ReadableColumn)`
  padding: 6px 8px;
`;

const Title = styled(Heading)`
  flex: 1;
  margin-left: 8px;
`;

const Subtitle = styled(Caption)<{ $isIndented: boolean }>`
  margin: 0 8px 4px ${({ $isIndented }) => ($isIndented ? MIN_TARGET_SIZE + 8 : 8)}px;
`;

const Extension = styled.View`
  padding: 4px 8px 6px;
`;
