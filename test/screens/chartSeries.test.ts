import { createChartSeries } from '../../src/screens/progress/chartSeries';

const createSession = (averageScore: number, mode = 'inOrder') => ({
  averageScore,
  mode,
  status: 'finished',
  playedCount: 3,
  skippedCount: 0,
});

test('a single session is centred', () => {
  expect(createChartSeries([createSession(3)]).fullPoints).toEqual([
    { xFraction: 0.5, averageScore: 3 },
  ]);
});

test('retry sessions form their own series', () => {
  expect(
    createChartSeries([createSession(3), createSession(2, 'retry'), createSession(4)]),
  ).toEqual({
    fullPoints: [
      { xFraction: 0, averageScore: 3 },
      { xFraction: 1, averageScore: 4 },
    ],
    partialPoints: [{ xFraction: 0.5, averageScore: 2 }],
    isAggregated: false,
  });
});

test('500 sessions are averaged into 24 points without mixing the series', () => {
  const sessions = Array.from({ length: 500 }, (_value, index) =>
    index % 2 === 0 ? createSession(4) : createSession(2, 'retry'),
  );
  const { fullPoints, partialPoints } = createChartSeries(sessions);
  expect(fullPoints.map(point => point.averageScore)).toEqual(Array(24).fill(4));
  expect(partialPoints.map(point => point.averageScore)).toEqual(Array(24).fill(2));
});
