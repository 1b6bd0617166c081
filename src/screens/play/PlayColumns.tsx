import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { ToastOverlay } from '../../components/layout/ToastOverlay';
import { PAGE_PADDING } from '../../theme/metrics';
import { GAP, type PlayFrame } from './layout/playFrame';
import { SafePage } from './SafePage';

/** The parts around the song. */
export interface FrameSlots {
  topBar: ReactNode;
  status: ReactNode;
  tools: ReactNode;
  mainControls: ReactNode;
}

interface PlayColumnsProps {
  frame: PlayFrame;
  slots: FrameSlots;
  /** Centres the content vertically. Otherwise `details` fills the height. */
  isCentered: boolean;
  heading: ReactNode;
  /** Wider than a column when the heading extends into an empty second column. */
  headingWidth?: number;
  /** Follows the heading, or fills the second column. */
  details: ReactNode;
  upNext?: ReactNode;
}

/** Arranges the parts of Play in one or two columns, with the gaps that `PlayFrame` assumes. */
export function PlayColumns({
  frame,
  slots,
  isCentered,
  heading,
  headingWidth,
  details,
  upNext,
}: PlayColumnsProps): ReactNode {
  const theme = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const { topBar, status, tools, mainControls } = slots;
  const toastOverlay = <ToastOverlay />;
  const detailsView = (
    <View style={[styles.details, !isCentered && styles.growing]}>{details}</View>
  );
  const panelStyle = {
    gap: frame.controlGap,
    paddingBottom: GAP + bottomInset,
    backgroundColor: theme.surface,
  };

  return frame.hasTwoColumns ? (
    <SafePage style={styles.row}>
      <View style={[styles.column, styles.firstColumn]}>
        {topBar}
        <View style={styles.song}>
          <View style={[styles.heading, { width: headingWidth }]}>{heading}</View>
          {upNext}
        </View>
        {tools}
      </View>
      <View style={[styles.column, styles.secondColumn]}>
        {status}
        <View style={styles.song}>
          {detailsView}
          {toastOverlay}
        </View>
        {mainControls}
      </View>
    </SafePage>
  ) : (
    <SafePage key="oneColumn" style={styles.withoutBottomInset}>
      <View style={[styles.column, styles.onlyColumn]}>
        {topBar}
        {status}
        <View style={styles.song}>
          {heading}
          {detailsView}
          {toastOverlay}
        </View>
        {upNext}
      </View>
      <View style={[styles.panel, Boolean(upNext) && styles.belowUpNext, panelStyle]}>
        {tools}
        {mainControls}
      </View>
    </SafePage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: PAGE_PADDING },
  withoutBottomInset: { paddingBottom: 0 },
  column: { flex: 1 },
  firstColumn: { marginLeft: PAGE_PADDING, marginBottom: GAP },
  secondColumn: { marginRight: PAGE_PADDING, marginBottom: GAP },
  onlyColumn: { marginHorizontal: PAGE_PADDING },
  song: { flex: 1, justifyContent: 'center', gap: GAP, marginVertical: GAP },
  heading: { flexGrow: 1, justifyContent: 'center', gap: GAP },
  details: { flexShrink: 1, gap: GAP },
  growing: { flexGrow: 1 },
  panel: { paddingTop: GAP, paddingHorizontal: PAGE_PADDING },
  belowUpNext: { marginTop: GAP },
});
