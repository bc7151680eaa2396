export const AVERAGE_SCORE = 1500;
/** Score points in one unit of natural log strength. */
export const POINTS_PER_LOG = 400 / Math.LN10;

/** Scores this close differ only by the order in which floats were added. */
const TIE_POINTS = 1e-6;

/** 1500 + 400·log10(strength), with titles whose records mirror each other made exactly equal. */
export function displayScores(strengths: Float64Array): Float64Array {
  const scores = new Map<number, number>();
  let level = -Infinity;
  let previous = -Infinity;
  for (const strength of strengths.slice().sort()) {
    const score = AVERAGE_SCORE + 400 * Math.log10(strength);
    if (score - previous > TIE_POINTS) level = score;
    scores.set(strength, Math.abs(level - AVERAGE_SCORE) > TIE_POINTS ? level : AVERAGE_SCORE);
    previous = score;
  }
  return strengths.map((strength) => scores.get(strength)!);
}

export function winChance(score: number, opponentScore: number): number {
  return 1 / (1 + Math.exp((opponentScore - score) / POINTS_PER_LOG));
}

/** The variance of a log strength. The quarter keeps titles with hardly any votes in proportion. */
export function varianceFrom(information: number): number {
  return 1 / (information + 0.25);
}

export function confidenceOf(votes: number, opponents: number): number {
  return votes === 0 ? 0 : Math.min(1, votes / 10) * Math.min(1, opponents / Math.min(5, votes));
}
