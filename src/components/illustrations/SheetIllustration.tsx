import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { Row } from '../../theme/layout';
import { CORNER_RADIUS } from '../../theme/metrics';
import { Caption } from '../../theme/typography';
import { TextLine } from './ListIllustration';

const COLUMNS = [
  { field: 'title', lineWidths: [72, 52] },
  { field: 'key', lineWidths: [16, 26] },
  { field: 'bpm', lineWidths: [22, 30] },
] as const;

/** A miniature spreadsheet with a header row. */
export function SheetIllustration(): ReactNode {
  const t = useTranslate();
  return (
    <Table>
      {COLUMNS.map(({ field, lineWidths }) => (
        <TableColumn key={field}>
          <HeaderCell>
            <Caption weight="semiBold" color="accent" numberOfLines={1}>
              {t(`song.fields.${field}`)}
            </Caption>
          </HeaderCell>
          {lineWidths.map(width => (
            <Cell key={width}>
              <TextLine style={{ width }} />
            </Cell>
          ))}
        </TableColumn>
      ))}
    </Table>
  );
}

const Table = styled(Row)`
  gap: 1px;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.outline};
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.line};
`;

const TableColumn = styled.View`
  flex: 1 1 auto;
  gap: 1px;
`;

const HeaderCell = styled.View`
  padding: 6px 10px;
  background-color: ${({ theme }) => theme.surface};
`;

const Cell = styled.View`
  padding: 10px;
  background-color: ${({ theme }) => theme.page};
`;
