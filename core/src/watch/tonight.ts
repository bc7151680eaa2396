import { matchesType, type Provider, type Title, type TitleDetails, type TypeFilter } from '../titles/title';
import { isReleased } from './recommend';
import { tasteScore, type Taste } from './taste';
import { tasteReason } from './tasteReason';

type WatchFacts = Pick<TitleDetails, 'releaseDate' | 'runtime' | 'seasons' | 'offers'>;

/** A wanted title, with whichever of its facts are known. */
export type WatchlistTitle = Title & Partial<WatchFacts>;

interface TonightOptions {
  services: readonly string[];
  /** The user's local date, as YYYY-MM-DD. */
  today: string;
  type?: TypeFilter;
  /** The time there is for a film, or for one episode. */
  minutes?: number;
}

export interface TonightPick {
  title: WatchlistTitle;
  reason: string;
  /** `unknown` when its offers could not be loaded. */
  availability: 'on-services' | 'off-services' | 'unknown';
  /** Those of the user's services that stream it. */
  providers: Provider[];
}

export function providersAmong({ offers }: Partial<WatchFacts>, services: readonly string[]): Provider[] {
  return offers?.stream.filter(({ id }) => services.includes(id)) ?? [];
}

/** Goes by the year while the exact date is not known. */
export function isOut({ releaseDate, year }: WatchlistTitle, today: string): boolean {
  return isReleased({ releaseDate: releaseDate ?? (year ? `${year}-01-01` : null) }, today);
}

/** Tonight's pick, then each next one: those on the user's services by taste, and the rest by popularity. */
export function tonightPicks(
  taste: Taste,
  watchlist: readonly WatchlistTitle[],
  { services, today, type = 'all', minutes = Infinity }: TonightOptions,
): TonightPick[] {
  return watchlist
    .filter(
      (title) => isOut(title, today) && matchesType(title, type) && (title.runtime ?? Infinity) <= minutes,
    )
    .map((title) => {
      const providers = providersAmong(title, services);
      const streams = providers.length > 0;
      return { title, providers, streams, merit: streams ? tasteScore(taste, title) : title.popularity };
    })
    .sort(
      (a, b) =>
        Number(b.streams) - Number(a.streams) || b.merit - a.merit || (a.title.id < b.title.id ? -1 : 1),
    )
    .map(({ title, providers, streams }, place): TonightPick => {
      if (streams) {
        const plainReason = `The ${place === 0 ? 'best' : 'next best'} match on your services`;
        return {
          title,
          providers,
          availability: 'on-services',
          reason: tasteReason(taste, title) ?? plainReason,
        };
      }
      const reason =
        place === 0 ? 'The most popular choice on your watchlist' : 'Next on your watchlist, by popularity';
      return { title, providers, availability: title.offers ? 'off-services' : 'unknown', reason };
    });
}
