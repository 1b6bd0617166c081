import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import type { ColorToken } from '../../theme/palettes';
import { BodyText } from '../../theme/typography';
import { Icon } from '../controls/Icon';
import { FACT_FIELDS, FACT_ICON_SIZE, FACT_ICON_WIDTH, type FactField } from './factFields';

interface SongFactProps {
  field: FactField;
  value: string | number | null;
  valueSize: number;
  /** Null replaces the label with an icon. */
  labelSize: number | null;
  color?: ColorToken;
  trailing?: ReactNode;
  /** False inside a button, which has its own accessible name. */
  isAccessible?: boolean;
}

export function SongFact({
  field,
  value,
  valueSize,
  labelSize,
  color,
  trailing,
  isAccessible = true,
}: SongFactProps): ReactNode {
  const t = useTranslate();
  const { labelKey, icon } = FACT_FIELDS[field];
  const label = t(labelKey);

  return (
    <View
      accessible={isAccessible}
      role={isAccessible ? 'group' : undefined}
      aria-label={isAccessible ? `${label} ${value}` : undefined}
      // A truncated BPM would read as another tempo.
      style={[styles.fact, field !== 'bpm' && styles.shrinking]}
    >
      {labelSize !== null && (
        <BodyText size={labelSize} color="muted">
          {label}
        </BodyText>
      )}
      <View style={styles.valueRow}>
        {labelSize === null && (
          <View style={styles.icon}>
            <Icon name={icon} size={FACT_ICON_SIZE} color="muted" />
          </View>
        )}
        <BodyText size={valueSize} weight="semiBold" color={color} numberOfLines={1}>
          {value}
        </BodyText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  icon: { width: FACT_ICON_WIDTH },
});
