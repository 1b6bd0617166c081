import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { useTranslate } from '../../../contexts/TranslationContext';
import type { PlaySession } from '../../../services/playSession/playSession';
import { measureTextWidth } from '../../../theme/measureText';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import type { PlayFrame } from '../layout/playFrame';
import type { SessionActions } from '../useSessionActions';
import { ProgressText, SessionProgressBar } from './SessionProgress';

/** The outer buttons extend into the margins, so that their icons align with the content. */
const BUTTON_OVERHANG = 12;

/** Measures the session's widest progress text, so that its form is the same for every song. */
function fitProgressText(
  t: TFunction,
  frame: PlayFrame,
  total: number,
): { hasNoun: boolean; isOffset: boolean } {
  const buttonsWidth = (frame.isPerform ? 2 : 3) * MIN_TARGET_SIZE - 2 * BUTTON_OVERHANG;
  const widestText = t('play.progress', { current: '4'.repeat(String(total).length), total });
  const textWidth = measureTextWidth(widestText, { fontSize: frame.labelSize, weight: 'medium' });
  const spareWidth = frame.columnWidth - buttonsWidth - textWidth;
  return { hasNoun: spareWidth >= 0, isOffset: !frame.isPerform && spareWidth >= MIN_TARGET_SIZE };
}

interface PlayTopBarProps {
  session: PlaySession;
  frame: PlayFrame;
  total: number;
  actions: SessionActions;
}

export function PlayTopBar({ session, frame, total, actions }: PlayTopBarProps): ReactNode {
  const t = useTranslate();
  const { hasNoun, isOffset } = fitProgressText(t, frame, total);

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="close" label={t('play.exit')} onPress={actions.requestExit} />
        {/* Screen readers and keyboards use the list button, which has the same action. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={actions.showRunningOrder}
          style={[styles.position, isOffset && styles.offset]}
        >
          <ProgressText session={session} frame={frame} total={total} hasNoun={hasNoun} />
        </Pressable>
        {!frame.isPerform && (
          <IconButton icon="pencil-outline" label={t('play.editSong')} onPress={actions.editSong} />
        )}
        <IconButton
          icon="playlist-music-outline"
          label={t('play.runningOrder')}
          onPress={actions.showRunningOrder}
        />
      </View>
      <SessionProgressBar session={session} frame={frame} total={total} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -BUTTON_OVERHANG },
  position: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // Balances the pencil, which centres the text on the screen.
  offset: { marginLeft: MIN_TARGET_SIZE },
});
