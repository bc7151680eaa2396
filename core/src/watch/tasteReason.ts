import { GENRES } from '../titles/genres';
import { crowdScore, decadesOf, genresOf, isTopTier, type Prospect, type Taste } from './taste';

/** A lean below this is too slight to tell the user about. */
const CLEAR_LEAN = 0.25;
const ACCLAIMED_SCORE = 7.8;

function similarReason({ favourites }: Taste, { similarTo = [] }: Prospect): string | undefined {
  const [seed] = similarTo.flatMap((id) => favourites.get(id) ?? []).sort((a, b) => a.rank - b.rank);
  if (!seed) return undefined;
  return isTopTier(seed) && seed.wins > 0
    ? `Because you rank ${seed.title.name} highly`
    : `Because you've seen ${seed.title.name}`;
}

function leanReason({ genreLeans, decadeLeans }: Taste, title: Prospect): string | undefined {
  const [strongest] = [
    ...genresOf(title).map((genre) => ({ lean: genreLeans.get(genre) ?? 0, of: GENRES[genre]?.plural })),
    ...decadesOf(title).map((decade) => ({ lean: decadeLeans.get(decade) ?? 0, of: `the ${decade}s` })),
  ]
    .filter(({ lean, of }) => of && lean >= CLEAR_LEAN)
    .sort((a, b) => b.lean - a.lean);
  return strongest && `You rank ${strongest.of} higher than most people`;
}

function genreReason({ genreChampions }: Taste, title: Prospect): string | undefined {
  for (const genre of genresOf(title)) {
    const [champion, label] = [genreChampions.get(genre), GENRES[genre]?.label];
    if (champion && label) return `${label}, like ${champion.title.name} in your ${champion.tier} tier`;
  }
  return undefined;
}

/** The most personal of the things that raise a title's taste score, if any does. */
export function tasteReason(taste: Taste, title: Prospect): string | undefined {
  return (
    similarReason(taste, title) ??
    leanReason(taste, title) ??
    genreReason(taste, title) ??
    (crowdScore(title) >= ACCLAIMED_SCORE ? 'Loved by those who have seen it' : undefined)
  );
}
