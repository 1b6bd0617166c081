import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import styled from 'styled-components/native';

import { SongFacts } from '../../components/song/SongFacts';
import type { Song } from '../../model/song';
import { BodyText, Heading } from '../../theme/typography';
import { fitTitleFontSize } from './fitTitle';
import { SongScrollView } from './SongScrollView';
import type { PlayLayout } from './usePlayLayout';
import { useSongFlag } from './useSongFlag';

interface SongHeadingProps {
  song: Song;
  layout: PlayLayout;
}

/** Returns the sum of the font sizes of the title's lines that the layout has room for. */
function getMaxTitleHeight(song: Song, { isTall, hasTwoColumns }: PlayLayout): number {
  if (hasTwoColumns) {
    return isTall ? 168 : 40;
  }
  const heightAboveNotes = isTall ? 80 : 40;
  return song.notes === '' ? 2 * heightAboveNotes : heightAboveNotes;
}

/** Title, artist and facts. A tap expands clamped text. */
export function SongHeading({ song, layout }: SongHeadingProps): ReactNode {
  const [isExpanded, setIsExpanded] = useSongFlag(song.id);
  const maxTitleLineCount = layout.isTall ? 3 : 2;
  const fontSize = fitTitleFontSize(song.title, {
    width: layout.textWidth,
    maxHeight: getMaxTitleHeight(song, layout),
    maxLineCount: maxTitleLineCount,
  });

  return (
    <>
      <ShrinkingScrollView songId={song.id}>
        {/* Not a control for screen readers, which read clamped text in full. */}
        <Pressable accessible={false} onPress={() => setIsExpanded(!isExpanded)}>
          <Heading
            size={fontSize}
            align="center"
            numberOfLines={isExpanded ? undefined : maxTitleLineCount}
          >
            {song.title}
          </Heading>
          {song.artist !== '' && (
            <BodyText color="muted" align="center" numberOfLines={isExpanded ? undefined : 1}>
              {song.artist}
            </BodyText>
          )}
        </Pressable>
      </ShrinkingScrollView>
      <SongFacts song={song} isCompact={layout.isCompact} />
    </>
  );
}

const ShrinkingScrollView = styled(SongScrollView)`
  flex-shrink: 1;
`;
