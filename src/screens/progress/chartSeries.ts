import { isFullRun, type SessionOverview } from '../../model/sessionOverview';

const MAX_POINT_COUNT = 24;

export interface ChartPoint {
  /** From 0 for the oldest session to 1 for the newest. */
  xFraction: number;
  averageScore: number;
}

export interface ChartSeries {
  fullPoints: ChartPoint[];
  /** Separate, because the average of some songs does not compare with that of the setlist. */
  partialPoints: ChartPoint[];
  /** True when a point stands for several consecutive sessions. */
  isAggregated: boolean;
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `sessions` are oldest first, and each has an average. */
export function createChartSeries(sessions: readonly SessionOverview[]): ChartSeries {
  const bucketSize = Math.max(Math.ceil(sessions.length / MAX_POINT_COUNT), 1);
  const bucketCount = Math.ceil(sessions.length / bucketSize);

  function listPoints(isFull: boolean): ChartPoint[] {
    const points: ChartPoint[] = [];
    for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex += 1) {
      const averages = sessions
        .slice(bucketIndex * bucketSize, (bucketIndex + 1) * bucketSize)
        .filter(session => isFullRun(session) === isFull)
        .map(session => session.averageScore!);
      if (averages.length > 0) {
        const xFraction = bucketCount === 1 ? 0.5 : bucketIndex / (bucketCount - 1);
        points.push({ xFraction, averageScore: getMean(averages) });
      }
    }
    return points;
  }

  return {
    fullPoints: listPoints(true),
    partialPoints: listPoints(false),
    isAggregated: bucketSize > 1,
  };
}
