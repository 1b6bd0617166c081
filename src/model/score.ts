export const SCORES = [1, 2, 3, 4, 5] as const;
export const SCORES_DESCENDING = [...SCORES].reverse();
export const MAX_WEAK_SCORE = 3;

export type Score = (typeof SCORES)[number];
export type ScoreCounts = Record<Score, number>;

export function isWeakScore(score: Score | null): boolean {
  return score !== null && score <= MAX_WEAK_SCORE;
}

export function isReadyScore(score: Score | null): boolean {
  return score !== null && score > MAX_WEAK_SCORE;
}

export function countScores(scores: readonly (Score | null)[]): ScoreCounts {
  const counts: ScoreCounts = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const score of scores) {
    if (score !== null) {
      counts[score] += 1;
    }
  }
  return counts;
}

export function sumScoreCounts(counts: ScoreCounts): number {
  return SCORES.reduce((sum, score) => sum + counts[score], 0);
}

export function countWeakScores(counts: ScoreCounts): number {
  return SCORES.filter(isWeakScore).reduce((sum, score) => sum + counts[score], 0);
}

/** Returns null when there are no scores. */
export function getAverageScore(counts: ScoreCounts): number | null {
  const scoredCount = sumScoreCounts(counts);
  if (scoredCount === 0) {
    return null;
  }
  return SCORES.reduce((sum, score) => sum + score * counts[score], 0) / scoredCount;
}
