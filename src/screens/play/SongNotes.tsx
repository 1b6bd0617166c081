import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';

import { useSettings } from '../../contexts/SettingsContext';
import { useFontScale } from '../../hooks/useFontScale';
import type { Song } from '../../model/song';
import { CORNER_RADIUS, getLineHeight } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import { SongScrollView } from './SongScrollView';

function useTextMetrics(): { fontSize: number; lineHeight: number } {
  const fontSize = useSettings().settings.playTextSize;
  const fontScale = useFontScale();
  return { fontSize, lineHeight: getLineHeight(fontSize) * fontScale };
}

export function SongHint({ song }: { song: Song }): ReactNode {
  const { fontSize, lineHeight } = useTextMetrics();
  return (
    <HintScrollView songId={song.id} tabIndex={0} $lineHeight={lineHeight}>
      <BodyText size={fontSize} weight="medium" color="warning">
        {song.hint}
      </BodyText>
    </HintScrollView>
  );
}

/** Keeps two lines in view. `children` follow the notes, and scroll with them. */
export function SongNotes({ song, children }: PropsWithChildren<{ song: Song }>): ReactNode {
  const { fontSize, lineHeight } = useTextMetrics();
  return (
    <NotesScrollView
      songId={song.id}
      isFilling
      testID="song-notes"
      tabIndex={0}
      $minHeight={song.notes === '' ? 0 : 2 * lineHeight}
    >
      {song.notes !== '' && <BodyText size={fontSize}>{song.notes}</BodyText>}
      {children}
    </NotesScrollView>
  );
}

// The large flex-shrink makes a long hint scroll before the song's title does.
const HintScrollView = styled(SongScrollView).attrs({
  contentContainerStyle: { paddingHorizontal: 12, paddingVertical: 4 },
})<{ $lineHeight: number }>`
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
