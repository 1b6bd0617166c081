import type { TFunction } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from 'styled-components/native';

import { IconButton } from '../../../components/controls/IconButton';
import { useTranslate } from '../../../contexts/TranslationContext';
import type { SetlistColor } from '../../../model/setlist';
import { measureTextWidth } from '../../../theme/measureText';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { type PlayFrame, PROGRESS_BAR_HEIGHT } from '../layout/playFrame';
import type { SessionActions } from '../useSessionActions';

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
  frame: PlayFrame;
  current: number;
  total: number;
  color: SetlistColor | null;
  actions: SessionActions;
}

export function PlayTopBar({ frame, current, total, color, actions }: PlayTopBarProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { hasNoun, isOffset } = useMemo(() => fitProgressText(t, frame, total), [t, frame, total]);

  return (
    <>
      <View style={styles.row}>
        <IconButton icon="close" label={t('play.exit')} onPress={actions.requestExit} />
        <BodyText
          size={frame.labelSize}
          weight="medium"
          align="center"
          numberOfLines={1}
          style={[styles.text, isOffset && styles.offset]}
        >
          {hasNoun ? t('play.progress', { current, total }) : `${current} / ${total}`}
        </BodyText>
        {!frame.isPerform && (
          <IconButton icon="pencil-outline" label={t('play.editSong')} onPress={actions.editSong} />
        )}
        <IconButton
          icon="playlist-music-outline"
          label={t('play.runningOrder')}
          onPress={actions.showRunningOrder}
        />
      </View>
      <Bar
        // A mounted Bar applies new progress in a second commit. A new one starts with it.
        key={current}
        progress={current / total}
        animated={false}
        width={frame.columnWidth}
        height={PROGRESS_BAR_HEIGHT}
        borderWidth={0}
        borderRadius={PROGRESS_BAR_HEIGHT / 2}
        color={color ?? theme.accent}
        unfilledColor={theme.raised}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -BUTTON_OVERHANG },
  text: { flex: 1 },
  // Balances the pencil, which centres the text on the screen.
  offset: { marginLeft: MIN_TARGET_SIZE },
});
