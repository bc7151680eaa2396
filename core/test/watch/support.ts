import { buildCanon, learnTaste } from '../../src';

export const [HORROR, COMEDY, DRAMA, SCIFI, TV_SCIFI] = [27, 35, 18, 878, 10765];

export function film(number, facts = {}) {
  const type = facts.type ?? 'film';
  const id = `${type === 'tv' ? 'tv' : 'movie'}:${number}`;
  const crowd = { popularity: 10, crowdAverage: 7, crowdVotes: 5000 };
  return { id, type, name: `Title ${number}`, year: 2005, genres: [DRAMA], cachedAt: '', ...crowd, ...facts };
}

export const films = (first, count, facts) => Array.from({ length: count }, (_, n) => film(first + n, facts));

/** The taste of someone who has voted the titles into this order, best first. */
export function tasteFrom(titles) {
  const votes = titles.flatMap((left, place) =>
    titles.slice(place + 1).map((right) => ({ leftId: left.id, rightId: right.id, result: 'left' })),
  );
  return learnTaste(buildCanon(titles, votes));
}

export const NO_TASTE = tasteFrom([]);
export const SCIFI_FAN = tasteFrom([
  ...films(1, 10, { genres: [SCIFI] }),
  ...films(11, 10, { genres: [DRAMA] }),
  ...films(21, 10, { genres: [COMEDY] }),
]);
