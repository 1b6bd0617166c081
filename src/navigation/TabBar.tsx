import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon, type IconName } from '../components/controls/Icon';
import { Touchable } from '../components/controls/Touchable';
import { useTranslate } from '../contexts/TranslationContext';
import { usePhoneLandscape } from '../hooks/usePhoneLandscape';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { Caption } from '../theme/typography';
import type { TabParams } from './routes';

export const TAB_RAIL_WIDTH = 96;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Setlists: 'playlist-music',
  Songs: 'music-note',
  Today: 'calendar-check',
};

/** A bar below the tabs' content, or a rail beside it on a phone in landscape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const layoutStyle = usePhoneLandscape()
    ? { width: TAB_RAIL_WIDTH + insets.left, paddingLeft: insets.left, paddingTop: insets.top }
    : styles.row;

  return (
    <View
      role="tablist"
      style={[layoutStyle, { backgroundColor: theme.surface, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? theme.accentTint : theme.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name]} color={isSelected ? 'accent' : 'muted'} />
            </View>
            <Caption
              size={15}
              maxFontScale={1.3}
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'ink' : 'muted'}
            >
              {t(`tabs.${name}`)}
            </Caption>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 8,
  },
  indicator: { width: 64, paddingVertical: 3, alignItems: 'center', borderRadius: 15 },
});
