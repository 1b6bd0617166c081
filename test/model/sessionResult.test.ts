import { listPerformedSections } from '../../src/model/performanceSummary';
import { isFullRun } from '../../src/model/sessionOverview';
import { compareSession, getAverageChange, isSessionReady } from '../../src/model/sessionResult';

const FULL_RUN = {
  setlistId: 'set',
  mode: 'shuffle',
  status: 'finished',
  playedCount: 7,
  skippedCount: 1,
  averageScore: 4,
};

test('a finished session that scored most of its setlist is a full run', () => {
  expect(isFullRun(FULL_RUN)).toBe(true);
});

test.each([
  { status: 'abandoned' },
  { mode: 'retry' },
  { mode: 'needsWork' },
  { mode: 'perform', averageScore: null },
  { playedCount: 1, skippedCount: 7 },
])('a session with %j is not a full run', values => {
  expect(isFullRun({ ...FULL_RUN, ...values })).toBe(false);
});

test('a retry is compared with the previous scores of its own songs', () => {
  const entries = [
    { score: 4, previousScore: 2 },
    { score: 5, previousScore: 3 },
    { score: 1, previousScore: null },
    { score: null, previousScore: 1 },
  ];
  expect(compareSession({ ...FULL_RUN, mode: 'retry' }, entries, FULL_RUN)).toEqual({
    basis: 'sameSongs',
    songCount: 2,
    previousAverage: 2.5,
    average: 4.5,
  });
});

test('the change is the difference of the rounded averages', () => {
  expect(getAverageChange({ previousAverage: 3.14, average: 3.16 })).toBe(0.1);
});

test('a retry of ready songs does not by itself make the setlist ready', () => {
  expect(isSessionReady({ ...FULL_RUN, mode: 'retry' }, [{ score: 5 }])).toBe(false);
});

test('a performed section sums its play times across midnight', () => {
  const entries = [
    { outcome: 'performed', sectionId: 'a', sectionName: 'Set' },
    { outcome: 'skipped', sectionId: '', sectionName: '' },
    { outcome: 'performed', sectionId: 'b', sectionName: 'Set' },
  ];
  const playTimes = [
    { sectionId: 'a', date: '2027-01-20', durationMs: 60_000 },
    { sectionId: 'b', date: '2027-01-20', durationMs: 120_000 },
    { sectionId: 'b', date: '2027-01-21', durationMs: 180_000 },
  ];
  expect(listPerformedSections(entries, playTimes)).toMatchObject([
    { id: 'a', durationSeconds: 60 },
    { id: 'b', durationSeconds: 300 },
  ]);
});

test('a comparison of one song names it', () => {
  const entries = [{ title: 'Blue Road', score: 4, previousScore: 2 }];
  expect(compareSession({ ...FULL_RUN, mode: 'single' }, entries, null)).toMatchObject({
    basis: 'sameSong',
    title: 'Blue Road',
  });
});

test('a session of mostly first scores is not compared by its few other songs', () => {
  const entries = [
    { score: 5, previousScore: 4 },
    { score: 2, previousScore: null },
    { score: 3, previousScore: null },
  ];
  expect(compareSession(FULL_RUN, entries, null)).toBeNull();
});
