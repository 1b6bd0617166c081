import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useFitsInRow } from '../../components/layout/useFitsInRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { isEmptyValue, type SongFields } from '../../model/song';
import { Card } from '../../theme/layout';
import { BodyText, Caption, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { formatFieldValue, getShortFieldLabel } from './fieldText';

const FACT_FIELDS = ['startChord', 'key', 'bpm', 'meter', 'lengthSeconds'] as const;
const LABEL_FONT = { fontSize: 17, weight: 'regular' } as const;
const VALUE_FONT = { fontSize: 26, weight: 'semiBold' } as const;
/** The padding of the page, the panel and five cells. */
const ROW_SPACING = 60;

/** Omits the facts that the song does not have. */
export function FactPanel({ song }: { song: SongFields }): ReactNode {
  const t = useTranslate();
  const facts = FACT_FIELDS.filter(field => !isEmptyValue(song[field])).map(field => ({
    label: getShortFieldLabel(t, field),
    value: formatFieldValue(t, song, field),
  }));
  const isSingleRow = useFitsInRow(facts, LABEL_FONT, VALUE_FONT, ROW_SPACING);

  if (facts.length === 0) {
    return null;
  }
  return (
    <Panel>
      {facts.map(({ label, value }) => (
        <Cell
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          $columnCount={isSingleRow ? null : Math.ceil(facts.length / 2)}
        >
          <Caption>{label}</Caption>
          <BodyText
            size={VALUE_FONT.fontSize}
            weight="semiBold"
            maxFontScale={MAX_HEADING_FONT_SCALE}
          >
            {value}
          </BodyText>
        </Cell>
      ))}
    </Panel>
  );
}

const Panel = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 10px 4px;
`;

const Cell = styled.View<{ $columnCount: number | null }>`
  flex-grow: 1;
  min-width: ${({ $columnCount }) => ($columnCount ? 99 / $columnCount : 0)}%;
  max-width: 100%;
  align-items: center;
  padding: 0 2px;
`;
