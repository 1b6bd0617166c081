import { getDueDate } from '../../src/model/dueDate';

const PRACTICE = {
  date: '2027-01-20',
  neededHint: false,
  previousDate: null,
  performanceDate: null,
};

test.each([
  [1, '2027-01-21'],
  [2, '2027-01-21'],
  [3, '2027-01-22'],
  [4, '2027-01-25'],
  [5, '2027-01-30'],
])('a first score of %i on 20 January is due on %s', (score, expected) => {
  expect(getDueDate({ ...PRACTICE, score })).toBe(expected);
});

test.each([
  ['the hint lowers a 4 to a 3', { score: 4, neededHint: true }, '2027-01-22'],
  ['the hint does not lower a 1', { score: 1, neededHint: true }, '2027-01-21'],
  ['a gap does not extend a 3', { score: 3, previousDate: '2027-01-01' }, '2027-01-22'],
  ['a 4 after 10 days lasts 15', { score: 4, previousDate: '2027-01-10' }, '2027-02-04'],
  ['a 5 after 10 days lasts 20', { score: 5, previousDate: '2027-01-10' }, '2027-02-09'],
  ['a 5 after 2 days still lasts 10', { score: 5, previousDate: '2027-01-18' }, '2027-01-30'],
  ['the interval is at most 60 days', { score: 5, previousDate: '2026-01-20' }, '2027-03-21'],
  ['a performance restarts a 4', { score: 4, performanceDate: '2027-01-24' }, '2027-01-29'],
  ['a performance does not restart a 3', { score: 3, performanceDate: '2027-01-24' }, '2027-01-22'],
  [
    'a performance under a clock set back shortens nothing',
    { score: 4, performanceDate: '2020-01-01' },
    '2027-01-25',
  ],
])('%s', (_name, values, expected) => {
  expect(getDueDate({ ...PRACTICE, ...values })).toBe(expected);
});
