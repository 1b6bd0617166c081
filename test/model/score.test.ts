import {
  countScores,
  countWeakScores,
  getAverageScore,
  isWeakScore,
  SCORES,
} from '../../src/model/score';

test('scores of 3 or lower are weak, and no score is not', () => {
  expect([...SCORES, null].filter(isWeakScore)).toEqual([1, 2, 3]);
});

test('countWeakScores counts every score of 3 or lower', () => {
  expect(countWeakScores(countScores([1, 3, 3, 4, 5, null]))).toBe(3);
});

test('the average ignores missing scores', () => {
  expect(getAverageScore(countScores([5, null, 2]))).toBe(3.5);
});

test('there is no average without scores', () => {
  expect(getAverageScore(countScores([null, null]))).toBeNull();
});
