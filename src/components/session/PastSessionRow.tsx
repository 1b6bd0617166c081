import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { formatDuration } from '../../locales/formatDuration';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { getLocalDate } from '../../model/localDate';
import type { SessionOverview } from '../../model/sessionOverview';
import { useStackNavigation } from '../../navigation/routes';
import { Fill, Row } from '../../theme/layout';
import { CORNER_RADIUS } from '../../theme/metrics';
import { Caption, MAX_HEADING_FONT_SCALE, RowTitle } from '../../theme/typography';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { useListRowStyle } from '../layout/useListRowStyle';
import { useRelativeDayLabel } from '../song/useDayLabel';
import { MODE_ICONS } from './modeIcons';

interface PastSessionRowProps {
  session: SessionOverview;
  /** For a list that mixes setlists. */
  hasSetlistName?: boolean;
}

/** Opens the session's summary. */
export function PastSessionRow({ session, hasSetlistName }: PastSessionRowProps): ReactNode {
  const { id: sessionId, mode, setlistColor, averageScore, durationSeconds } = session;
  const t = useTranslate();
  const theme = useTheme();
  const navigation = useStackNavigation();
  const { formatAverage } = useFormatters();
  const formatRelativeDay = useRelativeDayLabel();
  const rowStyle = useListRowStyle();
  const setlistName = hasSetlistName ? session.setlistName : null;
  const title = setlistName ?? t(`modes.${mode}`);
  const average = mode !== 'perform' && formatAverage(averageScore);
  const details = [
    formatRelativeDay(getLocalDate(new Date(session.startedAt))),
    t('progress.playedCount', { count: session.playedCount }),
    durationSeconds !== null && formatDuration(t, durationSeconds),
    session.status === 'abandoned' && t('progress.endedEarly'),
  ];
  const label = joinLabels(
    setlistName,
    t(`modes.${mode}`),
    ...details,
    averageScore !== null && `${t('summary.average')} ${average}`,
  );

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('SessionSummary', { sessionId, isFromHistory: true })}
      style={rowStyle}
    >
      <View style={[styles.badge, { backgroundColor: setlistColor ?? theme.accentTint }]}>
        <Icon name={MODE_ICONS[mode]} color={setlistColor ? 'onSwatch' : 'accent'} />
      </View>
      <Fill>
        <Row>
          <Fill>
            <RowTitle numberOfLines={1}>{title}</RowTitle>
          </Fill>
          {average && <RowTitle weight="semiBold">{average}</RowTitle>}
        </Row>
        <Caption maxFontScale={MAX_HEADING_FONT_SCALE}>{joinDetails(...details)}</Caption>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { padding: 8, borderRadius: CORNER_RADIUS },
});
