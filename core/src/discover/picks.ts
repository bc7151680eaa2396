import type { TrailerCard } from './api';

const FEATURED_COUNT = 5;
const TRAILERS_TODAY_COUNT = 12;
const POOR_AVERAGE = 5.5;
const VOTES_TO_JUDGE = 50;

/** The hero's titles: the first that have a wide picture. */
export function featuredTitles(titles: readonly TrailerCard[]): TrailerCard[] {
  return titles.filter((title) => title.backdropPath).slice(0, FEATURED_COUNT);
}

// A new title has too few votes to be judged, and new titles are the point.
const isPoorlyRated = ({ crowdAverage = 0, crowdVotes = 0 }: TrailerCard): boolean =>
  crowdVotes >= VOTES_TO_JUDGE && crowdAverage < POOR_AVERAGE;

const trailerDay = ({ trailers }: TrailerCard): string => trailers[0].publishedAt?.slice(0, 10) ?? '';

/** The titles whose best trailer is newest; within a day, the most popular first. */
export function trailersToday(titles: readonly TrailerCard[]): TrailerCard[] {
  return titles
    .filter((title) => title.trailers.length > 0 && !isPoorlyRated(title))
    .sort((a, b) => trailerDay(b).localeCompare(trailerDay(a)) || b.popularity - a.popularity)
    .slice(0, TRAILERS_TODAY_COUNT);
}
