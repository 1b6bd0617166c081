import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { countScores } from '../../model/score';
import type { CompletedEntry } from '../../model/session';
import type { SessionOverview } from '../../model/sessionOverview';
import { Row } from '../../theme/layout';
import { BodyText, Caption, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { ScoreHistogram } from './ScoreHistogram';
import { SessionCounts } from './SessionCounts';

interface SessionFiguresProps {
  session: SessionOverview;
  entries: readonly CompletedEntry[];
}

export function SessionFigures({ session, entries }: SessionFiguresProps): ReactNode {
  const t = useTranslate();
  const { formatAverage } = useFormatters();

  return (
    <>
      <Row gap={16}>
        <AverageColumn accessible>
          <BodyText size={68} maxFontScale={1} weight="semiBold">
            {formatAverage(session.averageScore)}
          </BodyText>
          <Caption maxFontScale={MAX_HEADING_FONT_SCALE}>{t('summary.average')}</Caption>
        </AverageColumn>
        <ScoreHistogram scoreCounts={countScores(entries.map(entry => entry.score))} />
      </Row>
      <SessionCounts
        session={session}
        hintCount={entries.filter(entry => entry.hintShown).length}
      />
    </>
  );
}

const AverageColumn = styled.View`
  min-width: 100px;
  align-items: center;
`;
