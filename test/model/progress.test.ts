import { suggestSetlistPractice } from '../../src/model/progress';
import { CALENDAR, createCandidate } from '../practice/practiceFixtures';

function createProgress(title, lastScore, dueDate, copyScore = lastScore) {
  return createCandidate(title, lastScore, dueDate, { copyScore });
}

function listTitles(songs, gigDate = null) {
  return suggestSetlistPractice(songs, gigDate, CALENDAR).map(({ title }) => title);
}

test('weak, new and due songs need work, lowest score first', () => {
  const songs = [
    createProgress('ready', 5, '2027-01-21'),
    createProgress('due', 4, '2027-01-20'),
    createProgress('new', null, null),
    createProgress('weak', 3, '2027-01-22'),
  ];
  expect(listTitles(songs)).toEqual(['weak', 'new', 'due']);
});

test('a song that is due by a coming gig needs work', () => {
  expect(listTitles([createProgress('A', 5, '2027-02-10')], '2027-02-10')).toEqual(['A']);
});

test('the date of a past gig is ignored', () => {
  expect(listTitles([createProgress('A', 5, '2027-01-20')], '2027-01-05')).toEqual(['A']);
});

test.each([
  [2, 'weakInSet'],
  [null, 'unscoredInSet'],
])('a copy with score %s needs work although another copy is ready', (copyScore, kind) => {
  const song = createProgress('A', 5, '2027-02-10', copyScore);
  expect(suggestSetlistPractice([song], null, CALENDAR)).toMatchObject([
    { lastScore: copyScore, reason: { kind } },
  ]);
});

test('a ready copy does not quote the weak score of another copy as its own', () => {
  const song = createProgress('A', 3, '2027-01-22', 4);
  expect(suggestSetlistPractice([song], null, CALENDAR)).toMatchObject([
    { lastScore: 4, reason: { kind: 'weakElsewhere' } },
  ]);
});

test('a played song whose score was reset is not described as new', () => {
  const song = { ...createProgress('A', null, null), playDate: '2027-01-10' };
  expect(suggestSetlistPractice([song], null, CALENDAR)[0].reason.kind).toBe('unscoredInSet');
});
