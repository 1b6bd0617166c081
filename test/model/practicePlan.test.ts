import { planPractice } from '../../src/model/practicePlan';
import { CALENDAR, createCandidate } from '../practice/practiceFixtures';

const inGigs = (...dates) => ({
  gigCopies: dates.map(date => ({ songId: `copy ${date}`, position: 0, setlistName: 'Gig', date })),
});
const SCORED_TODAY = { practiceDate: CALENDAR.today, playDate: CALENDAR.today };

function listTitles(songs, minutes = 60) {
  return planPractice(songs, CALENDAR, minutes).suggestions.map(({ title }) => title);
}

test('the list takes gig songs, weak songs, one new song, due songs and other new songs', () => {
  const songs = [
    createCandidate('first gig, weak', 3, '2027-01-21', inGigs('2027-01-20')),
    createCandidate('first gig, new', null, null, inGigs('2027-01-20')),
    createCandidate('first gig, due', 4, '2027-01-20', inGigs('2027-01-20')),
    createCandidate('second gig', 1, '2027-01-02', inGigs('2027-01-30')),
    createCandidate('weakest', 1, '2027-01-20'),
    createCandidate('weak', 3, '2027-01-03'),
    createCandidate('new A'),
    createCandidate('longest overdue', 5, '2027-01-11'),
    createCandidate('due today', 4, '2027-01-20'),
    createCandidate('new B'),
  ];
  expect(listTitles([...songs].reverse())).toEqual(songs.map(({ title }) => title));
});

test.each([
  ['a weak song that is not due', createCandidate('A', 3, '2027-01-21')],
  ['a song that is due after its gig', createCandidate('A', 5, '2027-01-24', inGigs('2027-01-23'))],
  [
    'a weak gig song scored today',
    createCandidate('A', 1, '2027-01-21', { ...SCORED_TODAY, ...inGigs('2027-01-23') }),
  ],
])('the list omits %s', (_name, song) => {
  expect(listTitles([song, createCandidate('B')])).toEqual(['B']);
});

test.each([
  [null, 5],
  [210, 6],
  [7200, 1],
])('with lengthSeconds %s, 20 minutes take %i songs', (lengthSeconds, expectedCount) => {
  const songs = [...'ABCDEFGH'].map(title => createCandidate(title, null, null, { lengthSeconds }));
  expect(listTitles(songs, 20)).toHaveLength(expectedCount);
});

test('a song is played from the soonest gig by which it is due', () => {
  const song = createCandidate('A', 5, '2027-01-25', inGigs('2027-01-23', '2027-01-30'));
  expect(planPractice([song], CALENDAR, 20).suggestions).toMatchObject([
    { songId: 'copy 2027-01-30', reason: { kind: 'gig', status: 'due', dayCount: 10 } },
  ]);
});

describe('with nothing due', () => {
  const scoredToday = createCandidate('scored today', 2, '2027-01-21', SCORED_TODAY);
  const songs = [
    createCandidate('later', 5, '2027-02-10'),
    createCandidate('sooner', 5, '2027-01-25'),
    scoredToday,
  ];

  test('the plan names the next song', () => {
    expect(planPractice(songs, CALENDAR, 20).nextDueSong).toEqual({
      title: 'scored today',
      dueDate: '2027-01-21',
    });
  });

  test('practice ahead takes the songs not scored today, soonest first', () => {
    expect(listTitles(songs)).toEqual(['sooner', 'later']);
  });

  test('practice ahead repeats songs when all were scored today', () => {
    expect(listTitles([scoredToday])).toEqual(['scored today']);
  });
});
