import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { joinLabels } from '../locales/formatters';
import type { SongFields } from '../model/song';
import { Fill } from '../theme/layout';
import { Caption, RowTitle } from '../theme/typography';

type SongSummary = Pick<SongFields, 'title' | 'artist' | 'key' | 'bpm'>;

interface SongLinesProps {
  song: SongSummary;
  /** Replaces the artist in the second line. */
  subtitle?: string;
}

/** The text of a song row: title over artist on the left, key over BPM on the right. */
export function SongLines({ song, subtitle = song.artist }: SongLinesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Fill>
        <RowTitle numberOfLines={1}>{song.title}</RowTitle>
        {subtitle !== '' && <Caption numberOfLines={1}>{subtitle}</Caption>}
      </Fill>
      <TrailingColumn>
        {song.key !== '' && (
          <RowTitle $weight="semiBold" $align="right" numberOfLines={1}>
            {song.key}
          </RowTitle>
        )}
        {song.bpm !== null && (
          <Caption $align="right" numberOfLines={1}>
            {t('song.bpmValue', { bpm: song.bpm })}
          </Caption>
        )}
      </TrailingColumn>
    </>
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

const TrailingColumn = styled.View`
  max-width: 36%;
`;
