import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { subscribeToTicks } from '../../../hooks/subscribeToTicks';
import { roundToMinutes } from '../../../locales/formatDuration';
import {
  getCurrentItem,
  getRemainingTime,
  listRemainingSectionItems,
  type PlayState,
} from '../../../model/playState';
import { formatLength } from '../../../model/songLength';
import type { PlayClock } from '../../../services/playSession/playClock';
import { BodyText } from '../../../theme/typography';
import { GAP, type PlayFrame } from '../layout/playFrame';
import { TimeLeft } from './TimeLeft';

const MS_PER_SECOND = 1000;

function useSectionSeconds(clock: PlayClock, sectionId: string): number {
  const getTimeMs = (): number => clock.getSectionTimeMs(sectionId);
  return useSyncExternalStore(
    onTick => subscribeToTicks(getTimeMs, MS_PER_SECOND, onTick),
    () => Math.floor(getTimeMs() / MS_PER_SECOND),
  );
}

interface SectionStatusProps {
  state: PlayState;
  clock: PlayClock;
  frame: PlayFrame;
}

/** The section, the time played in it and the time left. Only this component renders each second. */
export function SectionStatus({ state, clock, frame }: SectionStatusProps): ReactNode {
  const { sectionId, sectionName } = getCurrentItem(state);
  const sectionSeconds = useSectionSeconds(clock, sectionId);
  const time = getRemainingTime(
    state,
    sectionSeconds - Math.floor(state.songStartMs / MS_PER_SECOND),
  );
  const textProps = { size: frame.labelSize, color: 'muted', numberOfLines: 1 } as const;

  return (
    <View accessible style={styles.row}>
      {sectionName !== '' && (
        <>
          <BodyText {...textProps}>{sectionName}</BodyText>
          <BodyText {...textProps} style={styles.fixed}>
            ·
          </BodyText>
        </>
      )}
      <BodyText {...textProps} style={styles.fixed}>
        {formatLength(sectionSeconds)}
      </BodyText>
      {time ? (
        <TimeLeft
          frame={frame}
          minutes={roundToMinutes(time.seconds)}
          isEstimate={time.isEstimate}
        />
      ) : (
        <TimeLeft frame={frame} songCount={listRemainingSectionItems(state).length} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP / 2, marginTop: GAP / 2 },
  fixed: { flexShrink: 0 },
});
