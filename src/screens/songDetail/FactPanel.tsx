import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useFitsInRow } from '../../components/layout/useFitsInRow';
import { useTranslate } from '../../contexts/TranslationContext';
import { isEmptyValue, type SongFields } from '../../model/song';
import { Card } from '../../theme/layout';
import { PAGE_PADDING } from '../../theme/metrics';
import { BodyText, Caption, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { formatFieldValue, getShortFieldLabel } from './fieldText';

const FACT_FIELDS = ['startChord', 'key', 'bpm', 'meter', 'lengthSeconds'] as const;
const LABEL_FONT = { fontSize: 17, weight: 'regular' } as const;
const VALUE_FONT = { fontSize: 26, weight: 'semiBold' } as const;
/** A cell's padding and the gap beside it. */
const CELL_SPACING = 12;

/** Omits the facts that the song does not have. */
export function FactPanel({ song }: { song: SongFields }): ReactNode {
  const t = useTranslate();
  const facts = FACT_FIELDS.filter(field => !isEmptyValue(song[field])).map(field => ({
    label: getShortFieldLabel(t, field),
    value: formatFieldValue(t, song, field),
  }));
  const spacing = 2 * PAGE_PADDING + facts.length * CELL_SPACING;
  const isSingleRow = useFitsInRow(facts, LABEL_FONT, VALUE_FONT, spacing);
  // Too wide for a row to take more than half of the cells.
  const minWidthPercent = isSingleRow ? 0 : 100 / (Math.ceil(facts.length / 2) + 1);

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
          style={{ minWidth: `${minWidthPercent}%` }}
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

const Cell = styled.View`
  flex-grow: 1;
  max-width: 100%;
  align-items: center;
  padding: 0 2px;
`;
