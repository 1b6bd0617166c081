import { type ReactNode, useState } from 'react';

import { Icon } from '../../components/controls/Icon';
import { TouchableRow } from '../../components/controls/Touchable';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import type { ParsedSet } from '../../exchange/parse/preview';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { getRotationColor, type SetlistColor, type SetlistItem } from '../../model/setlist';
import { Fill } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';
import { PagedItems } from './PagedItems';
import { ParsedSongList } from './ParsedSongList';

interface ParsedSetRowProps {
  set: ParsedSet;
  color: SetlistColor;
  isInitiallyExpanded: boolean;
}

function ParsedSetRow({ set, color, isInitiallyExpanded }: ParsedSetRowProps): ReactNode {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const details = joinDetails(
    t('common.songCount', { count: set.songs.length }),
    set.date && formatDay(set.date, 'date'),
  );

  return (
    <>
      <TouchableRow
        aria-label={joinLabels(set.name, details)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SetlistBadge setlist={{ name: set.name, color }} size={40} />
        <Fill>
          <RowTitle weight="semiBold" numberOfLines={1}>
            {set.name}
          </RowTitle>
          <Caption>{details}</Caption>
        </Fill>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </TouchableRow>
      {isExpanded && <ParsedSongList set={set} color={color} />}
    </>
  );
}

interface ParsedSetListProps {
  sets: readonly ParsedSet[];
  /** The number of stored setlists, which determines the colours of new ones. */
  setlistCount: number;
  targetSetlists: ReadonlyMap<string, SetlistItem>;
}

export function ParsedSetList({
  sets,
  setlistCount,
  targetSetlists,
}: ParsedSetListProps): ReactNode {
  const newSets = sets.filter(set => !targetSetlists.has(set.name));
  const newColors = new Map(
    newSets.map((set, index) => [set, getRotationColor(setlistCount + index)]),
  );

  return (
    <PagedItems
      items={sets}
      initialCount={5}
      renderItem={set => (
        <ParsedSetRow
          set={set}
          color={newColors.get(set) ?? targetSetlists.get(set.name)!.color}
          isInitiallyExpanded={set === sets[0]}
        />
      )}
    />
  );
}
