import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useTranslate } from '../../contexts/TranslationContext';
import { PAGE_PADDING } from '../../theme/metrics';
import { BodyText, MAX_HEADING_FONT_SCALE } from '../../theme/typography';

interface PastGigsToggleProps {
  pastCount: number;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function PastGigsToggle({
  pastCount,
  isExpanded,
  onChange,
}: PastGigsToggleProps): ReactNode {
  const t = useTranslate();
  const label = t('setlists.pastGigs', { pastCount });

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.row}
    >
      <Icon name="history" color="muted" />
      <BodyText color="muted" maxFontScale={MAX_HEADING_FONT_SCALE}>
        {label}
      </BodyText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: PAGE_PADDING,
  },
});
