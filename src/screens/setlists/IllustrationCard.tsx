import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon, type IconName } from '../../components/controls/Icon';
import type { Score } from '../../model/score';
import type { SetlistColor } from '../../model/setlist';
import { getScoreColor } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';

interface IllustrationCardProps {
  color: SetlistColor;
  icon: IconName;
  iconAlignment?: ViewStyle['alignItems'];
  rows: readonly [key: string, titleWidth: number, score: Score][];
  style?: ViewStyle;
}

const FONT = { weight: 'semiBold', align: 'center', maxFontScale: 1 } as const;

export function IllustrationCard({
  color,
  icon,
  iconAlignment,
  rows,
  style,
}: IllustrationCardProps): ReactNode {
  const theme = useTheme();

  return (
    <View style={[styles.outline, { backgroundColor: theme.page }, style]}>
      <View style={[styles.card, { backgroundColor: theme.surface }]}>
        <View style={[styles.header, { backgroundColor: color, alignItems: iconAlignment }]}>
          <Icon name={icon} size={22} color="onSwatch" />
        </View>
        {rows.map(([key, titleWidth, score]) => (
          <View key={key} style={styles.row}>
            <BodyText {...FONT} style={styles.key}>
              {key}
            </BodyText>
            <View style={[styles.title, { width: titleWidth, backgroundColor: theme.outline }]} />
            <View style={[styles.dot, { backgroundColor: theme[getScoreColor(score)] }]}>
              <BodyText {...FONT} size={15} color="onSwatch">
                {score}
              </BodyText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { padding: 3, borderRadius: 15 },
  card: { width: 166, borderRadius: 12, overflow: 'hidden' },
  header: { height: 40, justifyContent: 'center', paddingHorizontal: 12 },
  row: { height: 40, flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  key: { width: 48 },
  title: { height: 8, borderRadius: 4 },
  dot: { width: 26, height: 26, justifyContent: 'center', marginLeft: 'auto', borderRadius: 13 },
});
