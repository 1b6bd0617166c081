import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { Disclosure } from '../../components/controls/Disclosure';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { SongLines } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import type { ParsedSet } from '../../exchange/parse/preview';
import { getRotationColor, type SetlistColor, type SetlistItem } from '../../model/setlist';
import { Row } from '../../theme/layout';
import { PagedItems } from './PagedItems';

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
  const t = useTranslate();
  const newSetNames = sets.map(set => set.name).filter(name => !targetSetlists.has(name));

  function getColor(name: string): SetlistColor {
    return (
      targetSetlists.get(name)?.color ?? getRotationColor(setlistCount + newSetNames.indexOf(name))
    );
  }

  return (
    <PagedItems
      items={sets}
      initialCount={8}
      renderItem={({ name, songs }) => (
        <Disclosure
          leading={<SetlistBadge setlist={{ name, color: getColor(name) }} size={30} />}
          title={name}
          detail={t('common.songCount', { count: songs.length })}
        >
          <PagedItems
            items={songs}
            initialCount={20}
            renderItem={song => (
              <IndentedRow accessible>
                <SongLines song={song.fields} />
              </IndentedRow>
            )}
          />
        </Disclosure>
      )}
    />
  );
}

const IndentedRow = styled(Row)`
  padding: 0 16px 12px 58px;
`;
