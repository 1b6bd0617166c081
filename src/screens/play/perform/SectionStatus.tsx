import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** Shorter than a second, so that the displayed seconds advance evenly. */
const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

interface SectionStatusProps {
  state: PlayState;
  clock: PlayClock;
  frame: PlayFrame;
}

/** The section, the time played in it and the time left. Only this component renders each second. */
export function SectionStatus({ state, clock, frame }: SectionStatusProps): ReactNode {
  const { sectionId, sectionName } = getCurrentItem(state);
  const sectionSeconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.floor(clock.getSectionTimeMs(sectionId) / 1000),
  );
  const time = getRemainingTime(state, sectionSeconds - Math.floor(state.songStartMs / 1000));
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
          minutes={Math.max(Math.round(time.seconds / 60), Math.sign(time.seconds))}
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
