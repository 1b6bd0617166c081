import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../contexts/TranslationContext';
import type { SetlistFields } from '../../model/setlist';
import { getFirstGrapheme } from '../../model/text';
import { CORNER_RADIUS } from '../../theme/metrics';
import { BodyText, FieldLabel } from '../../theme/typography';

interface SetlistBadgeProps {
  setlist: Pick<SetlistFields, 'name' | 'color'> & Partial<SetlistFields>;
  size: number;
}

const MIN_DATED_SIZE = 48;
const TEXT_PROPS = { weight: 'semiBold', color: 'onSwatch', maxFontScale: 1 } as const;

/** The setlist's colour with its date or initial, so that colour is not the only identifier. */
export function SetlistBadge({ setlist, size }: SetlistBadgeProps): ReactNode {
  const { name, color, date } = setlist;
  const { formatDay } = useFormatters();
  const shape = { width: size, height: size, borderRadius: Math.min(size / 4, CORNER_RADIUS) };

  return (
    <View
      testID="setlist-badge"
      aria-hidden
      style={[styles.badge, shape, { backgroundColor: color }]}
    >
      {date && size >= MIN_DATED_SIZE ? (
        <>
          <FieldLabel {...TEXT_PROPS} style={styles.month}>
            {formatDay(date, 'shortMonth').replace('.', '')}
          </FieldLabel>
          <BodyText {...TEXT_PROPS} size={23}>
            {Number(date.slice(-2))}
          </BodyText>
        </>
      ) : (
        <BodyText {...TEXT_PROPS} size={size / 2}>
          {getFirstGrapheme(name.toUpperCase())}
        </BodyText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  month: { marginTop: 2, letterSpacing: 0.5 },
});
