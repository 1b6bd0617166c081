import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SETLIST_COLORS } from '../../model/setlist';
import { IllustrationCard } from './IllustrationCard';

const WIDTH = 380;
const HEIGHT = 228;
const MIN_SCALE = 0.4;

interface SetlistsIllustrationProps {
  maxWidth: number;
  maxHeight: number;
}

/** Three overlapping setlists, scaled down to fit. Renders nothing where they would be illegible. */
export function SetlistsIllustration({
  maxWidth,
  maxHeight,
}: SetlistsIllustrationProps): ReactNode {
  const scale = Math.min(1, maxWidth / WIDTH, maxHeight / HEIGHT);
  if (scale < MIN_SCALE) {
    return null;
  }

  return (
    <View aria-hidden style={[styles.frame, { height: HEIGHT * scale }]}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <IllustrationCard
          color={SETLIST_COLORS.pink}
          icon="guitar-acoustic"
          rows={[
            ['D', 56, 4],
            ['Am', 44, 5],
            ['E', 52, 3],
          ]}
          style={styles.left}
        />
        <IllustrationCard
          color={SETLIST_COLORS.gold}
          icon="saxophone"
          iconAlignment="flex-end"
          rows={[
            ['F', 40, 4],
            ['Cm', 52, 3],
            ['Eb', 44, 5],
          ]}
          style={styles.right}
        />
        <IllustrationCard
          color={SETLIST_COLORS.blue}
          icon="microphone-variant"
          rows={[
            ['G', 60, 5],
            ['Em', 42, 2],
            ['Bb', 66, 4],
            ['A', 48, 5],
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  canvas: { height: HEIGHT },
  left: {
    position: 'absolute',
    top: 30,
    transform: [{ translateX: -82 }, { rotate: '-9deg' }, { scale: 0.95 }],
  },
  right: {
    position: 'absolute',
    top: 30,
    transform: [{ translateX: 82 }, { rotate: '9deg' }, { scale: 0.95 }],
  },
});
