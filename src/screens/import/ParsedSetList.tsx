import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Disclosure } from '../../components/Disclosure';
import { SetlistBadge } from '../../components/SetlistBadge';
import { SongLines } from '../../components/SongLines';
import { getRotationColor } from '../../model/setlist';
import type { ParsedSet } from '../../spreadsheet/preview';
import { Row } from '../../theme/layout';
import { PagedItems } from './PagedItems';

interface ParsedSetListProps {
  sets: readonly ParsedSet[];
  /** The number of stored setlists, which determines the colours of new ones. */
  setlistCount: number;
}

export function ParsedSetList({ sets, setlistCount }: ParsedSetListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PagedItems
      items={sets}
      initialCount={8}
      renderItem={({ name, songs }, index) => (
        <Disclosure
          leading={
            <SetlistBadge
              setlist={{ name, color: getRotationColor(setlistCount + index) }}
              size={30}
            />
          }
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
