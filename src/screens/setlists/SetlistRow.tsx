import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { ScoreDistribution } from '../../components/setlist/ScoreDistribution';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useTranslate } from '../../contexts/TranslationContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useStackNavigation } from '../../navigation/routes';
import type { ScheduledSetlist } from '../../queries/useSetlistSchedule';
import { PAGE_PADDING, PANEL_RADIUS } from '../../theme/metrics';
import { getSetlistTint } from '../../theme/palettes';
import { Caption, FieldLabel, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { SetlistLines } from './SetlistLines';
import { useSetlistLabels } from './useSetlistLabels';

interface SetlistRowProps {
  setlist: ScheduledSetlist;
  /** The days until the next gig, which is drawn as a card. */
  countdownDays?: number;
  onLongPress(setlist: ScheduledSetlist): void;
}

const BADGE_SIZE = 52;
const BADGE_GAP = 12;
const CARD_PADDING = 14;
const NOTE_FONT = { size: 16, maxFontScale: MAX_HEADING_FONT_SCALE };

function SetlistRowBase({ setlist, countdownDays, onLongPress }: SetlistRowProps): ReactNode {
  const { id: setlistId, name, color, scoreCounts, songCount } = setlist;
  const t = useTranslate();
  const theme = useTheme();
  const navigation = useStackNavigation();
  const labels = useSetlistLabels(setlist, countdownDays);
  const isCard = countdownDays !== undefined;
  const inset = PAGE_PADDING + (isCard ? CARD_PADDING : 0);
  const textWidth = useContentWidth() - 2 * inset - BADGE_SIZE - BADGE_GAP;

  const readiness = (
    <View style={styles.readiness}>
      <ScoreDistribution scoreCounts={scoreCounts} songCount={songCount} height={isCard ? 10 : 6} />
      {labels.readiness !== null && (
        <Caption {...NOTE_FONT} color="ink">
          {labels.readiness}
        </Caption>
      )}
      {labels.overdue !== null && (
        <View style={styles.overdue}>
          <Icon name="clock-alert-outline" size={18} color="hint" />
          <Caption {...NOTE_FONT} color="hint">
            {labels.overdue}
          </Caption>
        </View>
      )}
    </View>
  );

  return (
    <Touchable
      aria-label={labels.accessibleName}
      accessibilityActions={[{ name: 'showMenu', label: t('setlistMenu.label') }]}
      onAccessibilityAction={() => onLongPress(setlist)}
      onPress={() => navigation.navigate('SetlistDetail', { setlistId })}
      onLongPress={() => onLongPress(setlist)}
      style={
        isCard
          ? [styles.card, { backgroundColor: getSetlistTint(color) }]
          : [styles.row, { borderBottomColor: theme.line }]
      }
    >
      {isCard && (
        <FieldLabel aria-hidden color="ink" maxFontScale={MAX_HEADING_FONT_SCALE}>
          {labels.countdown}
        </FieldLabel>
      )}
      <View style={styles.summary}>
        <SetlistBadge setlist={setlist} size={BADGE_SIZE} />
        <View style={styles.text}>
          <SetlistLines name={name} labels={labels} width={textWidth} isProminent={isCard} />
          {!isCard && readiness}
        </View>
      </View>
      {isCard && readiness}
    </Touchable>
  );
}

// Compared by value, because each query returns new objects.
export const SetlistRow = memo(SetlistRowBase, isEqual);

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingHorizontal: PAGE_PADDING, borderBottomWidth: 1 },
  card: {
    gap: 10,
    marginTop: 14,
    marginBottom: 4,
    marginHorizontal: PAGE_PADDING,
    padding: CARD_PADDING,
    borderRadius: PANEL_RADIUS,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: BADGE_GAP },
  text: { flex: 1, gap: 6 },
  readiness: { gap: 7 },
  overdue: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
