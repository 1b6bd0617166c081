import { type ReactNode, useState } from 'react';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { SCORES, SCORES_DESCENDING } from '../../model/score';
import { Fill, Row } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { useFontScale } from '../../theme/useFontScale';
import type { ChartPoint, ChartSeries } from './chartSeries';

const BAND_HEIGHT = 32;
const EDGE_PADDING = 10;
const DIAMOND_PATH = 'm0 -5 l5 5 l-5 5 l-5 -5 z';

export function ChartPlot({ fullPoints, retryPoints }: ChartSeries): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const bandHeight = BAND_HEIGHT * useFontScale();
  const height = bandHeight * SCORES.length;

  const getY = (score: number): number => height - (score - 0.5) * bandHeight;
  const getX = (point: ChartPoint): number =>
    EDGE_PADDING + point.xFraction * (width - 2 * EDGE_PADDING);
  const formatPoint = (point: ChartPoint): string => `${getX(point)},${getY(point.averageScore)}`;

  return (
    <Row>
      <Axis style={{ height }}>
        {SCORES_DESCENDING.map(score => (
          <Caption key={score}>{score}</Caption>
        ))}
      </Axis>
      <Fill onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={height}>
          <Path
            d={SCORES.map(score => `M0 ${getY(score)} H${width}`).join(' ')}
            stroke={theme.line}
          />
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
              r={4.5}
              fill={theme.accent}
            />
          ))}
          {retryPoints.length > 0 && (
            <Path
              d={retryPoints.map(point => `M${formatPoint(point)} ${DIAMOND_PATH}`).join(' ')}
              fill={theme.page}
              stroke={theme.warning}
              strokeWidth={2}
            />
          )}
        </Svg>
      </Fill>
    </Row>
  );
}

const Axis = styled.View`
  align-items: center;
  justify-content: space-around;
`;
