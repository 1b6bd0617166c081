import { describeDueDate } from '../../src/components/practice/describeDueDate';
import { describeReason } from '../../src/components/practice/describeReason';
import { createI18n } from '../../src/locales/createI18n';
import { createFormatters } from '../../src/locales/formatters';
import { planPractice } from '../../src/model/practicePlan';
import { CALENDAR, createCandidate } from './practiceFixtures';

const { t } = createI18n('en');
const formatters = createFormatters('en-GB', 'UTC');
const playedOn = date => ({ practiceDate: date, playDate: date });
const inGig = date => ({ gigCopies: [{ setlistName: 'The Old Mill', date, position: 0 }] });

test.each([
  ['Weak · The Old Mill in 3 days', 2, '2027-01-02', inGig('2027-01-23')],
  ['New · The Old Mill tomorrow', null, null, inGig('2027-01-21')],
  ['Due · The Old Mill today', 5, '2027-01-11', inGig('2027-01-20')],
  [
    'No current score · The Old Mill today',
    null,
    null,
    { ...inGig('2027-01-20'), ...playedOn('2027-01-10') },
  ],
  ['New', null, null, {}],
  ['No current score', null, null, playedOn('2027-01-10')],
  ['Scored 2 yesterday', 2, '2027-01-20', playedOn('2027-01-19')],
  ['Scored 3 on Sunday', 3, '2027-01-19', playedOn('2027-01-17')],
  ['Scored 3 · 7 days ago', 3, '2027-01-15', playedOn('2027-01-13')],
  ['Weak', 2, '2027-01-11', { practiceScore: 5 }],
  ['Weak', 2, '2030-01-02', playedOn('2030-01-01')],
  ['Needed the hint', 4, '2027-01-03', { neededHint: 1 }],
  ['Not played for 12 days', 5, '2027-01-18', { playDate: '2027-01-08' }],
  ['Due', 5, null, {}],
  ['Due', 5, '2030-01-11', playedOn('2030-01-01')],
  ['Due 25 Jan', 5, '2027-01-25', {}],
])('"%s" describes score %s with dueDate %s', (expected, lastScore, dueDate, values) => {
  const song = createCandidate('A', lastScore, dueDate, values);
  const [{ reason }] = planPractice([song], CALENDAR, 20).suggestions;
  expect(describeReason(t, formatters, reason, CALENDAR)).toBe(expected);
});

test.each([
  ['2026-12-30', 'Due since 30 Dec 2026'],
  ['2027-01-19', 'Due since 19 Jan'],
  ['2027-01-20', 'Due today'],
])('dueDate %s reads as "%s"', (dueDate, expected) => {
  expect(describeDueDate(t, formatters, dueDate, CALENDAR)).toBe(expected);
});
