import { isOut, providersAmong, type TonightPick, type WatchlistTitle } from '../watch/tonight';
import { ranksFrom } from './consensus';
import type { Opinion } from './list';

interface TogetherOptions {
  services: readonly string[];
  /** The user's local date, as YYYY-MM-DD. */
  today: string;
}

function reasonFor(ranks: number[], present: number): string {
  if (ranks.length === 0) return 'Nobody here has ranked it yet';
  const worst = Math.max(...ranks);
  if (present === 1) return `Ranked #${worst} by the only one here`;
  if (ranks.length === present)
    return worst === 1 ? 'Everyone here ranks it #1' : `Nobody here ranks it below #${worst}`;
  const verdict =
    ranks.length === 1 ? `ranks it #${worst}` : `rank it #${worst}${worst > 1 ? ' or better' : ''}`;
  const rest = present - ranks.length === 1 ? "the other hasn't" : "the others haven't";
  return `${ranks.length} of the ${present} here ${verdict}, and ${rest} ranked it`;
}

/**
 * A list's titles for an evening with the members who are `present`: first the one that the least keen
 * of them ranks highest. Those on the user's services come first, and those that none has ranked last.
 */
export function togetherPicks(
  titles: readonly WatchlistTitle[],
  present: readonly Pick<Opinion, 'scores'>[],
  { services, today }: TogetherOptions,
): TonightPick[] {
  const ranksByMember = present.map(({ scores }) => ranksFrom(scores));
  // Someone with no opinion is neither keen nor against it.
  const middle = (titles.length + 1) / 2;
  return titles
    .map((title, slot) => {
      const keenness = ranksByMember.map((ranks) => ranks[slot] ?? middle);
      return {
        title,
        providers: providersAmong(title, services),
        ranks: ranksByMember.flatMap((ranks) => ranks[slot] ?? []),
        leastKeen: Math.max(0, ...keenness),
        total: keenness.reduce((sum, rank) => sum + rank, 0),
      };
    })
    .filter(({ title }) => isOut(title, today))
    .sort(
      (a, b) =>
        Math.sign(b.ranks.length) - Math.sign(a.ranks.length) ||
        Math.sign(b.providers.length) - Math.sign(a.providers.length) ||
        a.leastKeen - b.leastKeen ||
        a.total - b.total ||
        b.title.popularity - a.title.popularity,
    )
    .map(({ title, providers, ranks }) => ({
      title,
      providers,
      availability: providers.length > 0 ? 'on-services' : title.offers ? 'off-services' : 'unknown',
      reason: reasonFor(ranks, present.length),
    }));
}
