import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { SongFields } from '../../model/song';
import { Fill, Row } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';

type SongSummary = Pick<SongFields, 'title' | 'artist' | 'key' | 'bpm'>;

const MAX_LARGE_KEY_LENGTH = 4;

interface SongLinesProps {
  song: SongSummary;
  /** Replaces the artist in the second line. */
  details?: string;
}

/** The text of a song row: title over artist on the left, key over BPM on the right. */
export function SongLines({ song, details }: SongLinesProps): ReactNode {
  const t = useTranslate();
  const subtitle = details ?? song.artist;
  return (
    <Fill>
      <Row>
        <RowTitle numberOfLines={1}>{song.title}</RowTitle>
        {song.key !== '' && (
          <TrailingText
            $weight="semiBold"
            $color="ink"
            $size={song.key.length > MAX_LARGE_KEY_LENGTH ? 17 : 22}
          >
            {song.key}
          </TrailingText>
        )}
      </Row>
      <Row>
        {subtitle !== '' && <Caption numberOfLines={1}>{subtitle}</Caption>}
        {song.bpm !== null && <TrailingText>{t('song.bpmValue', { bpm: song.bpm })}</TrailingText>}
      </Row>
    </Fill>
  );
}

/** Returns the accessible name of a row that shows `song`. */
export function describeSong(t: TFunction, song: SongSummary): string {
  return joinLabels(
    song.title,
    song.artist,
    song.key !== '' && `${t('song.fields.key')} ${song.key}`,
    song.bpm !== null && t('song.bpmValue', { bpm: song.bpm }),
  );
}

const TrailingText = styled(Caption).attrs({ numberOfLines: 1 })`
  flex-shrink: 0;
  max-width: 45%;
  margin-left: auto;
`;
