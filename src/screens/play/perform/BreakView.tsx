import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../../components/controls/Icon';
import { useTranslate } from '../../../contexts/TranslationContext';
import { formatRunningTime } from '../../../locales/formatDuration';
import { joinDetails } from '../../../locales/formatters';
import {
  getCurrentItem,
  listRemainingSectionItems,
  type PlayState,
} from '../../../model/playState';
import { getRunningTime } from '../../../model/songLength';
import { Row } from '../../../theme/layout';
import { PANEL_RADIUS } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { BREAK_CARD_PADDING, computeBreakLayout } from '../layout/breakLayout';
import { GAP, type PlayFrame } from '../layout/playFrame';
import { type FrameSlots, PlayColumns } from '../PlayColumns';
import { SongHeading } from '../song/SongHeading';
import { formatKeyAndBpm } from '../song/UpNext';

interface BreakViewProps {
  state: PlayState;
  frame: PlayFrame;
  slots: FrameSlots;
}

/** Names the next section and its first song. The controls stay where they are for a song. */
export function BreakView({ state, frame, slots }: BreakViewProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { labelSize } = frame;
  const items = listRemainingSectionItems(state);
  const section = {
    title: getCurrentItem(state).sectionName,
    subtitle: joinDetails(
      t('common.songCount', { count: items.length }),
      formatRunningTime(t, getRunningTime(items)),
    ),
  };
  const song = { title: state.song.title, subtitle: formatKeyAndBpm(t, state.song) };
  const layout = computeBreakLayout(frame, section, song);
  const status = (
    <Row style={styles.status}>
      <Icon name="coffee-outline" size={labelSize} color="accent" />
      <BodyText size={labelSize} weight="medium" color="accent">
        {t('perform.break')}
      </BodyText>
    </Row>
  );

  return (
    <PlayColumns
      frame={frame}
      slots={{ ...slots, status }}
      isCentered
      heading={<SongHeading {...section} layout={layout.section} subtitleSize={labelSize} />}
      details={
        <View style={[styles.card, { backgroundColor: theme.surface }]}>
          <BodyText size={labelSize} color="muted" align="center" numberOfLines={1}>
            {t('perform.firstSong')}
          </BodyText>
          <SongHeading {...song} layout={layout.song} subtitleSize={labelSize} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', marginTop: GAP / 2 },
  card: { padding: BREAK_CARD_PADDING, borderRadius: PANEL_RADIUS },
});
