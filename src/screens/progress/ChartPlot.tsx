import type { ReactNode } from 'react';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { useContentWidth } from '../../hooks/useContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { SCORES, SCORES_DESCENDING } from '../../model/score';
import { Row } from '../../theme/layout';
import { PAGE_PADDING } from '../../theme/metrics';
import { Caption } from '../../theme/typography';
import type { ChartPoint, ChartSeries } from './chartSeries';

const BAND_HEIGHT = 28;
const AXIS_WIDTH = 10;
const AXIS_GAP = 8;
const EDGE_PADDING = 10;
const CARD_PADDING = 14;
const DIAMOND_PATH = 'm0 -5 l5 5 l-5 5 l-5 -5 z';

/** Fills the width of a Card on a padded page. A single full run is drawn as a level line. */
export function ChartPlot({ fullPoints, partialPoints }: ChartSeries): ReactNode {
  const theme = useTheme();
  const fontScale = useFontScale();
  const axisWidth = AXIS_WIDTH * fontScale;
  const width = useContentWidth() - 2 * (PAGE_PADDING + CARD_PADDING) - axisWidth - AXIS_GAP;
  const bandHeight = BAND_HEIGHT * fontScale;
  const height = bandHeight * SCORES.length;

  const getY = (score: number): number => height - (score - 0.5) * bandHeight;
  const getX = (point: ChartPoint): number =>
    EDGE_PADDING + point.xFraction * (width - 2 * EDGE_PADDING);
  const formatPoint = (point: ChartPoint): string => `${getX(point)},${getY(point.averageScore)}`;

  return (
    <Row gap={AXIS_GAP}>
      <Axis style={{ minWidth: axisWidth, height }}>
        {SCORES_DESCENDING.map(score => (
          <Caption key={score}>{score}</Caption>
        ))}
      </Axis>
      <Svg width={width} height={height}>
        <Path
          d={SCORES.map(score => `M0 ${getY(score)} H${width}`).join(' ')}
          stroke={theme.raised}
        />
        {fullPoints.length === 1 && (
          <Path
            d={`M0 ${getY(fullPoints[0]!.averageScore)} H${width}`}
            stroke={theme.accent}
            strokeWidth={2}
            strokeDasharray="6 6"
          />
        )}
        {fullPoints.length > 1 && (
          <Polyline
            points={fullPoints.map(formatPoint).join(' ')}
            fill="none"
            stroke={theme.accent}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        )}
        {fullPoints.map(point => (
          <Circle
            key={point.xFraction}
            cx={getX(point)}
            cy={getY(point.averageScore)}
            r={fullPoints.length === 1 ? 7 : 4.5}
            fill={theme.accent}
          />
        ))}
        {partialPoints.length > 0 && (
          <Path
            d={partialPoints.map(point => `M${formatPoint(point)} ${DIAMOND_PATH}`).join(' ')}
            fill={theme.surface}
            stroke={theme.outline}
            strokeWidth={2}
          />
        )}
      </Svg>
    </Row>
  );
}

const Axis = styled.View`
  align-items: center;
  justify-content: space-around;
`;
