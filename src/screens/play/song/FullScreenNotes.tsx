import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ToastOverlay } from '../../../components/layout/ToastOverlay';
import { BeatBar, type BeatBarProps } from '../../../components/metronome/BeatBar';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { Song } from '../../../model/song';
import { Fill } from '../../../theme/layout';
import { PAGE_PADDING } from '../../../theme/metrics';
import { ClosableHeader } from '../dialogs/ClosableHeader';
import { SafePage } from '../SafePage';

const BEAT_BAR_HEIGHT = 10;

interface FullScreenNotesProps extends PropsWithChildren, Pick<BeatBarProps, 'beatClock'> {
  song: Song;
  onClose(): void;
}

/** Shows `children`, the notes, under the title. It is not a dialog: pedals and swipes still work. */
export function FullScreenNotes({
  song,
  beatClock,
  onClose,
  children,
}: FullScreenNotesProps): ReactNode {
  useAndroidBack(onClose);

  return (
    <SafePage>
      <ClosableHeader title={song.title} onClose={onClose} />
      <Fill gap={8} style={styles.content}>
        {beatClock && <BeatBar meter={song.meter} height={BEAT_BAR_HEIGHT} beatClock={beatClock} />}
        {children}
        <ToastOverlay />
      </Fill>
    </SafePage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: 8 },
});
