import { suggestPractice } from '../../src/model/progress';

const NOW_MS = Date.parse('2027-01-31T12:00:00Z');

function createProgress(title: string, lastScore, dayOfMonth: number, neededHint = false) {
  const lastPlayedAt = new Date(Date.UTC(2027, 0, dayOfMonth)).toISOString();
  return { id: title, title, lastScore, lastPlayedAt, neededHint };
}

test('suggestions rank low scores, then hint use, then time since played', () => {
  const songs = [
    createProgress('stale', 4, 20),
    createProgress('stalest', 5, 1),
    createProgress('hinted', 5, 30, true),
    createProgress('weak', 3, 30),
    createProgress('weakest', 1, 30),
  ];
  const titles = suggestPractice(songs, NOW_MS).map(({ title }) => title);
  expect(titles).toEqual(['weakest', 'weak', 'hinted', 'stalest', 'stale']);
});

test('a ready song played this week is not suggested', () => {
  expect(suggestPractice([createProgress('ready', 4, 28)], NOW_MS)).toEqual([]);
});

test('at most five songs are suggested', () => {
  const songs = Array.from({ length: 9 }, (_value, index) => createProgress(`${index}`, 2, 30));
  expect(suggestPractice(songs, NOW_MS)).toHaveLength(5);
});
