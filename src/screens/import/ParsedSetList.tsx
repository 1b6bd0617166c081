import type { ReactNode } from 'react';

import { Disclosure } from '../../components/controls/Disclosure';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useTranslate } from '../../contexts/TranslationContext';
import type { ParsedSet } from '../../exchange/parse/preview';
import { useFontScale } from '../../hooks/useFontScale';
import { joinLabels } from '../../locales/formatters';
import { getRotationColor, type SetlistItem } from '../../model/setlist';
import { PagedItems } from './PagedItems';
import { ParsedSongList } from './ParsedSongList';

interface ParsedSetListProps {
  sets: readonly ParsedSet[];
  /** The number of stored setlists, which determines the colours of new ones. */
  setlistCount: number;
  targetSetlists: ReadonlyMap<string, SetlistItem>;
}

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2;

export function ParsedSetList({
  sets,
  setlistCount,
  targetSetlists,
}: ParsedSetListProps): ReactNode {
  const t = useTranslate();
  const hasRoomForCount = useFontScale() <= MAX_SIDE_BY_SIDE_FONT_SCALE;
  const newSets = sets.filter(set => !targetSetlists.has(set.name));
  const newColors = new Map(
    newSets.map((set, index) => [set, getRotationColor(setlistCount + index)]),
  );

  function renderSet(set: ParsedSet): ReactNode {
    const color = newColors.get(set) ?? targetSetlists.get(set.name)!.color;
    const songCount = t('common.songCount', { count: set.songs.length });
    return (
      <Disclosure
        leading={<SetlistBadge setlist={{ name: set.name, color }} size={30} />}
        title={hasRoomForCount ? set.name : joinLabels(set.name, songCount)}
        detail={hasRoomForCount ? songCount : undefined}
        isInitiallyExpanded={set === sets[0]}
      >
        <ParsedSongList set={set} color={color} />
      </Disclosure>
    );
  }

  return <PagedItems items={sets} initialCount={5} renderItem={renderSet} />;
}
