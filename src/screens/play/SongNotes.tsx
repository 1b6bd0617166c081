import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useSettings } from '../../contexts/SettingsContext';
import type { Song } from '../../model/song';
import { CORNER_RADIUS, getLineHeight } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import { SongScrollView } from './SongScrollView';
import { UpNext } from './UpNext';

interface SongNotesProps {
  song: Song;
  nextSong: Song | null;
  isHintVisible: boolean;
  isTall: boolean;
}

/** The hint, the notes and "Up next", which scrolls away with the notes on a short screen. */
export function SongNotes({ song, nextSong, isHintVisible, isTall }: SongNotesProps): ReactNode {
  const fontSize = useSettings().settings.playTextSize;
  const lineHeight = getLineHeight(fontSize) * useFontScale();
  const upNext = nextSong && <UpNext song={nextSong} />;

  return (
    <>
      {isHintVisible && (
        <HintScrollView songId={song.id} tabIndex={0} $lineHeight={lineHeight}>
          <BodyText $size={fontSize} $weight="medium" $color="warning">
            {song.hint}
          </BodyText>
        </HintScrollView>
      )}
      <NotesScrollView
        songId={song.id}
        isFilling
        testID="song-notes"
        tabIndex={0}
        $minHeight={song.notes === '' ? 0 : 2 * lineHeight}
      >
        {song.notes !== '' && <BodyText $size={fontSize}>{song.notes}</BodyText>}
        {!isTall && upNext}
      </NotesScrollView>
      {isTall && upNext}
    </>
  );
}

// The large flex-shrink makes a long hint scroll before the song's heading does.
const HintScrollView = styled(SongScrollView).attrs({
  contentContainerStyle: { paddingHorizontal: 12, paddingVertical: 4 },
})<{ $lineHeight: number }>`
  flex-grow: 0;
  flex-shrink: 1000;
  min-height: ${({ $lineHeight }) => $lineHeight + 12}px;
  border: 2px solid ${({ theme }) => theme.warning};
  border-radius: ${CORNER_RADIUS}px;
`;

const NotesScrollView = styled(SongScrollView).attrs({
  contentContainerStyle: { flexGrow: 1, gap: 8 },
})<{ $minHeight: number }>`
  flex: 1 0 ${({ $minHeight }) => $minHeight}px;
`;
