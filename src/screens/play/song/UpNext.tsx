import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../../components/controls/Icon';
import { useTranslate } from '../../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../../locales/formatters';
import type { OrderItem } from '../../../model/playState';
import { BodyText } from '../../../theme/typography';
import { GAP, type PlayFrame } from '../layout/playFrame';

/** Returns text such as "Bb · 138", or "138 BPM" for a song with no key. */
export function formatKeyAndBpm(
  t: TFunction,
  { key, bpm }: Pick<OrderItem, 'key' | 'bpm'>,
): string {
  return key === '' && bpm !== null
    ? t('song.bpmValue', { bpm })
    : joinDetails(key, bpm?.toString());
}

export function UpNext({ item, frame }: { item: OrderItem; frame: PlayFrame }): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { labelSize, hasTwoColumns } = frame;
  const prefix = t('play.upNext');
  const unit = t('song.fields.bpm');

  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(
        `${prefix} ${item.title}`,
        item.key,
        item.bpm !== null && `${item.bpm} ${unit}`,
      )}
      style={[styles.row, !hasTwoColumns && styles.divided, { borderTopColor: theme.line }]}
    >
      <Icon name="skip-next" size={28} color="muted" />
      <BodyText size={labelSize} color="muted" numberOfLines={1} style={styles.title}>
        {item.title}
      </BodyText>
      <BodyText
        size={labelSize}
        color="muted"
        weight="semiBold"
        numberOfLines={1}
        style={styles.details}
      >
        {formatKeyAndBpm(t, item)}
      </BodyText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  divided: { borderTopWidth: 1, paddingTop: GAP - 1 },
  title: { flex: 1 },
  details: { maxWidth: '45%' },
});
