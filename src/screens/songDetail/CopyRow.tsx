import type { ReactNode } from 'react';

import { TouchableRow } from '../../components/controls/Touchable';
import { Swatch } from '../../components/setlist/Swatch';
import { ScoreDot } from '../../components/song/ScoreDot';
import { describeScore } from '../../components/song/SongLines';
import { useDayLabel } from '../../components/song/useDayLabel';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails, joinLabels } from '../../locales/formatters';
import type { SongCopy } from '../../model/repertoire';
import type { SongFields } from '../../model/song';
import { Fill } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';
import { describeDifferences } from './fieldText';
import { useCopyMenu } from './useCopyMenu';

interface CopyRowProps {
  copy: SongCopy;
  usualValues: SongFields;
  /** For a song that the setlist has more than once. */
  hasPosition: boolean;
}

/** One setlist that has the song, with the values that are its own. */
export function CopyRow({ copy, usualValues, hasPosition }: CopyRowProps): ReactNode {
  const t = useTranslate();
  const formatDayLabel = useDayLabel();
  const openMenu = useCopyMenu(copy, usualValues);
  const { name, color, date } = copy.setlist;
  const dateLabel = date === null ? t('songDetail.noDate') : formatDayLabel(date);
  const positionLabel = hasPosition && t('songDetail.position', { number: copy.position + 1 });
  const differences = describeDifferences(t, copy, usualValues);

  return (
    <TouchableRow
      aria-label={joinLabels(
        name,
        dateLabel,
        positionLabel,
        differences,
        describeScore(t, copy.lastScore),
      )}
      onPress={openMenu}
    >
      <Swatch $color={color} $size={28} />
      <Fill>
        <RowTitle numberOfLines={1}>{name}</RowTitle>
        <Caption>
          {joinDetails(dateLabel, positionLabel)}
          {differences !== '' && (
            <>
              {' · '}
              <Caption color="warning" weight="medium">
                {differences}
              </Caption>
            </>
          )}
        </Caption>
      </Fill>
      <ScoreDot score={copy.lastScore} />
    </TouchableRow>
  );
}
