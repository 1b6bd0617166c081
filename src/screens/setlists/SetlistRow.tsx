import isEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import styled from 'styled-components/native';

import { TouchableRow } from '../../components/controls/Touchable';
import { ScoreDistribution } from '../../components/setlist/ScoreDistribution';
import { SetlistBadge } from '../../components/setlist/SetlistBadge';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { getAverageScore } from '../../model/score';
import type { SetlistItem, SetlistOverview } from '../../model/setlist';
import { Fill, Row, WrappingRow } from '../../theme/layout';
import { Caption, RowTitle } from '../../theme/typography';

interface SetlistRowProps {
  setlist: SetlistOverview;
  onPress(setlist: SetlistItem): void;
  onLongPress(setlist: SetlistItem): void;
}

function SetlistRowBase({ setlist, onPress, onLongPress }: SetlistRowProps): ReactNode {
  const t = useTranslate();
  const averageScore = getAverageScore(setlist.scoreCounts);
  const average = useFormatters().formatAverage(averageScore);
  const songCount = t('common.songCount', { count: setlist.songCount });
  const isScored = averageScore !== null;

  return (
    <Container
      aria-label={joinLabels(
        setlist.name,
        songCount,
        isScored ? t('scores.confidenceValue', { value: average }) : t('scores.notScored'),
      )}
      accessibilityActions={[{ name: 'showMenu', label: t('setlistMenu.label') }]}
      onAccessibilityAction={() => onLongPress(setlist)}
      onPress={() => onPress(setlist)}
      onLongPress={() => onLongPress(setlist)}
    >
      <SetlistBadge setlist={setlist} size={56} />
      <Fill>
        <Row>
          <Fill>
            <RowTitle size={24} numberOfLines={2}>
              {setlist.name}
            </RowTitle>
          </Fill>
          <RowTitle size={24} weight="semiBold">
            {average}
          </RowTitle>
        </Row>
        <CaptionRow gap={4}>
          <Caption>{songCount}</Caption>
          <Caption>{isScored ? t('scores.confidence') : t('scores.notScored')}</Caption>
        </CaptionRow>
        <ScoreDistribution scoreCounts={setlist.scoreCounts} songCount={setlist.songCount} />
      </Fill>
    </Container>
  );
}

// Compared by value, because each query returns new objects.
export const SetlistRow = memo(SetlistRowBase, isEqual);

const Container = styled(TouchableRow)`
  padding: 16px;
`;

const CaptionRow = styled(WrappingRow)`
  justify-content: space-between;
  margin-bottom: 8px;
`;
