import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import type { SetlistColor } from '../../model/setlist';
import { fitText } from '../../theme/fitText';
import { ReadableColumn, Row } from '../../theme/layout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Caption, Heading, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { IconButton, type IconButtonProps } from '../controls/IconButton';

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leadingButton?: 'back' | 'close' | 'none';
  /** Replaces going back as the action of the leading button. */
  onLeadingPress?(): void;
  actions?: readonly IconButtonProps[];
  /** Marks the screen with the colour of the setlist that it belongs to. */
  setlistColor?: SetlistColor;
}

const LEADING_ICONS = { back: 'arrow-left', close: 'close' } as const;
const TITLE_SIZES = [28, 24, 20];
const PADDING = 8;

export function Header({
  title,
  subtitle,
  leadingButton = 'back',
  onLeadingPress,
  actions = [],
  setlistColor,
  children,
}: HeaderProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const isLandscape = usePhoneLandscape();
  // In landscape the keyboard leaves room for little more than one field.
  const isCollapsed = useKeyboardVisible() && isLandscape;
  const hasLeadingButton = leadingButton !== 'none';
  const buttonCount = actions.length + Number(hasLeadingButton);
  const titleProps = fitText(theme, title, {
    maxWidth: useContentWidth() - 3 * PADDING - buttonCount * MIN_TARGET_SIZE,
    sizes: TITLE_SIZES,
    weight: 'semiBold',
    maxLineCount: 2,
    maxFontScale: MAX_HEADING_FONT_SCALE,
  });

  return (
    <View
      style={[
        { backgroundColor: theme.surface, paddingTop: top, paddingLeft: left, paddingRight: right },
        setlistColor ? styles.marked : styles.unmarked,
        { borderBottomColor: setlistColor ?? theme.page },
      ]}
    >
      <ReadableColumn style={styles.content}>
        {!isCollapsed && (
          <Row gap={0} style={styles.titleRow}>
            {hasLeadingButton && (
              <IconButton
                icon={LEADING_ICONS[leadingButton]}
                label={t(`common.${leadingButton}`)}
                onPress={onLeadingPress ?? (() => navigation.goBack())}
              />
            )}
            <Heading {...titleProps} style={styles.title}>
              {title}
            </Heading>
            {actions.map(action => (
              <IconButton key={action.icon} {...action} />
            ))}
          </Row>
        )}
        {!isCollapsed && Boolean(subtitle) && (
          <Caption
            numberOfLines={isLandscape ? 1 : 2}
            maxFontScale={MAX_HEADING_FONT_SCALE}
            style={[styles.subtitle, hasLeadingButton && styles.indented]}
          >
            {subtitle}
          </Caption>
        )}
        {children && <View style={styles.extension}>{children}</View>}
      </ReadableColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  marked: { borderBottomWidth: 4 },
  // Separates the header from panels of the same colour that scroll under it.
  unmarked: { borderBottomWidth: 2 },
  content: { paddingVertical: 6, paddingHorizontal: PADDING },
  titleRow: { minHeight: MIN_TARGET_SIZE },
  title: { flex: 1, marginLeft: PADDING },
  subtitle: { marginLeft: PADDING, marginRight: PADDING, marginTop: -2, marginBottom: 4 },
  indented: { marginLeft: MIN_TARGET_SIZE + PADDING },
  extension: { paddingTop: 4, paddingHorizontal: PADDING, paddingBottom: 6 },
});
